import type {Language} from '../../../domain/codes';
import {spreadsheets as englishTexts} from '../../../i18n/locales/en/spreadsheets';
import {spreadsheets as portugueseTexts} from '../../../i18n/locales/pt-BR/spreadsheets';

/** A date is a LocalDate, a time is a LocalTime, and null is an empty cell. */
export type CellValue = string | number | null;

export interface CellFormat<Value = unknown> {
  type: 'text' | 'number' | 'date' | 'time';
  /** Converts the trimmed text of a cell. Throws UserFacingError when `text` is invalid. */
  parse(text: string): Value;
}

/** A column as the readers see it. */
export interface ImportColumn<Value = unknown> extends CellFormat<Value> {
  headers: Record<Language, string>;
  /** Other headers that import accepts. */
  synonyms?: readonly string[];
}

/** A column that the CSV and XLSX writers fill from a `Row`, and that the readers parse back. */
export interface Column<Row, Value = unknown> extends ImportColumn<Value> {
  /** In characters. */
  width: number;
  getValue(row: Row): CellValue;
}

type HeaderKey = keyof typeof englishTexts.headers;

const DEFAULT_WIDTH = 12;

export function getHeaders(key: HeaderKey, suffix = ''): Record<Language, string> {
  return {en: englishTexts.headers[key] + suffix, 'pt-BR': portugueseTexts.headers[key] + suffix};
}

export function defineColumn<Row, Value>(
  header: HeaderKey | Record<Language, string>,
  format: CellFormat<Value>,
  getValue: (row: Row) => CellValue,
  options: {width?: number; synonyms?: readonly string[]} = {},
): Column<Row, Value> {
  const headers = typeof header === 'string' ? getHeaders(header) : header;
  return {...format, headers, getValue, width: DEFAULT_WIDTH, ...options};
}
