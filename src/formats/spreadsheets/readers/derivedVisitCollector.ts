import {MAX_ACCURACY_M, NO_LOCATION} from '../../../domain/location';
import {
  createPropertyIdDeriver,
  deriveVisitId,
  deriveWorkDayId,
} from '../../../domain/merge/naturalKeys';
import {
  createEmptyRecordSet,
  type Property,
  type RecordLocation,
  type RecordSet,
  type Sample,
  type Visit,
  type WorkDay,
} from '../../../domain/records';
import {ADDRESS_COLUMNS} from '../columns/propertyColumns';
import {
  DETAIL_COLUMNS,
  ENTRY_COLUMNS,
  FINDING_COLUMNS,
  HEADER_COLUMNS,
  type SpreadsheetVisitRow,
} from '../columns/visitColumns';
import type {TableRow} from '../table/TableRow';
import {PROPERTY_DEFAULTS} from './propertyTable';
import {readCoordinates, readTypedAddress} from './readAddress';
import {assertVisitRules, readDepositCounts, readSamples, readTreatment} from './readFindings';
import {assertSameValues, type NumberedRow} from './rowConflicts';

export interface VisitRowCollector {
  addRow(row: TableRow): void;
  getRecords(): RecordSet;
}

const WORK_DAY_DEFAULTS = {
  agentCode: null,
  localityCode: null,
  localityCategory: null,
  zone: null,
  localityType: null,
  isLocalityCompleted: null,
  stratum: null,
  updatedAt: 0,
  deletedAt: null,
} satisfies Partial<WorkDay>;

const WORK_DAY_COLUMNS = Object.values(HEADER_COLUMNS);

function readWorkDay(row: TableRow): WorkDay {
  const date = row.read(HEADER_COLUMNS.date);
  const {cycle, cycleYear} = row.read(HEADER_COLUMNS.cycle);
  const identity = {
    date,
    cycle,
    cycleYear: cycleYear ?? Number(date.slice(0, 4)),
    activity: row.read(HEADER_COLUMNS.activity),
    neighbourhood: row.read(HEADER_COLUMNS.neighbourhood),
    agentName: row.read(HEADER_COLUMNS.agentName),
  };
  return {
    ...WORK_DAY_DEFAULTS,
    ...identity,
    id: deriveWorkDayId(identity),
    municipality: row.read(HEADER_COLUMNS.municipality) ?? '',
    completedBlocks: [],
  };
}

/** Returns readWorkDay with a cache, since deriving an id is slow and rows repeat their work day. */
function createWorkDayReader(): (row: TableRow) => WorkDay {
  const workDaysByText = new Map<string, WorkDay>();
  return row => {
    const text = JSON.stringify(WORK_DAY_COLUMNS.map(column => row.getText(column)));
    const workDay = workDaysByText.get(text) ?? readWorkDay(row);
    workDaysByText.set(text, workDay);
    return workDay;
  };
}

function createPropertyReader(): (row: TableRow, workDayId: string) => Property {
  const derivePropertyId = createPropertyIdDeriver();
  return (row, workDayId) => {
    const address = readTypedAddress(row);
    return {
      ...PROPERTY_DEFAULTS,
      ...address,
      id: derivePropertyId(address, workDayId),
      side: row.read(ADDRESS_COLUMNS.side),
      type: row.read(ADDRESS_COLUMNS.propertyType),
    };
  };
}

function readLocation(row: TableRow): RecordLocation {
  const coordinates = readCoordinates(row, DETAIL_COLUMNS);
  const gpsAccuracyM = row.read(DETAIL_COLUMNS.gpsAccuracyM);
  const isLowAccuracy = gpsAccuracyM !== null && gpsAccuracyM > MAX_ACCURACY_M;
  return coordinates ? {...coordinates, gpsAccuracyM, isLowAccuracy} : NO_LOCATION;
}

function readVisit(row: TableRow, workDayId: string, propertyId: string): Visit {
  const entryTime = row.read(ENTRY_COLUMNS.entryTime);
  const id = deriveVisitId({workDayId, propertyId, entryTime});
  const depositCounts = readDepositCounts(row);
  return {
    id,
    workDayId,
    propertyId,
    entryTime,
    visitType: row.read(ENTRY_COLUMNS.visitType),
    pendingStatus: row.read(ENTRY_COLUMNS.pendingStatus),
    depositCounts,
    samples: readSamples(row, id, depositCounts),
    treatment: readTreatment(row),
    createdAt: 0,
    updatedAt: 0,
    deletedAt: null,
    ...readLocation(row),
  };
}

function getVisitTime({workDay, visit}: SpreadsheetVisitRow): string {
  return `${workDay.date} ${visit.entryTime}`;
}

function getTubeKey(workDay: WorkDay, sample: Sample): string {
  return `${workDay.id}:${sample.tubeStart}`;
}

/** Collects rows without merge data. Rows with equal natural keys are one record. */
export function createDerivedVisitCollector(): VisitRowCollector {
  const readCachedWorkDay = createWorkDayReader();
  const readProperty = createPropertyReader();
  const rowsByVisitId = new Map<string, NumberedRow<SpreadsheetVisitRow>>();
  const rowsByWorkDayId = new Map<string, NumberedRow<SpreadsheetVisitRow>>();
  const latestRowsByPropertyId = new Map<string, SpreadsheetVisitRow>();
  const usedTubeKeys = new Set<string>();

  function keepRow(visitRow: NumberedRow<SpreadsheetVisitRow>): void {
    const {visit, property, workDay} = visitRow;
    rowsByVisitId.set(visit.id, visitRow);
    if (!rowsByWorkDayId.get(workDay.id)?.workDay.municipality) {
      rowsByWorkDayId.set(workDay.id, visitRow);
    }
    // A vacant lot can become a house, so a property takes the values of its latest visit.
    const latestRow = latestRowsByPropertyId.get(property.id);
    if (!latestRow || getVisitTime(visitRow) > getVisitTime(latestRow)) {
      latestRowsByPropertyId.set(property.id, visitRow);
    }
    visit.samples.forEach(sample => usedTubeKeys.add(getTubeKey(workDay, sample)));
  }

  return {
    addRow(row) {
      const workDay = readCachedWorkDay(row);
      const property = readProperty(row, workDay.id);
      const visit = readVisit(row, workDay.id, property.id);
      const visitRow = {lineNumber: row.lineNumber, visit, property, workDay};
      const workDayRow = rowsByWorkDayId.get(workDay.id);
      if (workDay.municipality && workDayRow?.workDay.municipality) {
        assertSameValues('workDay', [HEADER_COLUMNS.municipality], workDayRow, visitRow);
      }
      const earlierRow = rowsByVisitId.get(visit.id);
      if (earlierRow) {
        assertSameValues(
          'visit',
          [ADDRESS_COLUMNS.propertyType, ...FINDING_COLUMNS],
          earlierRow,
          visitRow,
        );
      } else {
        const usedTubes = visit.samples.filter(sample =>
          usedTubeKeys.has(getTubeKey(workDay, sample)),
        );
        assertVisitRules(row, visit, usedTubes);
        keepRow(visitRow);
      }
    },
    getRecords: () => ({
      ...createEmptyRecordSet(),
      properties: Array.from(latestRowsByPropertyId.values(), row => row.property),
      workDays: Array.from(rowsByWorkDayId.values(), row => row.workDay),
      visits: Array.from(rowsByVisitId.values(), row => row.visit),
    }),
  };
}
