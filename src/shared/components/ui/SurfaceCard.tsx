import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SurfaceCardProps {
  children: ReactNode;
  title?: string;
  /** Makes the whole card one button. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SurfaceCard({
  children,
  title,
  onPress,
  accessibilityLabel,
  style,
}: SurfaceCardProps): ReactElement {
  const heading = title !== undefined && (
    <AppText variant="bodyStrong" role="heading">
      {title}
    </AppText>
  );
  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.card, style]}
      >
        {heading}
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]}>
      {heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
