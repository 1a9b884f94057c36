import {VISIT_COLUMNS, type VisitRow} from '../columns/visitColumns';
import type {TableRow} from '../table/TableRow';

// A spreadsheet program saves block `007` as `7`, and house number `10-12` as a date.
// So the CSV repeats such texts in a cell that the program leaves alone.

const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,8})$/;
const CONVERTIBLE_PATTERN =
  /^([\d(.,]|r?\$|(true|false|verdadeiro|falso)$|(jan|fe[bv]|ma[riy]|a[bp]r|ju[nl]|ago|aug|se[pt]|o[cu]t|nov|de[cz])\S*[-/ ]\d+$)/i;
const CONVERTED_PATTERN =
  /^((\d+|[a-z]{3}\.?)[-/](\d+|[a-z]{3}\.?)([-/]\d+)?|\d+:\d\d.*|(true|false|verdadeiro|falso)|[\d.,]+(%|e\+\d+)|r?\$.*|-\d+)$/i;

const TEXT_COLUMNS = VISIT_COLUMNS.filter(column => column.type === 'text');

/** Returns the texts of `row` that could be converted, by English header, or null for none. */
export function findConvertibleTexts(row: VisitRow): Record<string, string> | null {
  const entries: Array<[string, string]> = [];
  for (const column of TEXT_COLUMNS) {
    const text = column.getValue(row);
    if (
      typeof text === 'string' &&
      CONVERTIBLE_PATTERN.test(text) &&
      !PLAIN_INTEGER_PATTERN.test(text)
    ) {
      entries.push([column.headers.en, text]);
    }
  }
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

function toNumber(text: string): number {
  return parseFloat(text.replace(',', '.'));
}

/** Whether a spreadsheet program, not a person, changed `originalText` into `cellText`. */
function isConversionOf(cellText: string, originalText: string): boolean {
  return /^[\d.,]+$/.test(cellText)
    ? toNumber(cellText) === toNumber(originalText)
    : CONVERTED_PATTERN.test(cellText);
}

/** Undoes the conversions in `row`. A cell that a person has edited stays as it is. */
export function restoreOriginalTexts(
  row: TableRow,
  originalTexts: Record<string, string>,
): TableRow {
  let restoredRow = row;
  for (const column of TEXT_COLUMNS) {
    const originalText = originalTexts[column.headers.en];
    const text = originalText && row.getText(column);
    if (text !== originalText && isConversionOf(text, originalText)) {
      restoredRow = restoredRow.replaceText(column, originalText);
    }
  }
  return restoredRow;
}
