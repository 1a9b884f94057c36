import {isConversionOf, isConvertibleText} from '../cells/convertedTexts';
import {VISIT_COLUMNS, type SpreadsheetVisitRow} from '../columns/visitColumns';
import type {TableRow} from '../table/TableRow';

/** The cells of a row that a spreadsheet program could convert, by their English header. */
type OriginalTexts = Partial<Record<string, string>>;

const TEXT_COLUMNS = VISIT_COLUMNS.filter(column => column.type === 'text');

export function findConvertibleTexts(row: SpreadsheetVisitRow): OriginalTexts | null {
  const entries: Array<[string, string]> = [];
  for (const column of TEXT_COLUMNS) {
    const text = column.getValue(row);
    if (typeof text === 'string' && isConvertibleText(text)) {
      entries.push([column.headers.en, text]);
    }
  }
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Undoes the conversions in `row`. A cell that a person has edited stays as it is. */
export function restoreOriginalTexts(row: TableRow, originalTexts: OriginalTexts): TableRow {
  let restoredRow = row;
  for (const column of TEXT_COLUMNS) {
    const originalText = originalTexts[column.headers.en];
    if (originalText && isConversionOf(row.getText(column), originalText)) {
      restoredRow = restoredRow.replaceText(column, originalText);
    }
  }
  return restoredRow;
}
