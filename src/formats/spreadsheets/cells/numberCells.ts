import type {z} from 'zod';
import {MAX_PRODUCT_QUANTITY} from '../../../config/limits';
import {
  createCountSchema,
  createOptionalIntegerSchema,
  createQuantitySchema,
} from '../../../domain/fieldSchemas';
import {UserFacingError} from '../../../shared/utils/errors';
import type {CellFormat} from '../columns/Column';
import {createCellError, parseWithSchema} from './cellErrors';
import {allowBlank, allowEmpty, isBlankText} from './emptyCells';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** `1.350` is 1.35 or 1350, and a quantity can be either. */
const AMBIGUOUS_QUANTITY_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** A whole number `1.350` can only be 1350, but `1.000` is 1 or 1000. */
const AMBIGUOUS_INTEGER_PATTERN = /^[1-9]\d{0,2}[.,]000$/;

function parseDecimal(text: string): number {
  const asciiText = text.replace('−', '-');
  if (!DECIMAL_PATTERN.test(asciiText)) {
    throw createCellError('notNumber', text);
  }
  return Number(asciiText.replace(',', '.'));
}

function parseGroupedNumber<Value>(
  text: string,
  ambiguousPattern: RegExp,
  schema: z.ZodType<Value, string>,
): Value {
  if (ambiguousPattern.test(text)) {
    throw createCellError('ambiguousNumber', text);
  }
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  const ungroupedText = groupSeparator ? text.split(groupSeparator).join('') : text;
  const value = parseDecimal(ungroupedText);
  if (value < 0) {
    throw createCellError('negativeNumber', text);
  }
  return parseWithSchema(schema, String(value));
}

export function parseInteger<Value>(text: string, schema: z.ZodType<Value, string>): Value {
  return parseGroupedNumber(text, AMBIGUOUS_INTEGER_PATTERN, schema);
}

/** An empty cell is null. */
export function createIntegerFormat(min: number, max: number): CellFormat<number | null> {
  const schema = createOptionalIntegerSchema(min, max);
  return allowEmpty({
    type: 'number',
    parse: text => parseInteger(text, schema),
  });
}

function createAmountFormat(
  ambiguousPattern: RegExp,
  schema: z.ZodType<number, string>,
): CellFormat<number> {
  return {
    type: 'number',
    parse: text => (isBlankText(text) ? 0 : parseGroupedNumber(text, ambiguousPattern, schema)),
  };
}

/** A blank cell is 0. */
export function createCountFormat(max: number): CellFormat<number> {
  return createAmountFormat(AMBIGUOUS_INTEGER_PATTERN, createCountSchema(max));
}

/** A blank cell is 0. */
export const PRODUCT_QUANTITY = createAmountFormat(
  AMBIGUOUS_QUANTITY_PATTERN,
  createQuantitySchema(MAX_PRODUCT_QUANTITY),
);

/** For measurements, where either mark is always the decimal mark. A blank cell is null. */
function createMeasurementFormat(min: number, max: number): CellFormat<number | null> {
  return allowBlank({
    type: 'number',
    parse(text) {
      const value = parseDecimal(text);
      if (value < min || value > max) {
        throw new UserFacingError(`Cell value ${value} is outside ${min} to ${max}`, {
          key: 'common.validation.outOfRange',
          values: {min, max},
        });
      }
      return value;
    },
  });
}

const EARTH_CIRCUMFERENCE_M = 40_000_000;

export const LATITUDE = createMeasurementFormat(-90, 90);
export const LONGITUDE = createMeasurementFormat(-180, 180);
export const GPS_ACCURACY = createMeasurementFormat(0, EARTH_CIRCUMFERENCE_M);
