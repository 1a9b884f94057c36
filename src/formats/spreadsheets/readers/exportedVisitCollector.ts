import {createEmptyRecordSet} from '../../../domain/records';
import {createRowMessage} from '../cells/cellErrors';
import type {Column} from '../columns/Column';
import {ADDRESS_COLUMNS} from '../columns/propertyColumns';
import {HEADER_COLUMNS, type SpreadsheetVisitRow} from '../columns/visitColumns';
import {LOSSLESS_VISIT_COLUMNS, MERGE_COLUMNS} from '../merge-data/visitCsvColumns';
import {RowError} from '../table/TableRow';
import {createExportedRowReader} from './readExportedRow';
import {assertSameValues, type NumberedRow} from './rowConflicts';
import type {VisitRowCollector} from './derivedVisitCollector';

interface RecordIndex<Item> {
  /** Throws RowError when an earlier row has other values for the same version of the record. */
  assertConsistent(row: SpreadsheetVisitRow): void;
  /** Keeps the later version, since two exports may have been pasted into one file. */
  add(row: NumberedRow<SpreadsheetVisitRow>): void;
  listRecords(): Item[];
}

const {neighbourhood, ...workDayColumns} = HEADER_COLUMNS;

function createRecordIndex<Name extends keyof SpreadsheetVisitRow>(
  recordName: Name,
  columns: ReadonlyArray<Column<SpreadsheetVisitRow>>,
): RecordIndex<SpreadsheetVisitRow[Name]> {
  const rowsById = new Map<string, NumberedRow<SpreadsheetVisitRow>>();
  return {
    assertConsistent(row) {
      const {id, updatedAt} = row[recordName];
      const earlierRow = rowsById.get(id);
      if (earlierRow?.[recordName].updatedAt === updatedAt) {
        assertSameValues(recordName, columns, earlierRow, row);
      }
    },
    add(row) {
      const {id, updatedAt} = row[recordName];
      const earlierRow = rowsById.get(id);
      if (!earlierRow || updatedAt > earlierRow[recordName].updatedAt) {
        rowsById.set(id, row);
      }
    },
    listRecords: () => Array.from(rowsById.values(), row => row[recordName]),
  };
}

/** Collects rows with merge data, whose records have their own ids and timestamps. */
export function createExportedVisitCollector(): VisitRowCollector {
  const readExportedRow = createExportedRowReader();
  const visits = createRecordIndex('visit', LOSSLESS_VISIT_COLUMNS);
  const properties = createRecordIndex('property', [
    neighbourhood,
    ...Object.values(ADDRESS_COLUMNS),
  ]);
  const workDays = createRecordIndex('workDay', Object.values(workDayColumns));
  const recordIndexes = [visits, properties, workDays];
  const rowsBySampleId = new Map<string, NumberedRow<SpreadsheetVisitRow>>();

  function registerSamples(visitRow: NumberedRow<SpreadsheetVisitRow>): void {
    for (const {id} of visitRow.visit.samples) {
      const earlierRow = rowsBySampleId.get(id);
      if (earlierRow && (earlierRow === visitRow || earlierRow.visit.id !== visitRow.visit.id)) {
        throw new RowError(MERGE_COLUMNS.sampleData, createRowMessage('damagedMergeData'));
      }
      rowsBySampleId.set(id, visitRow);
    }
  }

  return {
    addRow(row) {
      const visitRows = readExportedRow(row);
      for (const visitRow of visitRows) {
        recordIndexes.forEach(index => index.assertConsistent(visitRow));
        registerSamples(visitRow);
      }
      for (const visitRow of visitRows) {
        recordIndexes.forEach(index => index.add(visitRow));
      }
    },
    getRecords: () => ({
      ...createEmptyRecordSet(),
      properties: properties.listRecords(),
      workDays: workDays.listRecords(),
      visits: visits.listRecords(),
    }),
  };
}
