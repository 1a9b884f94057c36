import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../theme';

interface HeroProps {
  children: ReactNode;
}

/** The deep red block at the top of a screen that sets `hasHero`. It can scroll with the content. */
export function Hero({children}: HeroProps): ReactElement {
  return <View style={styles.hero}>{children}</View>;
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    backgroundColor: colors.hero,
  },
});
