import {sql} from '../../src/database/kysely';
import {findPropertiesByIds, upsertProperties} from '../../src/database/records/propertyRecords';
import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {findVisitsByIds} from '../../src/database/records/visitRecords';
import {runInTransaction} from '../../src/database/transactions';
import {getUserMessage} from '../../src/shared/utils/errors';
import {
  buildDepositCount,
  buildProperty,
  buildSample,
  buildTreatment,
  buildVisit,
  buildWorkDay,
} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const property = buildProperty();
const workDay = buildWorkDay();
const parents = {properties: [property], workDays: [workDay]};
const visit = buildVisit({
  propertyId: property.id,
  workDayId: workDay.id,
  depositCounts: [buildDepositCount({category: 'A2'}), buildDepositCount({category: 'D1'})],
  samples: [buildSample({tubeStart: 1, isPositive: true}), buildSample({tubeStart: 2})],
  treatment: buildTreatment({larvicideProduct: 'Bti WDG', larvicideGrams: 0.15}),
});

describe('a transaction', () => {
  it('hides its uncommitted rows from a concurrent query', async () => {
    const database = await openTestDatabase();
    let concurrentRead;

    const failingWrite = runInTransaction(database, async transaction => {
      await upsertProperties(transaction, [property]);
      concurrentRead = findPropertiesByIds(database, [property.id]);
      await new Promise(resolve => setImmediate(resolve));
      throw new Error('Simulated failure');
    });

    await expect(failingWrite).rejects.toThrow('Simulated failure');
    expect(await concurrentRead).toEqual([]);
  });

  it('reports a full disk when SQLite runs out of pages', async () => {
    const database = await openTestDatabase();
    await sql`pragma max_page_count = 1`.execute(database);
    const properties = Array.from({length: 200}, () => buildProperty());

    const message = await upsertRecordSet(database, {properties}).catch(getUserMessage);

    expect(message).toEqual({key: 'common.errors.diskFull'});
  });

  it('stores nothing when one of its records has a broken reference', async () => {
    const database = await openTestDatabase();

    await expect(
      upsertRecordSet(database, {properties: [property], visits: [visit]}),
    ).rejects.toMatchObject({message: expect.stringContaining('FOREIGN KEY')});

    expect(await findPropertiesByIds(database, [property.id])).toEqual([]);
  });
});

describe('a stored visit', () => {
  it('reads back equal, with its deposit counts, samples and treatment', async () => {
    const database = await openTestDatabase({...parents, visits: [visit]});

    expect(await findVisitsByIds(database, [visit.id])).toEqual([visit]);
  });

  it('loses the details that a later write omits', async () => {
    const database = await openTestDatabase({...parents, visits: [visit]});
    const emptiedVisit = {...visit, depositCounts: [], samples: [], treatment: null};

    await upsertRecordSet(database, {visits: [emptiedVisit]});

    expect(await findVisitsByIds(database, [visit.id])).toEqual([emptiedVisit]);
  });
});
