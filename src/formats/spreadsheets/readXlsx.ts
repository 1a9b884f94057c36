import type {Cell, CellRichTextValue, Worksheet} from 'exceljs';
import type {ImportSource} from '../../domain/merge/ImportSource';
import {ignoreProgress, type ProgressReporter} from '../../shared/utils/progress';
import {createFileError} from './fileErrors';
import {findHeader, listMissingColumns, MAX_HEADER_LINE_NUMBER} from './table/findHeader';
import {readTable, type RowBatch} from './table/readTable';
import type {ReadOptions} from './table/TableFormat';
import type {RawRow} from './table/TableRow';
import {loadWorksheets} from './xlsx-reader/loadWorksheets';

const ROWS_PER_BATCH = 100;

/** Returns the text that a CSV of the worksheet would have in `cell`. */
function getCellText(cell: Cell): string {
  // `master` is the top cell of a merged range, and otherwise `cell` itself.
  const {formula, result, numFmt} = cell.master;
  const value: unknown = formula ? result : cell.master.value;
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  }
  if (typeof value === 'object' && value !== null && 'error' in value) {
    return String(value.error);
  }
  // Block 7 in the number format `000` shows as 007.
  const isZeroPadded = typeof value === 'number' && value >= 0 && /^0+$/.test(numFmt);
  return isZeroPadded ? String(value).padStart(numFmt.length, '0') : getPlainText(cell.master.text);
}

/** Despite its type, `text` of a hyperlink cell is an object when the label has mixed fonts. */
function getPlainText(text: string | CellRichTextValue | null): string {
  return typeof text === 'object' && text !== null && 'richText' in text
    ? text.richText.map(run => run.text).join('')
    : String(text ?? '');
}

function readRows(worksheet: Worksheet, firstLineNumber: number, rowCount: number): RawRow[] {
  const rows = worksheet.findRows(firstLineNumber, rowCount) ?? [];
  return rows.filter(Boolean).map(row => {
    const cells: string[] = [];
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = getCellText(cell);
    });
    return {lineNumber: row.number, cells: Array.from(cells, text => text ?? '')};
  });
}

function* readBatches(worksheet: Worksheet): Generator<RowBatch> {
  const {rowCount} = worksheet;
  for (let readRowCount = 0; readRowCount < rowCount; readRowCount += ROWS_PER_BATCH) {
    yield {
      rows: readRows(worksheet, readRowCount + 1, ROWS_PER_BATCH),
      completedFraction: Math.min(1, (readRowCount + ROWS_PER_BATCH) / rowCount),
    };
  }
}

/** Reads the property list of a workbook. Rejects with a UserFacingError. */
export async function readXlsx(
  bytes: Uint8Array,
  reportProgress: ProgressReporter = ignoreProgress,
  options: ReadOptions = {},
): Promise<ImportSource> {
  const worksheets = await loadWorksheets(bytes);
  const tables = worksheets
    .filter(({state}) => state !== 'hidden' && state !== 'veryHidden')
    .flatMap(worksheet => {
      const header = findHeader(readRows(worksheet, 1, MAX_HEADER_LINE_NUMBER));
      return header ? [{worksheet, header}] : [];
    });
  const kinds = tables.map(({header}) => header.format.kind);
  if (kinds.includes('VISITS')) {
    throw createFileError('visitWorkbook');
  }
  if (kinds.includes('OVITRAP_READINGS')) {
    throw createFileError('readingWorkbook');
  }
  if (tables.length === 0) {
    throw createFileError(worksheets.length === 0 ? 'unreadableWorkbook' : 'unknownHeaders');
  }
  // A summary worksheet may share a few headers with the list, but not all of the required ones.
  const lists = tables.filter(({header}) => listMissingColumns(header).length === 0);
  if (lists.length > 1) {
    const worksheetNames = lists.map(({worksheet}) => worksheet.name).join(', ');
    throw createFileError('severalWorksheets', {worksheetNames});
  }
  const {header, worksheet} = lists[0] ?? tables[0];
  return readTable(header, readBatches(worksheet), reportProgress, options);
}
