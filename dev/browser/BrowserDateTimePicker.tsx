import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseLocalDate, toLocalDate, toLocalTime} from '../../src/domain/dates';
import type {DateTimePickerProps} from '../../src/services/date-time-picker/DateTimePickerProps';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {t} = useTranslation();
  const initialDate = toLocalDate(initialValue);

  function submitValue(formData: FormData): void {
    const text = String(formData.get('value'));
    onConfirm(mode === 'date' ? parseLocalDate(text) : parseLocalDate(initialDate, text));
  }

  return (
    <dialog ref={showDialog} className="picker" onCancel={onCancel}>
      <form action={submitValue}>
        <input
          name="value"
          type={mode}
          required
          defaultValue={mode === 'date' ? initialDate : toLocalTime(initialValue)}
        />
        <button type="button" onClick={onCancel}>
          {t('common.actions.cancel')}
        </button>
        <button type="submit">{t('common.actions.confirm')}</button>
      </form>
    </dialog>
  );
}
