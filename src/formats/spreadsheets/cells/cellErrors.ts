import type {z} from 'zod';
import type {Translations} from '../../../i18n/locales/en';
import {decodeMessage, type Message} from '../../../i18n/messages';
import {UserFacingError} from '../../../shared/utils/errors';

type RowErrorName = keyof Translations['spreadsheets']['rowErrors'];

const MAX_QUOTED_LENGTH = 40;

export function createRowMessage(name: RowErrorName, values?: Message['values']): Message {
  return {key: `spreadsheets.rowErrors.${name}`, values};
}

export function createCellError(
  name: RowErrorName,
  cellText: string,
  values?: Message['values'],
): UserFacingError {
  const text =
    cellText.length > MAX_QUOTED_LENGTH ? `${cellText.slice(0, MAX_QUOTED_LENGTH)}…` : cellText;
  return new UserFacingError(
    `Cell text "${text}" is invalid: ${name}`,
    createRowMessage(name, {...values, text}),
  );
}

/** Applies the schema of a form field to a cell, so that both follow one rule. */
export function parseWithSchema<Value>(schema: z.ZodType<Value, string>, text: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new UserFacingError(`Cell text is invalid: ${issue.code}`, decodeMessage(issue.message));
  }
  return result.data;
}
