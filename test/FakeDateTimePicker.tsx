import {TextInput} from 'react-native';
import {parseLocalDate, toLocalDate} from '../src/domain/dates';
import type {DateTimePickerProps} from '../src/services/date-time-picker/DateTimePickerProps';

export const PICKER_LABEL = 'System picker';

/** Confirms the `yyyy-MM-dd` or `HH:mm` text that is entered. */
export function FakeDateTimePicker({mode, initialValue, onConfirm}: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={PICKER_LABEL}
      onChangeText={text =>
        onConfirm(
          mode === 'date' ? parseLocalDate(text) : parseLocalDate(toLocalDate(initialValue), text),
        )
      }
    />
  );
}
