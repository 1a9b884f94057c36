import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, tones} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {
    color: colors.inverseText,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  secondary: {color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline},
  destructive: {
    color: tones.danger.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  },
  text: {
    color: colors.primary,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
};

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ActionButtonProps): ReactElement {
  const {color, backgroundColor, borderColor} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, {backgroundColor, borderColor}]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
