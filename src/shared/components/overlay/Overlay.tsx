import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Animated, Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../../theme';
import {useBackButton} from '../../hooks/useBackButton';
import {useKeyboardInset} from '../../hooks/useKeyboardInset';
import {Portal} from './Portal';

const ENTRY_DURATION_MS = 160;
const ENTRY_OFFSET = spacing.xxl;

interface OverlayProps {
  placement: 'center' | 'bottom';
  /** Called by the back button and, where `hasDismissibleScrim`, by a tap outside. */
  onDismiss(): void;
  hasDismissibleScrim: boolean;
  children: ReactNode;
}

/** The scrim, entry animation, keyboard and back button handling of Dialog and BottomSheet. */
export function Overlay({
  placement,
  onDismiss,
  hasDismissibleScrim,
  children,
}: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const padding = {paddingTop: insets.top + spacing.xxl, paddingBottom: keyboardInset};
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useBackButton(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Portal>
      <View style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <Pressable
          aria-hidden
          disabled={!hasDismissibleScrim}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.keyboardArea, padding]}>
          <Animated.View
            style={[
              styles.content,
              placement === 'center' && [styles.centeredContent, {marginBottom: insets.bottom}],
              {transform: [{translateY}]},
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.scrim},
  keyboardArea: {flex: 1, pointerEvents: 'box-none'},
  content: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  centeredContent: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
