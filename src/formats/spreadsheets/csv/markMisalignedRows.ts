import {createRowMessage} from '../cells/cellErrors';
import type {TableHeader} from '../table/findHeader';
import {isDataRow, isEmptyCell, type RowBatch} from '../table/readTable';
import type {RawRow} from '../table/TableRow';

interface CsvShape {
  header: TableHeader;
  leadingRows: readonly RawRow[];
  hasFinalLineBreak: boolean;
}

/** Allows for programs that end every line but the header with a delimiter. */
function getMaxCellCount({header, leadingRows}: CsvShape): number {
  const cellCounts = leadingRows.filter(row => isDataRow(row, header)).map(row => row.cells.length);
  return Math.max(header.names.length, cellCounts.length > 0 ? Math.min(...cellCounts) : 0);
}

/**
 * Sets `alignmentError` on a row that is too long, since an unquoted delimiter has shifted its
 * cells, and on a truncated last row. Other short rows only omit their trailing empty cells.
 */
export function* markMisalignedRows(
  batches: Iterable<RowBatch>,
  shape: CsvShape,
): Generator<RowBatch> {
  const {header, hasFinalLineBreak} = shape;
  const namedCellCount = header.names.map(Boolean).lastIndexOf(true) + 1;
  const maxCellCount = getMaxCellCount(shape);
  let hasShortRows = false;
  for (const batch of batches) {
    const isUnterminated = batch.completedFraction === 1 && !hasFinalLineBreak;
    const unterminatedRow = isUnterminated ? batch.rows[batch.rows.length - 1] : null;
    for (const row of batch.rows) {
      const {cells} = row;
      if (cells.length > maxCellCount || !cells.slice(header.names.length).every(isEmptyCell)) {
        row.alignmentError = createRowMessage('extraCells');
      } else if (cells.length < namedCellCount && isDataRow(row, header)) {
        if (row === unterminatedRow && !hasShortRows) {
          row.alignmentError = createRowMessage('truncated');
        }
        hasShortRows = true;
      }
    }
    yield batch;
  }
}
