import type {Language} from '../../../domain/codes';
import {formatDecimal} from '../../../i18n/numberFormats';
import {escapeFormula} from '../cells/textCells';
import type {Column, ImportColumn} from '../columns/Column';

const BYTE_ORDER_MARK = '\ufeff';
const DELIMITER = ';';
const LINE_ENDING = '\r\n';

/** Includes the comma and the tab, on which spreadsheet programs may also split a line. */
const SPECIAL_CHARACTER_PATTERN = /[;,"\t\r\n]/;

function quoteCell(text: string): string {
  return text !== '' && SPECIAL_CHARACTER_PATTERN.test(text)
    ? `"${text.replace(/"/g, '""')}"`
    : text;
}

/** Returns the unquoted text of a cell. */
export function formatCell<Row>(column: Column<Row>, row: Row, language: Language): string {
  const value = column.getValue(row);
  if (value === null) {
    return '';
  }
  if (typeof value === 'number') {
    return formatDecimal(value, language);
  }
  return column.type === 'date' ? value.split('-').reverse().join('/') : escapeFormula(value);
}

/** Returns the start of a file: the byte order mark and the header line. */
export function formatCsvHeader(columns: readonly ImportColumn[], language: Language): string {
  const headers = columns.map(column => column.headers[language]);
  return BYTE_ORDER_MARK + headers.join(DELIMITER) + LINE_ENDING;
}

/** Returns whole lines, so a file can be written one page of `rows` at a time. */
export function formatCsvRows<Row>(
  columns: ReadonlyArray<Column<Row>>,
  rows: readonly Row[],
  language: Language,
): string {
  const lines = rows.map(row => {
    const cells = columns.map(column => {
      const text = formatCell(column, row, language);
      return column.type === 'text' ? quoteCell(text) : text;
    });
    return cells.join(DELIMITER) + LINE_ENDING;
  });
  return lines.join('');
}
