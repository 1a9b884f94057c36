import type {ReactElement} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {decodeMessage, translateMessage} from '../../../i18n/messages';
import {FieldError} from '../../../shared/components/form/FieldError';

interface RowErrorsProps {
  names: string[];
}

/** Shows the errors of narrow fields across the full width of their row. */
export function RowErrors({names}: RowErrorsProps): ReactElement[] {
  const {t} = useTranslation();
  const {getFieldState} = useFormContext();
  const formState = useFormState({name: names, exact: true});
  const encodedMessages = new Set<string>(
    names.flatMap(name => getFieldState(name, formState).error?.message ?? []),
  );
  return [...encodedMessages].map(encodedMessage => (
    <FieldError key={encodedMessage} message={translateMessage(t, decodeMessage(encodedMessage))} />
  ));
}
