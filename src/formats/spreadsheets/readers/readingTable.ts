import {deriveOvitrapId} from '../../../domain/merge/naturalKeys';
import {deriveReadingId} from '../../../domain/ovitraps/readingId';
import {
  canHaveEggCount,
  isInstalledAfterCollection,
  resolveEggCount,
} from '../../../domain/ovitraps/readingRules';
import {createEmptyRecordSet, type Ovitrap, type OvitrapReading} from '../../../domain/records';
import {memoizeByKey} from '../../../shared/utils/memoizeByKey';
import {createRowMessage} from '../cells/cellErrors';
import {
  CONTA_OVOS_COLUMNS as COLUMNS,
  READING_COLUMNS,
  type SpreadsheetReadingRow,
} from '../columns/readingColumns';
import type {RowCollector, TableFormat} from '../table/TableFormat';
import {RowError, type TableRow} from '../table/TableRow';
import {readCoordinates} from './readAddress';
import {assertSameValues, type NumberedRow} from './rowConflicts';

function readOvitrap(row: TableRow, getOvitrapId: (code: string) => string): Ovitrap {
  const code = row.read(COLUMNS.code);
  const coordinates = readCoordinates(row, COLUMNS);
  if (!coordinates) {
    throw new RowError(COLUMNS.latitude, createRowMessage('missingCoordinate'));
  }
  return {
    ...coordinates,
    id: getOvitrapId(code),
    code,
    propertyId: null,
    isActive: true,
    updatedAt: 0,
    deletedAt: null,
  };
}

function readReading(row: TableRow, ovitrapId: string): OvitrapReading {
  const installedOn = row.read(COLUMNS.installedOn);
  const collectedOn = row.read(COLUMNS.collectedOn);
  const eggCount = row.read(COLUMNS.eggCount);
  const status = row.read(COLUMNS.status);
  if (isInstalledAfterCollection({installedOn, collectedOn})) {
    throw new RowError(COLUMNS.installedOn, {key: 'ovitraps.validation.installedAfterCollection'});
  }
  if (eggCount && !canHaveEggCount(status)) {
    throw new RowError(COLUMNS.eggCount, createRowMessage('eggsWithoutPaddle'));
  }
  return {
    id: deriveReadingId(ovitrapId, collectedOn),
    ovitrapId,
    installedOn,
    collectedOn,
    eggCount: resolveEggCount(status, eggCount),
    status,
    updatedAt: 0,
    deletedAt: null,
  };
}

function createReadingCollector(): RowCollector {
  const getOvitrapId = memoizeByKey(deriveOvitrapId);
  const rowsByReadingId = new Map<string, NumberedRow<SpreadsheetReadingRow>>();
  const latestRowsByOvitrapId = new Map<string, SpreadsheetReadingRow>();
  return {
    addRow(row) {
      const ovitrap = readOvitrap(row, getOvitrapId);
      const reading = readReading(row, ovitrap.id);
      const readingRow = {lineNumber: row.lineNumber, ovitrap, reading};
      assertSameValues('reading', READING_COLUMNS, rowsByReadingId.get(reading.id), readingRow);
      rowsByReadingId.set(reading.id, readingRow);
      // An ovitrap can be moved, so it takes the coordinates of its latest reading.
      const latestRow = latestRowsByOvitrapId.get(ovitrap.id);
      if (!latestRow || reading.collectedOn > latestRow.reading.collectedOn) {
        latestRowsByOvitrapId.set(ovitrap.id, readingRow);
      }
    },
    getContent: () => ({
      derivedRecords: {
        ...createEmptyRecordSet(),
        ovitraps: Array.from(latestRowsByOvitrapId.values(), row => row.ovitrap),
        ovitrapReadings: Array.from(rowsByReadingId.values(), row => row.reading),
      },
    }),
  };
}

export const READING_TABLE: TableFormat = {
  kind: 'OVITRAP_READINGS',
  columns: READING_COLUMNS,
  listRequiredColumns: () => [
    COLUMNS.code,
    COLUMNS.latitude,
    COLUMNS.longitude,
    COLUMNS.collectedOn,
    COLUMNS.eggCount,
  ],
  identifyingColumns: [COLUMNS.code, COLUMNS.installedOn, COLUMNS.collectedOn, COLUMNS.eggCount],
  createCollector: createReadingCollector,
};
