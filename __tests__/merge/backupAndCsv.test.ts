import Papa from 'papaparse';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {deleteVisit} from '../../src/database/repositories/visitRepository';
import {exportCsv} from '../../src/features/export/utils/exportVisits';
import {readBackup} from '../../src/formats/backup/readBackup';
import {VISIT_COLUMNS} from '../../src/formats/spreadsheets/columns/visitColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {ignoreProgress} from '../../src/shared/utils/progress';
import {buildSettings, TEST_NOW, TEST_TODAY} from '../../test/factories';
import {
  countLiveRecords,
  createBackupText,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

/** A CSV holds only visited properties and work days with visits, so the phone has no others. */
function buildAgentRecords() {
  const {properties, workDays, ...town} = generateDataset('demo', 1, TEST_NOW);
  const visits = town.visits.slice(0, 120);
  const parentIds = new Set(visits.flatMap(visit => [visit.propertyId, visit.workDayId]));
  const isVisited = ({id}) => parentIds.has(id);
  return {properties: properties.filter(isVisited), workDays: workDays.filter(isVisited), visits};
}

const agentRecords = buildAgentRecords();

async function sendBackup(database) {
  return readBackup(await createBackupText(database));
}

async function createCsvText(database) {
  const fileSystem = createFakeFileSystem();
  const settings = buildSettings();
  const context = {
    database,
    fileSystem,
    settings,
    today: TEST_TODAY,
    reportProgress: ignoreProgress,
  };
  const [path] = await exportCsv(context, {});
  return fileSystem.readText(path);
}

async function sendCsv(database) {
  return readCsv(await createCsvText(database), ignoreProgress);
}

async function sendCsvWithoutIds(database) {
  const {data: rows} = Papa.parse(await createCsvText(database), {delimiter: ';'});
  const visibleRows = rows.map(cells => cells.slice(0, VISIT_COLUMNS.length));
  return readCsv(Papa.unparse(visibleRows, {delimiter: ';'}), ignoreProgress);
}

it.each([
  ['a backup twice, then the CSV', [sendBackup, sendBackup, sendCsv]],
  ['the CSV, then the backup', [sendCsv, sendBackup]],
  ['the backup, then the CSV without ids', [sendBackup, sendCsvWithoutIds]],
  ['the CSV without ids, then the backup', [sendCsvWithoutIds, sendBackup]],
  ['the CSV without ids, then the CSV', [sendCsvWithoutIds, sendCsv]],
])("gives the agent's counts at each step of %s", async (_title, senders) => {
  const agentDatabase = await openTestDatabase(agentRecords);
  const database = await openTestDatabase();

  for (const sendFile of senders) {
    await importSources(database, await sendFile(agentDatabase));

    expect(await countLiveRecords(database)).toEqual(await countLiveRecords(agentDatabase));
  }
});

describe.each([
  ['backup', sendBackup],
  ['CSV', sendCsv],
])('a visit that the agent deleted, sent by %s', (_title, sendFile) => {
  const visitId = agentRecords.visits[0].id;

  async function importDeletion() {
    const agentDatabase = await openTestDatabase(agentRecords);
    const earlierBackup = await sendBackup(agentDatabase);
    const database = await openTestDatabase(agentRecords);
    await deleteVisit(agentDatabase, visitId, TEST_NOW);
    await importSources(database, await sendFile(agentDatabase));
    return {database, earlierBackup};
  }

  async function readDeletedIds(database) {
    const {visits} = await readAllRecords(database);
    return visits.filter(visit => visit.deletedAt).map(visit => visit.id);
  }

  it("disappears from the supervisor's phone", async () => {
    const {database} = await importDeletion();

    expect(await readDeletedIds(database)).toEqual([visitId]);
  });

  it("does not come back with yesterday's backup", async () => {
    const {database, earlierBackup} = await importDeletion();

    await importSources(database, earlierBackup);

    expect(await readDeletedIds(database)).toEqual([visitId]);
  });
});
