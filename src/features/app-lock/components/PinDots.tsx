import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_PIN_LENGTH} from '../../../domain/app-lock/pinHash';
import {colors, radii, spacing} from '../../../theme';

interface PinDotsProps {
  digitCount: number;
}

export function PinDots({digitCount}: PinDotsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('appLock.keypad.digitCount', {count: digitCount})}
      style={styles.dots}
    >
      {Array.from({length: Math.max(MIN_PIN_LENGTH, digitCount)}, (_item, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', gap: spacing.lg},
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  filledDot: {borderColor: colors.primary, backgroundColor: colors.primary},
});
