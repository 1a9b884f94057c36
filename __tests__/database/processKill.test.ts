import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createRandom} from '../../dev/datasets/random';
import {createDirectoryStorage} from '../../dev/node/directoryStorage';
import {sql} from '../../src/database/kysely';
import {findWorkDayVisits} from '../../src/database/records/visitRecords';
import type {Database} from '../../src/database/tables';
import {buildProperty, buildWorkDay} from '../../test/factories';
import {createTemporaryDirectory, openTestDatabase} from '../../test/testDatabase';

/** `KILL_SEED_COUNT=10 npx jest processKill` tries ten points. */
const SEEDS = Array.from(
  {length: Number(process.env.KILL_SEED_COUNT ?? 1)},
  (_item, index) => index + 1,
);
const WRITER_PATH = require.resolve('../../test/crash/writerProcess');

const property = buildProperty();
const workDay = buildWorkDay();

/** Kills the writer a seeded delay after a seeded number of its events, then reopens its database. */
async function killWriter(task: 'save' | 'import', seed: number) {
  const random = createRandom(seed);
  const [eventCount, delayMs] = [random.drawInteger(1, 10), random.drawInteger(0, 10)];
  const directory = createTemporaryDirectory();
  const storage = createDirectoryStorage(directory);
  await (await openTestDatabase({properties: [property], workDays: [workDay]}, storage)).destroy();

  const writerArguments = [
    '--require',
    'tsx/cjs',
    WRITER_PATH,
    task,
    directory,
    property.id,
    workDay.id,
  ];
  const writer = spawn(process.execPath, writerArguments, {stdio: ['ignore', 'pipe', 'inherit']});
  const events: string[] = [];
  createInterface(writer.stdout).on('line', event => {
    if (events.push(event) === eventCount) {
      setTimeout(() => writer.kill('SIGKILL'), delayMs);
    }
  });
  const [, signal] = await once(writer, 'close');
  return {events, signal, database: await openTestDatabase({settings: null}, storage)};
}

async function checkIntegrity(database: Database) {
  return (await sql`pragma integrity_check`.execute(database)).rows;
}

describe.each(SEEDS)('SIGKILL with seed %i', seed => {
  it('keeps every confirmed visit whole', async () => {
    const {events: confirmedIds, signal, database} = await killWriter('save', seed);

    const visits = await findWorkDayVisits(database, [workDay.id]);

    expect(signal).toBe('SIGKILL');
    expect(await checkIntegrity(database)).toEqual([{integrity_check: 'ok'}]);
    expect(visits.map(visit => visit.id)).toEqual(expect.arrayContaining(confirmedIds));
    expect(visits.filter(visit => visit.depositCounts.length !== 1)).toEqual([]);
  });

  it('keeps no part of an interrupted import', async () => {
    const {signal, database} = await killWriter('import', seed);

    const properties = await database.selectFrom('properties').select('id').execute();

    expect(signal).toBe('SIGKILL');
    expect(await checkIntegrity(database)).toEqual([{integrity_check: 'ok'}]);
    expect(properties).toEqual([{id: property.id}]);
  });
});
