import fs from 'node:fs';
import path from 'node:path';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {DATABASE_FILE_NAME} from '../../dev/node/nodeDatabaseDriver';
import {compactDatabase, deleteAllRows} from '../../src/database/deleteAllRows';
import {sql} from '../../src/database/kysely';
import {upsertVisits} from '../../src/database/records/visitRecords';
import {saveBulletin} from '../../src/database/repositories/bulletinRepository';
import type {Database} from '../../src/database/tables';
import {buildVisit, TEST_NOW} from '../../test/factories';
import {
  createTemporaryDirectory,
  createTestStorage,
  openTestDatabase,
} from '../../test/testDatabase';

async function openFilledDatabase() {
  const directory = createTemporaryDirectory();
  const records = generateDataset('demo', 1, TEST_NOW);
  const database = await openTestDatabase(records, createTestStorage(directory));
  const workDayId = records.workDays[0].id;
  await saveBulletin(database, {workDayId, kind: 'FAD01', generatedAt: 1, contentHash: 'hash'});
  await sql`insert into drafts values ('VISIT', 'key', '{}', 1)`.execute(database);
  return {database, filePath: path.join(directory, DATABASE_FILE_NAME)};
}

async function countAllRows(database: Database) {
  let rowCount = 0;
  for (const {name} of await database.introspection.getTables()) {
    rowCount += (await sql`select 1 from ${sql.table(name)}`.execute(database)).rows.length;
  }
  return rowCount;
}

describe('deleteAllRows', () => {
  it('empties every table', async () => {
    const {database} = await openFilledDatabase();

    await deleteAllRows(database);

    expect(await countAllRows(database)).toBe(0);
  });

  it('leaves foreign keys enforced', async () => {
    const database = await openTestDatabase();

    await deleteAllRows(database);

    await expect(upsertVisits(database, [buildVisit()])).rejects.toMatchObject({
      message: expect.stringContaining('FOREIGN KEY'),
    });
  });
});

describe('compactDatabase after the deletion', () => {
  it('leaves no freed page in the file', async () => {
    const {database} = await openFilledDatabase();
    await deleteAllRows(database);

    await compactDatabase(database);

    const {rows} = await sql`pragma freelist_count`.execute(database);
    expect(rows).toEqual([{freelist_count: 0}]);
  });

  it('empties the write-ahead log', async () => {
    const {database, filePath} = await openFilledDatabase();
    await deleteAllRows(database);

    await compactDatabase(database);

    expect(fs.statSync(`${filePath}-wal`).size).toBe(0);
  });
});
