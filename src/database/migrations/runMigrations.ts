import {sql} from '../kysely';
import type {Database} from '../tables';
import {runInTransaction} from '../transactions';
import {BULLETIN_STATEMENTS} from './initial-schema/bulletinTables';
import {DEVICE_STATEMENTS} from './initial-schema/deviceTables';
import {OVITRAP_STATEMENTS} from './initial-schema/ovitrapTables';
import {PROPERTY_STATEMENTS} from './initial-schema/propertyTables';
import {VISIT_STATEMENTS} from './initial-schema/visitTables';
import {WORK_DAY_STATEMENTS} from './initial-schema/workDayTables';

/** The statements at index N take the schema from version N to N + 1. Never edit a released one. */
const MIGRATIONS: ReadonlyArray<readonly string[]> = [
  [
    ...PROPERTY_STATEMENTS,
    ...WORK_DAY_STATEMENTS,
    ...VISIT_STATEMENTS,
    ...OVITRAP_STATEMENTS,
    ...DEVICE_STATEMENTS,
    ...BULLETIN_STATEMENTS,
  ],
];

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

export async function readSchemaVersion(database: Database): Promise<number> {
  const {rows} = await sql<{user_version: number}>`pragma user_version`.execute(database);
  return rows[0].user_version;
}

/** Applies the migrations after `schemaVersion`, all or none. */
export async function runMigrations(database: Database, schemaVersion: number): Promise<void> {
  if (schemaVersion === LATEST_SCHEMA_VERSION) {
    return;
  }
  await runInTransaction(database, async transaction => {
    for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(LATEST_SCHEMA_VERSION)}`.execute(transaction);
  });
}
