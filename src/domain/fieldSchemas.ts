import {z} from 'zod';
import {MAX_TEXT_LENGTH} from '../config/limits';
import {encodeMessage} from '../i18n/messages';
import {collapseWhitespace} from '../shared/utils/text';

// Each schema here takes the text of a form field and outputs the stored value.

const REQUIRED_MESSAGE = encodeMessage('common.validation.required');

const textSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_TEXT_LENGTH, encodeMessage('common.validation.tooLong', {max: MAX_TEXT_LENGTH}));

export const requiredTextSchema = textSchema.min(1, REQUIRED_MESSAGE);

export const optionalTextSchema = textSchema.transform(text => text || null);

function createRangeSchema(min: number, max: number): z.ZodNumber {
  const message = encodeMessage('common.validation.outOfRange', {min, max});
  return z.number(message).min(min, message).max(max, message);
}

/** An empty field outputs null. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .regex(/^\d*$/, encodeMessage('common.validation.notInteger'))
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(createRangeSchema(min, max).nullable());
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return createOptionalIntegerSchema(min, max).pipe(z.number(REQUIRED_MESSAGE));
}

/** An empty field outputs 0. */
export function createCountSchema(max: number): z.ZodType<number, string> {
  return createOptionalIntegerSchema(0, max).transform(count => count ?? 0);
}

/** Accepts either decimal mark and up to two decimals. An empty field outputs 0. */
export function createQuantitySchema(max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d*([.,]\d{1,2})?$/, encodeMessage('common.validation.notQuantity'))
    .transform(text => Number(text.replace(',', '.')))
    .pipe(createRangeSchema(0, max));
}
