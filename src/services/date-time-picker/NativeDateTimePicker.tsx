import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {colors} from '../../theme';
import type {DateTimePickerProps} from './DateTimePickerProps';

export function NativeDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {t, i18n} = useTranslation();
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialValue}
      is24Hour
      // iOS takes the day order and the 24-hour clock from the locale.
      locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
      confirmTextIOS={t('common.actions.confirm')}
      cancelTextIOS={t('common.actions.cancel')}
      buttonTextColorIOS={colors.primary}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
