import Papa from 'papaparse';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {deleteVisit} from '../../src/database/repositories/visitRepository';
import {readBackup} from '../../src/formats/backup/readBackup';
import {VISIT_COLUMNS} from '../../src/formats/spreadsheets/columns/visitColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {TEST_NOW} from '../../test/factories';
import {
  countLiveRecords,
  createBackupText,
  createCsvText,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

/** A CSV holds only visited properties and work days with visits, so the device has no others. */
function buildAgentRecords() {
  const {properties, workDays, ...dataset} = generateDataset('demo', 1, TEST_NOW);
  const visits = dataset.visits.slice(0, 120);
  const parentIds = new Set(visits.flatMap(visit => [visit.propertyId, visit.workDayId]));
  const isVisited = ({id}) => parentIds.has(id);
  return {properties: properties.filter(isVisited), workDays: workDays.filter(isVisited), visits};
}

const agentRecords = buildAgentRecords();

async function createBackupSource(database) {
  return readBackup(await createBackupText(database));
}

async function createCsvSource(database) {
  return readCsv(await createCsvText(database));
}

async function createCsvSourceWithoutIds(database) {
  const {data: rows} = Papa.parse(await createCsvText(database), {delimiter: ';'});
  const visibleRows = rows.map(cells => cells.slice(0, VISIT_COLUMNS.length));
  return readCsv(Papa.unparse(visibleRows, {delimiter: ';'}));
}

it.each([
  ['a backup twice, then the CSV', [createBackupSource, createBackupSource, createCsvSource]],
  ['the CSV, then the backup', [createCsvSource, createBackupSource]],
  ['the backup, then the CSV without ids', [createBackupSource, createCsvSourceWithoutIds]],
  ['the CSV without ids, then the backup', [createCsvSourceWithoutIds, createBackupSource]],
  ['the CSV without ids, then the CSV', [createCsvSourceWithoutIds, createCsvSource]],
])("gives the agent's counts at each step of %s", async (_title, sourceFactories) => {
  const agentDatabase = await openTestDatabase(agentRecords);
  const database = await openTestDatabase();

  for (const createSource of sourceFactories) {
    await importSources(database, await createSource(agentDatabase));

    expect(await countLiveRecords(database)).toEqual(await countLiveRecords(agentDatabase));
  }
});

describe.each([
  ['backup', createBackupSource],
  ['CSV', createCsvSource],
])('a visit that the agent deleted, exported as %s', (_title, createSource) => {
  const visitId = agentRecords.visits[0].id;

  async function importDeletion() {
    const agentDatabase = await openTestDatabase(agentRecords);
    const earlierBackup = await createBackupSource(agentDatabase);
    const database = await openTestDatabase(agentRecords);
    await deleteVisit(agentDatabase, visitId, TEST_NOW);
    await importSources(database, await createSource(agentDatabase));
    return {database, earlierBackup};
  }

  async function readDeletedIds(database) {
    const {visits} = await readAllRecords(database);
    return visits.filter(visit => visit.deletedAt).map(visit => visit.id);
  }

  it("disappears from the supervisor's device", async () => {
    const {database} = await importDeletion();

    expect(await readDeletedIds(database)).toEqual([visitId]);
  });

  it("does not come back with yesterday's backup", async () => {
    const {database, earlierBackup} = await importDeletion();

    await importSources(database, earlierBackup);

    expect(await readDeletedIds(database)).toEqual([visitId]);
  });
});
