import {generateDataset} from '../../dev/datasets/storeDataset';
import {applyMergePlan} from '../../src/database/merge/applyMergePlan';
import {planMerge} from '../../src/database/merge/planMerge';
import {CancellationError} from '../../src/shared/utils/errors';
import {TEST_NOW} from '../../test/factories';
import {
  buildSource,
  buildVisitWithParents,
  buildDerivedVisitSource,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

it.each([
  ['cancellation', new CancellationError()],
  ['failure', new Error('database or disk is full')],
])('leaves the database as it was after a %s midway', async (_title, error) => {
  const database = await openTestDatabase();
  await importSources(database, buildDerivedVisitSource());
  const recordsBefore = await readAllRecords(database);
  const sources = [buildVisitWithParents().records, generateDataset('demo', 1, TEST_NOW)];
  const plan = await planMerge(
    database,
    sources.map(records => buildSource(records)),
  );
  const failMidway = fraction => (fraction > 0.5 ? Promise.reject(error) : Promise.resolve());

  await expect(applyMergePlan(database, plan, failMidway)).rejects.toBe(error);

  expect(await readAllRecords(database)).toEqual(recordsBefore);
});
