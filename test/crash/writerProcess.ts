// Saves visits or imports a dataset until its parent kills it. Each line of output is one event.
import fs from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {createDirectoryStorage} from '../../dev/node/directoryStorage';
import {sql} from '../../src/database/kysely';
import {applyMergePlan} from '../../src/database/merge/applyMergePlan';
import {planMerge} from '../../src/database/merge/planMerge';
import {openDatabase} from '../../src/database/openDatabase';
import {loadVisitForm, saveVisit} from '../../src/database/repositories/visitRepository';
import type {Database} from '../../src/database/tables';
import {NO_LOCATION} from '../../src/domain/location';
import {createEmptyRecordSet} from '../../src/domain/records';

const SIGNAL_TIMEOUT_MS = 60_000;

const [task, directory, propertyId, workDayId] = process.argv.slice(2);

/** Writes synchronously, so that no event is still buffered when the process is killed. */
function reportEvent(event: string) {
  fs.writeSync(process.stdout.fd, `${event}\n`);
}

async function saveVisitsForever(database: Database) {
  const target = {propertyId, workDayId};
  while (true) {
    const {visitId, values} = await loadVisitForm(database, target, Date.now());
    values.deposits.B = {inspectedCount: '3', eliminatedCount: '1'};
    await saveVisit(database, {...target, visitId, values, location: NO_LOCATION}, Date.now());
    reportEvent(visitId);
  }
}

async function reportBatch(completedFraction: number) {
  reportEvent('batch');
  // On a busy machine the signal can be late, so the commit waits for it.
  if (completedFraction === 1) {
    await setTimeout(SIGNAL_TIMEOUT_MS);
  }
}

async function importDataset(database: Database) {
  const source = {
    kind: 'VISITS',
    agentName: null,
    municipality: null,
    datedAt: null,
    ignoredColumns: [],
    invalidRows: [],
    exportedRecords: generateDataset('agent', 1, Date.now()),
    derivedRecords: createEmptyRecordSet(),
  };
  // A small cache makes SQLite write uncommitted pages to disk, as a much larger import does.
  await sql`pragma cache_size = 50`.execute(database);
  await applyMergePlan(database, await planMerge(database, [source]), reportBatch);
}

openDatabase(createDirectoryStorage(directory)).then(
  task === 'save' ? saveVisitsForever : importDataset,
);
