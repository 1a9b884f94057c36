import type {Address, Coordinates} from '../../../domain/records';
import {createRowMessage} from '../cells/cellErrors';
import {isConvertedAddressText} from '../cells/convertedTexts';
import {escapeFormula} from '../cells/textCells';
import type {ImportColumn} from '../columns/Column';
import {joinSequence, PROPERTY_COLUMNS} from '../columns/propertyColumns';
import {parseCell, RowError, type TableRow} from '../table/TableRow';

const {neighbourhood, block, blockSequence, street, number, numberSequence, complement} =
  PROPERTY_COLUMNS;

const EMBEDDED_NUMBER_PATTERN = /, ?(?:n[º°o.]* ?)?(\d+) ?(?:[,-]|$)/i;

function readWithSequence(
  row: TableRow,
  baseColumn: ImportColumn<string>,
  sequenceColumn: ImportColumn<string | null>,
): string {
  const base = row.read(baseColumn);
  const text = joinSequence(base, row.read(sequenceColumn));
  // The joined text is parsed again, because it can exceed the length limit.
  return text === base ? base : parseCell(baseColumn, escapeFormula(text));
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

function assertAddressUnconverted(row: TableRow): void {
  for (const column of [neighbourhood, block, street, number, complement]) {
    const text = row.getText(column);
    if (isConvertedAddressText(text)) {
      throw new RowError(column, createRowMessage('convertedText', {text}));
    }
  }
}

/** Reads the address of a row without merge data, which the app has never validated. */
export function readTypedAddress(row: TableRow, defaultBlock?: string): Address {
  assertAddressUnconverted(row);
  const address = readAddress(row, defaultBlock);
  // Many lists number their rows under `Nº`, and have the house number in `Endereço`.
  const embeddedNumber = EMBEDDED_NUMBER_PATTERN.exec(address.street)?.[1];
  if (embeddedNumber && Number(embeddedNumber) !== parseInt(address.number, 10)) {
    throw new RowError(
      number,
      createRowMessage('twoHouseNumbers', {embeddedNumber, text: address.number}),
    );
  }
  return address;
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
