import type {ImportSource, InvalidRow} from '../../../domain/merge/ImportSource';
import {createEmptyRecordSet} from '../../../domain/records';
import type {ProgressReporter} from '../../../shared/utils/progress';
import {createFileError} from '../fileErrors';
import {createDateOrderCheck} from './dateOrderCheck';
import {getColumnName, resolveColumns, type TableHeader} from './findHeader';
import type {ReadOptions, RowCollector} from './TableFormat';
import {RowError, TableLayout, TableRow, type RawRow} from './TableRow';

/** Small enough to be read between two yields to the UI. */
export interface RowBatch {
  rows: readonly RawRow[];
  completedFraction: number;
}

const MAX_INVALID_ROW_COUNT = 20_000;
const TOTAL_LABEL_PATTERN = /^\s*(sub)?(totals?|totais|total geral):?\s*$/i;

export function isEmptyCell(text: string): boolean {
  return text.trim() === '';
}

/** Skips title rows, empty rows, and the repeated headers of files that were pasted together. */
export function isDataRow({lineNumber, cells}: RawRow, header: TableHeader): boolean {
  return (
    lineNumber > header.lineNumber &&
    !cells.every(isEmptyCell) &&
    !header.names.every((name, index) => name === cells[index]?.trim())
  );
}

function isTotalRow({cells}: RawRow): boolean {
  return TOTAL_LABEL_PATTERN.test(cells.find(text => !isEmptyCell(text)) ?? '');
}

function collectRow(
  collector: RowCollector,
  row: TableRow,
  header: TableHeader,
): InvalidRow | null {
  try {
    collector.addRow(row);
    return null;
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    const columnName = getColumnName(header, error.column);
    return {lineNumber: row.lineNumber, columnName, cause: error.userMessage};
  }
}

/** Reports `alignmentError` at the last named column that the row reaches. */
function describeMisalignedRow(
  {lineNumber, cells, alignmentError}: RawRow,
  header: TableHeader,
): InvalidRow | null {
  if (!alignmentError) {
    return null;
  }
  const columnName = header.names.slice(0, cells.length).filter(Boolean).pop() ?? '';
  return {lineNumber, columnName, cause: alignmentError};
}

/** Reads the rows below `header`. Rejects with a UserFacingError when the whole file is invalid. */
export async function readTable(
  header: TableHeader,
  batches: Iterable<RowBatch>,
  reportProgress: ProgressReporter,
  options: ReadOptions,
): Promise<ImportSource> {
  const columns = resolveColumns(header);
  const layout = new TableLayout(columns);
  const collector = header.format.createCollector(options);
  const dateOrderCheck = createDateOrderCheck(header);
  const invalidRows: InvalidRow[] = [];
  let rowCount = 0;

  for (const {rows, completedFraction} of batches) {
    for (const rawRow of rows.filter(row => isDataRow(row, header))) {
      const row = new TableRow(layout, rawRow);
      const invalidRow =
        describeMisalignedRow(rawRow, header) ?? collectRow(collector, row, header);
      if (invalidRow && !isTotalRow(rawRow)) {
        invalidRows.push(invalidRow);
      }
      dateOrderCheck.addRow(row);
      rowCount += 1;
    }
    if (invalidRows.length > MAX_INVALID_ROW_COUNT) {
      break;
    }
    await reportProgress(completedFraction);
  }

  dateOrderCheck.assertDayFirst();
  if (rowCount === 0) {
    throw createFileError('noRows');
  }
  if (invalidRows.length > MAX_INVALID_ROW_COUNT) {
    const [{lineNumber, columnName}] = invalidRows;
    throw createFileError('tooManyInvalidRows', {
      max: MAX_INVALID_ROW_COUNT,
      lineNumber,
      columnName,
    });
  }
  return {
    kind: header.format.kind,
    agentName: null,
    municipality: null,
    datedAt: null,
    exportedRecords: createEmptyRecordSet(),
    derivedRecords: createEmptyRecordSet(),
    ignoredColumns: header.names.filter((name, index) => name !== '' && !columns[index]),
    invalidRows,
    ...collector.getContent(),
  };
}
