import type {Timestamp} from '../../../domain/dates';
import {isUneditedDerivedRecord} from '../../../domain/merge/naturalKeys';
import type {RecordSet} from '../../../domain/records';
import {normalizeText} from '../../../shared/utils/text';
import type {ImportColumn} from '../columns/Column';
import {ADDRESS_COLUMNS} from '../columns/propertyColumns';
import {
  DEPOSIT_COLUMNS,
  DETAIL_COLUMNS,
  ENTRY_COLUMNS,
  HEADER_COLUMNS,
  INSPECTION_COLUMNS,
  TREATMENT_COLUMNS,
} from '../columns/visitColumns';
import {
  DELETED_VISITS_COLUMN,
  LOSSLESS_VISIT_COLUMNS,
  MERGE_COLUMNS,
} from '../merge-data/visitCsvColumns';
import type {RowCollector, TableFormat} from '../table/TableFormat';
import {createExportedVisitCollector} from './exportedVisitCollector';
import {createDerivedVisitCollector} from './derivedVisitCollector';

const ALL_COLUMNS = [...LOSSLESS_VISIT_COLUMNS, DELETED_VISITS_COLUMN];

/** These follow from other columns, and import does not read them. */
const COMPUTED_COLUMNS: ImportColumn[] = [
  INSPECTION_COLUMNS.isInspected,
  TREATMENT_COLUMNS.isTreated,
  DETAIL_COLUMNS.epidemiologicalWeek,
];

const REQUIRED_COLUMNS = [
  HEADER_COLUMNS.date,
  HEADER_COLUMNS.activity,
  HEADER_COLUMNS.cycle,
  HEADER_COLUMNS.agentName,
  HEADER_COLUMNS.neighbourhood,
  ADDRESS_COLUMNS.block,
  ADDRESS_COLUMNS.street,
  ADDRESS_COLUMNS.number,
  ADDRESS_COLUMNS.propertyType,
  ENTRY_COLUMNS.entryTime,
];

/** Returns the text that all of `texts` share, ignoring case and accents, or null. */
function findCommonText(texts: readonly string[]): string | null {
  return new Set(texts.map(normalizeText)).size === 1 ? texts[0] || null : null;
}

function findLatestChange({properties, workDays, visits}: RecordSet): Timestamp | null {
  const records = [...properties, ...workDays, ...visits].filter(
    record => !isUneditedDerivedRecord(record),
  );
  return records.reduce((latest, record) => Math.max(latest, record.updatedAt), 0) || null;
}

function createVisitCollector(): RowCollector {
  const exportedCollector = createExportedVisitCollector();
  const derivedCollector = createDerivedVisitCollector();
  return {
    addRow(row) {
      const hasMergeData = row.getText(MERGE_COLUMNS.visitData) !== '';
      (hasMergeData ? exportedCollector : derivedCollector).addRow(row);
    },
    getContent() {
      const exportedRecords = exportedCollector.getRecords();
      const derivedRecords = derivedCollector.getRecords();
      const workDays = [...exportedRecords.workDays, ...derivedRecords.workDays];
      return {
        agentName: findCommonText(workDays.map(workDay => workDay.agentName)),
        municipality: findCommonText(workDays.map(workDay => workDay.municipality)),
        datedAt: findLatestChange(exportedRecords),
        exportedRecords,
        derivedRecords,
      };
    },
  };
}

export const VISIT_TABLE: TableFormat = {
  kind: 'VISITS',
  columns: ALL_COLUMNS,
  // A record with merge data replaces the stored one, so a missing column would erase its values.
  listRequiredColumns: presentColumns =>
    presentColumns.has(MERGE_COLUMNS.visitData)
      ? ALL_COLUMNS.filter(column => !COMPUTED_COLUMNS.includes(column))
      : REQUIRED_COLUMNS,
  identifyingColumns: [
    HEADER_COLUMNS.cycle,
    HEADER_COLUMNS.activity,
    ...Object.values(ENTRY_COLUMNS),
    ...DEPOSIT_COLUMNS.map(columns => columns.inspectedCount),
  ],
  createCollector: createVisitCollector,
};
