import type {PropertyType} from '../../../domain/codes';
import {NO_LOCATION} from '../../../domain/location';
import {fillProperty} from '../../../domain/merge/fillMissingValues';
import {createPropertyIdDeriver} from '../../../domain/merge/naturalKeys';
import {createEmptyRecordSet, type Property} from '../../../domain/records';
import {isBlankText} from '../cells/emptyCells';
import type {Column} from '../columns/Column';
import {PROPERTY_COLUMNS, type SpreadsheetPropertyRow} from '../columns/propertyColumns';
import {MissingBlockError} from '../MissingBlockError';
import type {ReadOptions, RowCollector, TableFormat} from '../table/TableFormat';
import {readCoordinates, readTypedAddress} from './readAddress';
import {assertSameValues, type NumberedRow} from './rowConflicts';

interface ListRow extends NumberedRow<SpreadsheetPropertyRow> {
  /** The optional columns whose cell is not blank. */
  statedColumns: Array<Column<SpreadsheetPropertyRow>>;
}

const {
  neighbourhood,
  block,
  street,
  number,
  side,
  propertyType,
  residentCount,
  latitude,
  longitude,
} = PROPERTY_COLUMNS;

const VALUE_COLUMNS = [side, propertyType, residentCount, latitude, longitude];
const DEFAULT_PROPERTY_TYPE: PropertyType = 'R';

/** The fields of a derived property that no column states. Any edit has a later `updatedAt`. */
export const PROPERTY_DEFAULTS = {
  ...NO_LOCATION,
  residentCount: null,
  isActive: true,
  createdAt: 0,
  updatedAt: 0,
  deletedAt: null,
} satisfies Partial<Property>;

/** Returns the first row of an address with the values that only `laterRow` states. */
function combineRows(firstRow: ListRow, laterRow: ListRow): ListRow {
  const sharedColumns = firstRow.statedColumns.filter(column =>
    laterRow.statedColumns.includes(column),
  );
  assertSameValues('property', sharedColumns, firstRow, laterRow);
  const {type} = (firstRow.statedColumns.includes(propertyType) ? firstRow : laterRow).property;
  return {
    lineNumber: firstRow.lineNumber,
    property: {...fillProperty(firstRow.property, laterRow.property), type, updatedAt: 0},
    statedColumns: [...new Set([...firstRow.statedColumns, ...laterRow.statedColumns])],
  };
}

function createPropertyCollector({defaultBlock}: ReadOptions): RowCollector {
  const derivePropertyId = createPropertyIdDeriver();
  const rowsById = new Map<string, ListRow>();
  return {
    addRow(row) {
      if (!row.hasColumn(block) && !defaultBlock) {
        throw new MissingBlockError();
      }
      const address = readTypedAddress(row, defaultBlock);
      // The id is derived before the other cells are read, so an invalid `s/n` row keeps its index.
      const id = derivePropertyId(address);
      const property: Property = {
        ...PROPERTY_DEFAULTS,
        ...address,
        id,
        side: row.read(side),
        type: isBlankText(row.getText(propertyType))
          ? DEFAULT_PROPERTY_TYPE
          : row.read(propertyType),
        residentCount: row.read(residentCount),
        ...readCoordinates(row, PROPERTY_COLUMNS),
      };
      const statedColumns = VALUE_COLUMNS.filter(column => !isBlankText(row.getText(column)));
      const listRow = {lineNumber: row.lineNumber, property, statedColumns};
      const firstRow = rowsById.get(id);
      rowsById.set(id, firstRow ? combineRows(firstRow, listRow) : listRow);
    },
    getContent: () => ({
      derivedRecords: {
        ...createEmptyRecordSet(),
        properties: Array.from(rowsById.values(), row => row.property),
      },
    }),
  };
}

export const PROPERTY_TABLE: TableFormat = {
  kind: 'PROPERTIES',
  columns: Object.values(PROPERTY_COLUMNS),
  listRequiredColumns: () => [neighbourhood, street, number],
  identifyingColumns: [neighbourhood, block, street, number],
  createCollector: createPropertyCollector,
};
