import type {Timestamp} from '../../domain/dates';
import type {BackupRows, BackupTableName, BackupTableReader} from '../../domain/merge/BackupRows';
import type {ProgressReporter} from '../../shared/utils/progress';
import {sql} from '../kysely';
import {toOvitrap} from '../records/ovitrapRecords';
import {toProperty} from '../records/propertyRecords';
import {toSample} from '../records/visitRecords';
import {toWorkDay} from '../records/workDayRecords';
import type {Database, Tables} from '../tables';

/** A page becomes one file write, whose UTF-8 conversion blocks the UI. */
const ROWS_PER_PAGE = 400;

interface TableSource<Name extends BackupTableName> {
  primaryKey: Array<keyof Tables[Name] & string>;
  toBackupRow(row: Tables[Name]): BackupRows[Name];
}

/** A row can keep other columns, such as `pinHash`: writeBackup writes only those of BackupRows. */
const TABLE_SOURCES: {[Name in BackupTableName]: TableSource<Name>} = {
  settings: {primaryKey: ['id'], toBackupRow: row => row},
  properties: {primaryKey: ['id'], toBackupRow: toProperty},
  workDays: {primaryKey: ['id'], toBackupRow: toWorkDay},
  visits: {
    primaryKey: ['id'],
    toBackupRow: row => ({...row, isLowAccuracy: row.isLowAccuracy === 1}),
  },
  depositCounts: {primaryKey: ['visitId', 'category'], toBackupRow: row => row},
  samples: {primaryKey: ['id'], toBackupRow: row => ({...toSample(row), visitId: row.visitId})},
  treatments: {primaryKey: ['visitId'], toBackupRow: row => row},
  ovitraps: {primaryKey: ['id'], toBackupRow: toOvitrap},
  ovitrapReadings: {primaryKey: ['id'], toBackupRow: row => row},
  bulletins: {primaryKey: ['workDayId', 'kind'], toBackupRow: row => row},
};

async function countBackupRows(database: Database): Promise<number> {
  const counts = Object.keys(TABLE_SOURCES).map(
    tableName => sql`(select count(*) from ${sql.table(tableName)})`,
  );
  const query = sql<{rowCount: number}>`select ${sql.join(counts, sql` + `)} as rowCount`;
  return (await query.execute(database)).rows[0].rowCount;
}

/** Continues from the key of `previousRow`, because an offset would make the export quadratic. */
async function readPage<Name extends BackupTableName>(
  database: Database,
  tableName: Name,
  previousRow?: Tables[Name],
): Promise<Array<Tables[Name]>> {
  const {primaryKey} = TABLE_SOURCES[tableName];
  const keyColumns = sql.join(primaryKey.map(column => sql.ref(column)));
  const condition = previousRow
    ? sql`where (${keyColumns}) > (${sql.join(primaryKey.map(column => previousRow[column]))})`
    : sql``;
  const query = sql<Tables[Name]>`select * from ${sql.table(tableName)} ${condition}
    order by ${keyColumns} limit ${sql.lit(ROWS_PER_PAGE)}`;
  return (await query.execute(database)).rows;
}

/** Reads every row, tombstones included. The transaction keeps the tables consistent. */
export async function createBackupTableReader(
  transaction: Database,
  reportProgress: ProgressReporter,
): Promise<BackupTableReader> {
  const rowCount = await countBackupRows(transaction);
  let readCount = 0;
  return async (tableName, consumePage) => {
    const {toBackupRow} = TABLE_SOURCES[tableName];
    let rows = await readPage(transaction, tableName);
    while (rows.length > 0) {
      await consumePage(rows.map(toBackupRow));
      readCount += rows.length;
      await reportProgress(readCount / rowCount);
      rows = await readPage(transaction, tableName, rows[rows.length - 1]);
    }
  };
}

/** Most of these columns have no index and the scan ends at a match, so small tables come first. */
const CHANGE_COLUMNS = {
  workDays: 'updatedAt',
  ovitraps: 'updatedAt',
  ovitrapReadings: 'updatedAt',
  samples: 'resultUpdatedAt',
  properties: 'updatedAt',
  visits: 'updatedAt',
};

/** Whether any record or lab result was last changed after `start` and before `end`. */
export async function hasChangeBetween(
  database: Database,
  {start, end}: {start: Timestamp; end: Timestamp},
): Promise<boolean> {
  if (start >= end) {
    return false;
  }
  const selections = Object.entries(CHANGE_COLUMNS).map(
    ([tableName, column]) => sql`select 1 from ${sql.table(tableName)}
      where ${sql.ref(column)} > ${start} and ${sql.ref(column)} < ${end}`,
  );
  const {rows} = await sql`${sql.join(selections, sql` union all `)} limit 1`.execute(database);
  return rows.length > 0;
}
