import type {BackupRows, BackupTableName} from '../../domain/merge/BackupRows';
import type {ImportSource} from '../../domain/merge/ImportSource';
import {createEmptyRecordSet, type Visit} from '../../domain/records';
import {sumBy} from '../../shared/utils/collections';
import {ignoreProgress, type ProgressReporter} from '../../shared/utils/progress';
import {compareText} from '../../shared/utils/text';
import {createBackupError} from './backupErrors';
import {BACKUP_TABLES} from './backupFormat';
import {parseEnvelope, type BackupEnvelope} from './parseEnvelope';
import type {ValueCheck} from './valueChecks';

const ROWS_PER_PROGRESS_REPORT = 500;

/** Checks each row of a table, passes it to `linkRow`, and resolves the rows by their key. */
type TableDecoder = <Name extends BackupTableName>(
  tableName: Name,
  linkRow?: (row: BackupRows[Name]) => unknown,
) => Promise<Map<string, BackupRows[Name]>>;

/** Returns a function that turns a row of values into a record, or into null when it is invalid. */
function createRowDecoder<Name extends BackupTableName>(
  tableName: Name,
  fileColumnNames: readonly string[],
): (values: unknown) => BackupRows[Name] | null {
  const {columns, isConsistent = () => true} = BACKUP_TABLES[tableName];
  const fields = Object.entries<ValueCheck>(columns).map(([name, isValid]) => ({
    name,
    isValid,
    valueIndex: fileColumnNames.indexOf(name),
  }));
  return values => {
    if (!Array.isArray(values) || values.length !== fields.length) {
      return null;
    }
    const row: Record<string, unknown> = {};
    for (const {name, isValid, valueIndex} of fields) {
      const value = values[valueIndex];
      if (!isValid(value)) {
        return null;
      }
      row[name] = value;
    }
    const checkedRow = row as unknown as BackupRows[Name];
    return isConsistent(checkedRow) ? checkedRow : null;
  };
}

function createTableDecoder(
  tables: BackupEnvelope['tables'],
  reportProgress: ProgressReporter,
): TableDecoder {
  const rowCount = sumBy(Object.values(tables), ({rows}) => rows.length);
  let decodedCount = 0;
  return async (tableName, linkRow) => {
    const {getKey} = BACKUP_TABLES[tableName];
    const decodeRow = createRowDecoder(tableName, tables[tableName].columns);
    const rowsByKey = new Map<string, BackupRows[typeof tableName]>();
    // Emptying the table lets its parsed rows be collected while the next one is decoded.
    for (const values of tables[tableName].rows.splice(0)) {
      const row = decodeRow(values);
      if (!row) {
        throw createBackupError('invalidRecord', `${tableName} row ${rowsByKey.size} is invalid`);
      }
      const key = getKey(row);
      if (rowsByKey.has(key)) {
        throw createBackupError('invalidRecord', `${tableName} repeats the key "${key}"`);
      }
      rowsByKey.set(key, row);
      linkRow?.(row);
      decodedCount += 1;
      if (decodedCount % ROWS_PER_PROGRESS_REPORT === 0) {
        await reportProgress(decodedCount / rowCount);
      }
    }
    return rowsByKey;
  };
}

function getParent<Parent>(parents: ReadonlyMap<string, Parent>, parentId: string): Parent {
  const parent = parents.get(parentId);
  if (!parent) {
    throw createBackupError('brokenReference', `no record has the referenced id "${parentId}"`);
  }
  return parent;
}

async function decodeVisitDetails(
  decodeTable: TableDecoder,
  visits: ReadonlyMap<string, Visit>,
): Promise<void> {
  await decodeTable('depositCounts', ({visitId, category, inspectedCount, eliminatedCount}) => {
    const {depositCounts} = getParent(visits, visitId);
    depositCounts.push({category, inspectedCount, eliminatedCount});
    depositCounts.sort((left, right) => compareText(left.category, right.category));
  });
  await decodeTable('treatments', ({visitId, ...treatment}) => {
    getParent(visits, visitId).treatment = treatment;
  });
  await decodeTable('samples', ({visitId, ...sample}) =>
    getParent(visits, visitId).samples.push(sample),
  );
  visits.forEach(({samples}) => samples.sort((left, right) => left.tubeStart - right.tubeStart));
}

/** Validates a whole backup. Rejects with a UserFacingError that describes the first failed check. */
export async function readBackup(
  text: string,
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<ImportSource> {
  const {exportedAt, tables} = parseEnvelope(text);
  const decodeTable = createTableDecoder(tables, reportProgress);

  const [settings] = (await decodeTable('settings')).values();
  if (!settings) {
    throw createBackupError('damaged', 'the settings table is empty');
  }
  const properties = await decodeTable('properties');
  const workDays = await decodeTable('workDays');
  const visits = new Map<string, Visit>();
  await decodeTable('visits', row => {
    getParent(properties, row.propertyId);
    getParent(workDays, row.workDayId);
    visits.set(row.id, Object.assign(row, {depositCounts: [], samples: [], treatment: null}));
  });
  await decodeVisitDetails(decodeTable, visits);
  const ovitraps = await decodeTable(
    'ovitraps',
    ({propertyId}) => propertyId === null || getParent(properties, propertyId),
  );
  const readings = await decodeTable('ovitrapReadings', row => getParent(ovitraps, row.ovitrapId));
  const bulletins = await decodeTable('bulletins', row => getParent(workDays, row.workDayId));

  return {
    kind: 'BACKUP',
    agentName: settings.agentName,
    municipality: settings.municipality,
    datedAt: exportedAt,
    exportedRecords: {
      properties: Array.from(properties.values()),
      workDays: Array.from(workDays.values()),
      visits: Array.from(visits.values()),
      ovitraps: Array.from(ovitraps.values()),
      ovitrapReadings: Array.from(readings.values()),
    },
    derivedRecords: createEmptyRecordSet(),
    ignoredColumns: [],
    invalidRows: [],
    settings,
    bulletins: Array.from(bulletins.values()),
  };
}
