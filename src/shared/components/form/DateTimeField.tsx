import {useCallback, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, type AppStateStatus} from 'react-native';
import {parseLocalDate, toLocalDate, toLocalTime} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useFormField} from '../../hooks/useFormField';
import {useLanguage} from '../../hooks/useLanguage';
import {useServices} from '../../hooks/useServices';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {inputStyles} from './inputStyles';
import {LabeledField} from './LabeledField';

interface DateTimeFieldProps {
  name: string;
  label: string;
  /** The field's value is a LocalDate or a LocalTime, or null while an optional one is unset. */
  mode: 'date' | 'time';
  isLabelHidden?: boolean;
}

export function DateTimeField({
  name,
  label,
  mode,
  isLabelHidden = false,
}: DateTimeFieldProps): ReactElement {
  const {clock, DateTimePicker} = useServices();
  const language = useLanguage();
  const {value, errorText, containerRef, onChange} = useFormField<string | null>(name);
  // Held in state because the native picker resets whenever it receives another Date object.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const valueText =
    value && isDate ? formatLocalizedDate(value, 'numeric', language) : (value ?? '—');

  // The system draws the picker above the app's views, so the PIN lock could not cover it.
  const closePickerOnResume = useCallback((status: AppStateStatus) => {
    if (status === 'active') {
      setPickerValue(null);
    }
  }, []);
  useAppStateChange(closePickerOnResume);

  function openPicker(): void {
    const today = toLocalDate(clock.getTimestamp());
    Keyboard.dismiss();
    setPickerValue(
      isDate ? parseLocalDate(value ?? today) : parseLocalDate(today, value ?? undefined),
    );
  }

  function confirmValue(pickedValue: Date): void {
    setPickerValue(null);
    onChange(isDate ? toLocalDate(pickedValue) : toLocalTime(pickedValue));
  }

  return (
    <LabeledField ref={containerRef} label={isLabelHidden ? null : label} errorText={errorText}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        style={[inputStyles.box, errorText !== undefined && inputStyles.invalidBox]}
      >
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} />
        <AppText style={styles.value}>{valueText}</AppText>
      </Touchable>
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          initialValue={pickerValue}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
});
