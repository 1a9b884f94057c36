import type {ReactElement} from 'react';
import {get, useFormState, type FieldError as FormError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {decodeMessage, translateMessage} from '../../../i18n/messages';
import {FieldError} from '../../../shared/components/form/FieldError';

interface RowErrorsProps {
  names: string[];
}

/** Shows the errors of narrow fields across the full width of their row. */
export function RowErrors({names}: RowErrorsProps): ReactElement[] {
  const {t} = useTranslation();
  const {errors} = useFormState({name: names, exact: true});
  const encodedMessages = new Set(
    names.flatMap(name => (get(errors, name) as FormError | undefined)?.message ?? []),
  );
  return [...encodedMessages].map(encodedMessage => (
    <FieldError key={encodedMessage} message={translateMessage(t, decodeMessage(encodedMessage))} />
  ));
}
