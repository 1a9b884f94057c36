import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {radii, sizes, tones, typography, type Tone} from '../../../theme';
import {AppTextInput} from '../ui/AppTextInput';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {inputStyles} from './inputStyles';

const MIN_BUTTON_WIDTH = 28;
const MIN_INPUT_WIDTH = 28;
const DIGIT_WIDTH = 11;
const MAX_VISIBLE_DIGIT_COUNT = 4;

interface StepperProps {
  label: string;
  /** The text as typed, so that an invalid count can show its error instead of being clamped. */
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
  min?: number;
  isInvalid?: boolean;
  isDisabled?: boolean;
}

function getTone(count: number, isInvalid: boolean): Tone {
  if (isInvalid) {
    return 'danger';
  }
  return count > 0 ? 'info' : 'neutral';
}

/** A count that can be stepped or typed. */
export function Stepper({
  label,
  value,
  onChange,
  onFocus,
  min = 0,
  isInvalid = false,
  isDisabled = false,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const count = Number.parseInt(value, 10) || 0;
  const {text, tint} = tones[getTone(count, isInvalid)];
  const minWidth = Math.max(
    MIN_INPUT_WIDTH,
    Math.min(value.length, MAX_VISIBLE_DIGIT_COUNT) * DIGIT_WIDTH,
  );
  return (
    <View style={[styles.stepper, {backgroundColor: tint}, isInvalid && inputStyles.invalidBox]}>
      <Touchable
        aria-label={t('common.actions.decrease', {label})}
        disabled={isDisabled || count <= min}
        onPress={() => onChange(String(count - 1))}
        style={styles.button}
      >
        <Icon name="remove" color={text} />
      </Touchable>
      <AppTextInput
        aria-label={label}
        aria-disabled={isDisabled}
        editable={!isDisabled}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        inputMode="numeric"
        enterKeyHint="done"
        // On Android, a drag that starts on a centred single-line input does not scroll the form.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        selectTextOnFocus
        maxFontSizeMultiplier={1.15}
        style={[styles.input, {minWidth, color: text}, isDisabled && inputStyles.disabledBox]}
      />
      <Touchable
        aria-label={t('common.actions.increase', {label})}
        disabled={isDisabled}
        onPress={() => onChange(String(count + 1))}
        style={styles.button}
      >
        <Icon name="add" color={text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {minHeight: sizes.touchHeight + 2, flexDirection: 'row', borderRadius: radii.button},
  button: {
    width: sizes.touchWidth,
    minWidth: MIN_BUTTON_WIDTH,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    flex: 1,
    width: 0,
    padding: 0,
    textAlign: 'center',
    verticalAlign: 'middle',
    fontSize: typography.body.fontSize,
    fontWeight: typography.bodyStrong.fontWeight,
  },
});
