import {isExists} from 'date-fns/isExists';
import {MAX_CYCLE, MAX_YEAR, MIN_YEAR} from '../../../config/limits';
import type {LocalDate, LocalTime} from '../../../domain/dates';
import {createIntegerSchema} from '../../../domain/fieldSchemas';
import {normalizeText} from '../../../shared/utils/text';
import {padToTwoDigits} from '../../padToTwoDigits';
import {createCellError} from './cellErrors';
import {rejectEmpty} from './emptyCells';
import {parseInteger} from './numberCells';

interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** A time with a zone is not matched, because its local date may be another day. */
const TIME_SUFFIX_PATTERN = /[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4}|\d{2})$/;
const TIME_PATTERN = /^(\d{1,2})(?:h|[:h]([0-5]\d)(?::[0-5]\d)?) ?(?:([ap])\.?m\.?)?$/;
const CYCLE_PATTERN = /^(\d+)[º°o]?(?: ?\/ ?(\d{4}|\d{2}))?$/;

/** The first three letters of each month, in English and Portuguese. */
export const MONTH_PREFIXES = [
  ['jan'],
  ['feb', 'fev'],
  ['mar'],
  ['apr', 'abr'],
  ['may', 'mai'],
  ['jun'],
  ['jul'],
  ['aug', 'ago'],
  ['sep', 'set'],
  ['oct', 'out'],
  ['nov'],
  ['dec', 'dez'],
];

const cycleSchema = createIntegerSchema(1, MAX_CYCLE);
const yearSchema = createIntegerSchema(MIN_YEAR, MAX_YEAR);

/** Returns 1 to 12, or 0 when `text` is not the name of a month. */
function parseMonthName(text: string): number {
  return MONTH_PREFIXES.findIndex(prefixes => prefixes.includes(text.slice(0, 3))) + 1;
}

function expandYear(text: string): string {
  return text.length === 2 ? `20${text}` : text;
}

function splitDate(text: string): DateParts | null {
  const dateText = normalizeText(text).replace(TIME_SUFFIX_PATTERN, '').replace(/ de /g, ' ');
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch.map(Number);
    return {year, month, day};
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (!yearLastMatch) {
    return null;
  }
  const [, firstPart, secondPart, yearText] = yearLastMatch;
  const year = Number(expandYear(yearText));
  const leadingMonth = parseMonthName(firstPart);
  return leadingMonth
    ? {year, month: leadingMonth, day: Number(secondPart)}
    : {year, month: parseMonthName(secondPart) || Number(secondPart), day: Number(firstPart)};
}

function isCalendarDate({year, month, day}: DateParts): boolean {
  return isExists(year, month - 1, day);
}

function parseDate(text: string): LocalDate {
  const parts = splitDate(text);
  if (!parts || !isCalendarDate(parts)) {
    throw createCellError('notDate', text);
  }
  if (parts.year < MIN_YEAR || parts.year > MAX_YEAR) {
    throw createCellError('yearOutOfRange', text, {min: MIN_YEAR, max: MAX_YEAR});
  }
  return `${parts.year}-${padToTwoDigits(parts.month)}-${padToTwoDigits(parts.day)}`;
}

/** Returns the only order in which `text` is a date, or null when it fits both or neither. */
export function detectDateOrder(text: string): 'DAY_FIRST' | 'MONTH_FIRST' | null {
  const parts = /^\d{1,2}[-/.]\d/.test(text) ? splitDate(text) : null;
  if (!parts) {
    return null;
  }
  const isDayFirst = isCalendarDate(parts);
  const isMonthFirst = isCalendarDate({year: parts.year, month: parts.day, day: parts.month});
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'DAY_FIRST' : 'MONTH_FIRST';
}

function parseTime(text: string): LocalTime {
  const [, hourText, minuteText = '00', dayPeriod] = TIME_PATTERN.exec(normalizeText(text)) ?? [];
  const hour = Number(hourText);
  if (hourText === undefined || hour > (dayPeriod ? 12 : 23)) {
    throw createCellError('notTime', text);
  }
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'p' ? 12 : 0) : hour;
  return `${padToTwoDigits(hourOfDay)}:${minuteText}`;
}

/** Reads `6`, `6º` or, as the bulletin prints it, `06/2026`. */
function parseCycle(text: string): {cycle: number; cycleYear: number | null} {
  const [, cycleText = text, yearText] = CYCLE_PATTERN.exec(text) ?? [];
  return {
    cycle: parseInteger(cycleText, cycleSchema),
    cycleYear: yearText ? parseInteger(expandYear(yearText), yearSchema) : null,
  };
}

export const DATE = rejectEmpty({type: 'date', parse: parseDate});
export const TIME = rejectEmpty({type: 'time', parse: parseTime});
export const CYCLE = rejectEmpty({type: 'number', parse: parseCycle});
