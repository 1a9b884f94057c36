import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../../theme';
import {useKeyboardInset} from '../../hooks/useKeyboardInset';
import {OverlayHost} from '../overlay/OverlayHost';

export interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main actions, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
  background?: 'background' | 'surface' | 'hero';
  /** Fills the status bar area with the hero colour, for a screen that starts with a Hero. */
  hasHero?: boolean;
}

/** The layout of a screen, usable outside the navigator. Routes use Screen. */
export function ScreenFrame({
  header,
  children,
  footer,
  background = 'background',
  hasHero = false,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardInset,
  };
  const backgroundColor = colors[background];
  const bottomInsetColor = footer ? colors.surface : backgroundColor;
  return (
    <OverlayHost>
      <StatusBar barStyle={hasHero ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, padding, {backgroundColor}]}>
        {hasHero && <View style={{height: insets.top, backgroundColor: colors.hero}} />}
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <View style={{height: insets.bottom, backgroundColor: bottomInsetColor}} />
      </View>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
