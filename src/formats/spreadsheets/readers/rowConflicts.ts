import {normalizeText} from '../../../shared/utils/text';
import type {CellValue, Column} from '../columns/Column';
import {RowError} from '../table/TableRow';

/** The records that were read from one line. */
export type NumberedRow<Row> = Row & {lineNumber: number};

type RecordName = 'visit' | 'property' | 'workDay' | 'reading';

function isSameValue(left: CellValue, right: CellValue): boolean {
  return (
    left === right ||
    (typeof left === 'string' &&
      typeof right === 'string' &&
      normalizeText(left) === normalizeText(right))
  );
}

/** Throws RowError at the first of `columns` in which two rows of one record differ. */
export function assertSameValues<Row>(
  recordName: RecordName,
  columns: ReadonlyArray<Column<Row>>,
  earlierRow: NumberedRow<Row> | undefined,
  row: Row,
): void {
  if (!earlierRow) {
    return;
  }
  for (const column of columns) {
    if (!isSameValue(column.getValue(earlierRow), column.getValue(row))) {
      const {lineNumber} = earlierRow;
      throw new RowError(column, {
        key: `spreadsheets.conflicts.${recordName}`,
        values: {lineNumber},
      });
    }
  }
}
