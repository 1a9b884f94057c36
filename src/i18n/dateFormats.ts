import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ptBR} from 'date-fns/locale/pt-BR';
import type {Language} from '../domain/codes';
import {parseLocalDate, type LocalDate, type Timestamp} from '../domain/dates';

const DATE_LOCALES = {en: enGB, 'pt-BR': ptBR};

const ENGLISH_PATTERNS = {
  numeric: 'dd/MM/yyyy',
  numericWithTime: 'dd/MM/yyyy HH:mm',
  day: 'd',
  month: 'MMM',
  dayMonth: 'd MMM',
  dayMonthTime: 'd MMM, HH:mm',
  dayMonthYear: 'd MMM yyyy',
  shortWeekday: 'EEE, d MMM',
  longWeekday: 'EEEE, d MMMM',
};

type DateStyle = keyof typeof ENGLISH_PATTERNS;

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  'pt-BR': {...ENGLISH_PATTERNS, shortWeekday: 'EEEEEE, d MMM', longWeekday: "EEEE, d 'de' MMMM"},
};

export function formatLocalizedDate(
  date: LocalDate | Timestamp,
  style: DateStyle,
  language: Language,
): string {
  const instant = typeof date === 'string' ? parseLocalDate(date) : date;
  const text = format(instant, PATTERNS[language][style], {locale: DATE_LOCALES[language]});
  // Portuguese weekday names are lower case, and here they start a line.
  return style.endsWith('Weekday') ? text[0].toUpperCase() + text.slice(1) : text;
}

/** Returns `8 Mar`, or `8 Mar 2026` when `date` is not in the year of `today`. */
export function formatCompactDate(date: LocalDate, today: LocalDate, language: Language): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalizedDate(date, isCurrentYear ? 'dayMonth' : 'dayMonthYear', language);
}
