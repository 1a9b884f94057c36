import {useEffect, useLayoutEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles the Android back button while mounted. The component mounted last takes the press. */
export function useBackButton(onPress: () => void): void {
  // Subscribing again for each new `onPress` would move this handler ahead of a newer one.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
