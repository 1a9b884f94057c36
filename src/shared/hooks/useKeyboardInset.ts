import {useEffect, useState} from 'react';
import {Keyboard, Platform, type KeyboardEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * Returns the height that the keyboard covers above the bottom safe area inset. Unlike
 * KeyboardAvoidingView, it includes a keyboard that was already open when the caller mounted.
 */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, height: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardHeight(height);
    }

    // Android sends only the `Did` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event => animateHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // The reported height includes the bottom inset on iOS, and excludes it on Android.
  return Platform.OS === 'ios' ? Math.max(0, keyboardHeight - insets.bottom) : keyboardHeight;
}
