import type {Address, Coordinates} from '../../../domain/records';
import {createRowMessage} from '../cells/cellErrors';
import {isConvertedAddressText} from '../cells/convertedTexts';
import type {ImportColumn} from '../columns/Column';
import {PROPERTY_COLUMNS} from '../columns/propertyColumns';
import {parseCell, RowError, type TableRow} from '../table/TableRow';

const {neighbourhood, block, blockSequence, street, number, numberSequence, complement} =
  PROPERTY_COLUMNS;

function readWithSequence(
  row: TableRow,
  baseColumn: ImportColumn<string>,
  sequenceColumn: ImportColumn<string | null>,
): string {
  const base = row.read(baseColumn);
  const sequence = row.read(sequenceColumn);
  return sequence === null ? base : parseCell(baseColumn, `${row.getText(baseColumn)}/${sequence}`);
}

/** `defaultBlock` applies when the file has no block column. */
export function readAddress(row: TableRow, defaultBlock = ''): Address {
  return {
    neighbourhood: row.read(neighbourhood),
    block: row.hasColumn(block)
      ? readWithSequence(row, block, blockSequence)
      : parseCell(block, defaultBlock),
    street: row.read(street),
    number: readWithSequence(row, number, numberSequence),
    complement: row.read(complement),
  };
}

/** For rows without merge data, where nothing tells what a converted cell held before. */
export function assertAddressUnconverted(row: TableRow): void {
  for (const column of [neighbourhood, block, street, number, complement]) {
    const text = row.getText(column);
    if (isConvertedAddressText(text)) {
      throw new RowError(column, createRowMessage('convertedText', {text}));
    }
  }
}

/** Returns null for empty cells, and for 0 and 0, which other programs write for no location. */
export function readCoordinates(
  row: TableRow,
  columns: Record<keyof Coordinates, ImportColumn<number | null>>,
): Coordinates | null {
  const latitude = row.read(columns.latitude);
  const longitude = row.read(columns.longitude);
  if (!latitude && !longitude) {
    return null;
  }
  if (latitude === null || longitude === null) {
    const emptyColumn = latitude === null ? columns.latitude : columns.longitude;
    throw new RowError(emptyColumn, createRowMessage('missingCoordinate'));
  }
  return {latitude, longitude};
}
