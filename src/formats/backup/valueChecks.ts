import {z} from 'zod';
import {MAX_TEXT_LENGTH} from '../../config/limits';

// A backup has millions of values, and a zod schema per row would double the time of an import.

export type ValueCheck = (value: unknown) => boolean;

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const ID_PATTERN = /^[\w-]{1,64}$/;

function createPatternCheck(pattern: RegExp): ValueCheck {
  return value => typeof value === 'string' && pattern.test(value);
}

export function createRangeCheck(min: number, max: number): ValueCheck {
  return value => typeof value === 'number' && value >= min && value <= max;
}

export function createIntegerCheck(min: number, max: number): ValueCheck {
  const isInRange = createRangeCheck(min, max);
  return value => Number.isInteger(value) && isInRange(value);
}

export function createCodeCheck(codes: readonly unknown[]): ValueCheck {
  return value => codes.includes(value);
}

export function createListCheck(isItem: ValueCheck): ValueCheck {
  return value => Array.isArray(value) && value.every(isItem);
}

export function allowNull(isValid: ValueCheck): ValueCheck {
  return value => value === null || isValid(value);
}

export function isText(value: unknown): boolean {
  return typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
}

export function isRequiredText(value: unknown): boolean {
  return value !== '' && isText(value);
}

export function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

export const isId = createPatternCheck(ID_PATTERN);
export const isDate = createPatternCheck(z.regexes.date);
export const isTime = createPatternCheck(TIME_PATTERN);
export const isTimestamp = createIntegerCheck(0, MAX_TIMESTAMP);
