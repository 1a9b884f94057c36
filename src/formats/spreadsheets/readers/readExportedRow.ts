import type {LocalDate} from '../../../domain/dates';
import type {Property, Visit, WorkDay} from '../../../domain/records';
import {createRowMessage} from '../cells/cellErrors';
import {ADDRESS_COLUMNS} from '../columns/propertyColumns';
import {
  DETAIL_COLUMNS,
  ENTRY_COLUMNS,
  HEADER_COLUMNS,
  INSPECTION_COLUMNS,
  type SpreadsheetVisitRow,
} from '../columns/visitColumns';
import {restoreOriginalTexts} from '../merge-data/originalTexts';
import {
  DELETED_VISITS_COLUMN,
  LOSSLESS_VISIT_COLUMNS,
  MERGE_COLUMNS,
} from '../merge-data/visitCsvColumns';
import {RowError, TableLayout, TableRow} from '../table/TableRow';
import {readAddress, readCoordinates} from './readAddress';
import {assertVisitRules, readDepositCounts, readTreatment} from './readFindings';
import type {NumberedRow} from './rowConflicts';

/** These cells summarise the samples, which only the merge data describes fully. */
const SAMPLE_SUMMARY_COLUMNS = [
  INSPECTION_COLUMNS.tubeStart,
  INSPECTION_COLUMNS.tubeEnd,
  INSPECTION_COLUMNS.tubeCount,
  DETAIL_COLUMNS.positiveSampleCount,
];

function swapDayAndMonth(date: LocalDate): LocalDate {
  const [year, month, day] = date.split('-');
  return `${year}-${day}-${month}`;
}

function readWorkDay(row: TableRow): WorkDay {
  const date = row.read(HEADER_COLUMNS.date);
  const mergeData = row.read(MERGE_COLUMNS.workDayData);
  return {
    ...mergeData,
    municipality: row.read(HEADER_COLUMNS.municipality) ?? '',
    date: swapDayAndMonth(date) === mergeData.date ? mergeData.date : date,
    cycle: row.read(HEADER_COLUMNS.cycle).cycle,
    activity: row.read(HEADER_COLUMNS.activity),
    agentName: row.read(HEADER_COLUMNS.agentName),
  };
}

function readProperty(row: TableRow): Property {
  return {
    side: row.read(ADDRESS_COLUMNS.side),
    type: row.read(ADDRESS_COLUMNS.propertyType),
    ...readAddress(row),
    ...row.read(MERGE_COLUMNS.propertyData),
  };
}

function readVisit(row: TableRow, workDayId: string, propertyId: string): Visit {
  const mergeData = row.read(MERGE_COLUMNS.visitData);
  const coordinates = readCoordinates(row, DETAIL_COLUMNS);
  return {
    id: mergeData.id,
    workDayId,
    propertyId,
    entryTime: row.read(ENTRY_COLUMNS.entryTime),
    visitType: row.read(ENTRY_COLUMNS.visitType),
    pendingStatus: row.read(ENTRY_COLUMNS.pendingStatus),
    depositCounts: readDepositCounts(row),
    samples: row.read(MERGE_COLUMNS.sampleData) ?? [],
    treatment: readTreatment(row, mergeData),
    latitude: coordinates?.latitude ?? null,
    longitude: coordinates?.longitude ?? null,
    gpsAccuracyM: row.read(DETAIL_COLUMNS.gpsAccuracyM),
    isLowAccuracy: mergeData.isLowAccuracy,
    createdAt: mergeData.createdAt,
    updatedAt: mergeData.updatedAt,
    deletedAt: mergeData.deletedAt,
  };
}

function readVisitRow(savedRow: TableRow): NumberedRow<SpreadsheetVisitRow> {
  const originalTexts = savedRow.read(MERGE_COLUMNS.originalTexts);
  const row = originalTexts ? restoreOriginalTexts(savedRow, originalTexts) : savedRow;
  const workDay = readWorkDay(row);
  const property = readProperty(row);
  const visit = readVisit(row, workDay.id, property.id);
  const visitRow = {lineNumber: row.lineNumber, visit, property, workDay};
  const editedColumn = SAMPLE_SUMMARY_COLUMNS.find(
    column => (row.read(column) ?? 0) !== (column.getValue(visitRow) ?? 0),
  );
  if (editedColumn) {
    throw new RowError(editedColumn, createRowMessage('editedSamples'));
  }
  // A merge can leave one tube on two visits of a work day, and a backup would import both.
  assertVisitRules(row, visit, []);
  return visitRow;
}

/** Returns a function that reads the visit of a row with merge data, then its deleted visits. */
export function createExportedRowReader(): (
  row: TableRow,
) => Array<NumberedRow<SpreadsheetVisitRow>> {
  const nestedLayout = new TableLayout(LOSSLESS_VISIT_COLUMNS);

  function readDeletedRow(lineNumber: number, cells: string[]): NumberedRow<SpreadsheetVisitRow> {
    try {
      return readVisitRow(new TableRow(nestedLayout, {lineNumber, cells}));
    } catch (error) {
      throw error instanceof RowError
        ? new RowError(DELETED_VISITS_COLUMN, createRowMessage('damagedMergeData'))
        : error;
    }
  }

  return row => [
    readVisitRow(row),
    ...(row.read(DELETED_VISITS_COLUMN) ?? []).map(cells => readDeletedRow(row.lineNumber, cells)),
  ];
}
