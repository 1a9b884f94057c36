import fc from 'fast-check';
import {createEmptyRecordSet} from '../../src/domain/records';
import {backupArbitrary, spreadsheetArbitrary} from '../../test/mergeArbitraries';
import {importSources, readAllRecords} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

const PARAMETERS = {seed: 20270309, numRuns: 150};

const fileArbitrary = fc.oneof(backupArbitrary, spreadsheetArbitrary);
const historyArbitrary = fc.array(fileArbitrary, {maxLength: 4});
const twoOrdersArbitrary = fc
  .array(backupArbitrary, {minLength: 2, maxLength: 4})
  .chain(backups =>
    fc.tuple(fc.constant(backups), fc.shuffledSubarray(backups, {minLength: backups.length})),
  );

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** Imports `sources` one by one, resolves the result of `inspect`, and rolls everything back. */
async function simulateImports(sources, inspect = readAllRecords) {
  const transaction = await database.startTransaction().execute();
  try {
    for (const source of sources) {
      await importSources(transaction, source);
    }
    return await inspect(transaction);
  } finally {
    await transaction.rollback().execute();
  }
}

/** Code suffixes, and whether a deleted parent was kept for a dependent, depend on the order. */
function omitOrderedValues(records) {
  const omitDeletion = ({deletedAt, ...parent}) => parent;
  const omitSuffix = ovitrap => ({...ovitrap, code: ovitrap.code.replace(/ \(.*/, '')});
  return {
    ...records,
    properties: records.properties.map(omitDeletion),
    workDays: records.workDays.map(omitDeletion),
    ovitraps: records.ovitraps.map(omitDeletion).map(omitSuffix),
  };
}

it('writes nothing when any file is imported a second time', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, fileArbitrary, async (history, file) => {
      const plan = await simulateImports([...history, file], transaction =>
        importSources(transaction, file),
      );

      expect(plan.recordsToWrite).toEqual(createEmptyRecordSet());
      expect(Object.values(plan.idsToRemove).flat()).toEqual([]);
    }),
    PARAMETERS,
  ));

it('gives the same records for backups in any order', () =>
  fc.assert(
    fc.asyncProperty(twoOrdersArbitrary, async ([backups, shuffledBackups]) => {
      const records = await simulateImports(backups);
      const shuffledRecords = await simulateImports(shuffledBackups);

      expect(omitOrderedValues(shuffledRecords)).toEqual(omitOrderedValues(records));
    }),
    PARAMETERS,
  ));

it('gives the same records for backups imported together or one by one', () =>
  fc.assert(
    fc.asyncProperty(twoOrdersArbitrary, async ([backups, shuffledBackups]) => {
      const records = await simulateImports(backups);
      const batchRecords = await simulateImports([], async transaction => {
        await importSources(transaction, ...shuffledBackups);
        return readAllRecords(transaction);
      });

      expect(omitOrderedValues(batchRecords)).toEqual(omitOrderedValues(records));
    }),
    PARAMETERS,
  ));

it('leaves no live record under a deleted parent', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      const records = Object.values(await simulateImports(history)).flat();

      const deletedIds = records.filter(record => record.deletedAt).map(record => record.id);
      const parentIds = records
        .filter(record => !record.deletedAt)
        .flatMap(record => [record.propertyId, record.workDayId, record.ovitrapId]);
      expect(parentIds.filter(id => deletedIds.includes(id))).toEqual([]);
    }),
    PARAMETERS,
  ));
