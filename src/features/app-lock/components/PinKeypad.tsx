import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../../../domain/app-lock/pinHash';
import {Columns} from '../../../shared/components/layout/Columns';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {colors, radii, sizes, spacing} from '../../../theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_HEIGHT = 60;

interface PinKeypadProps {
  pin: string;
  isDisabled: boolean;
  isBusy: boolean;
  onChange(pin: string): void;
  onSubmit(): void;
}

export function PinKeypad({
  pin,
  isDisabled,
  isBusy,
  onChange,
  onSubmit,
}: PinKeypadProps): ReactElement {
  const {t} = useTranslation();

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled || isBusy}
        onPress={() => onChange((pin + digit).slice(0, MAX_PIN_LENGTH))}
        style={styles.key}
      >
        <AppText variant="counter">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <Columns key={digits}>{[...digits].map(renderDigitKey)}</Columns>
      ))}
      <Columns>
        <Touchable
          aria-label={t('appLock.keypad.deleteDigit')}
          disabled={pin === ''}
          onPress={() => onChange(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={sizes.largeIcon} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.actions.confirm')}
          aria-busy={isBusy}
          disabled={pin.length < MIN_PIN_LENGTH}
          onPress={() => onSubmit()}
          style={[styles.key, styles.submitKey]}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.inverseText} />
          ) : (
            <Icon name="checkmark" size={sizes.largeIcon} color={colors.inverseText} />
          )}
        </Touchable>
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {gap: spacing.sm},
  key: {
    minHeight: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  submitKey: {backgroundColor: colors.primary},
});
