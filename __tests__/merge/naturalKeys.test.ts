import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {createPropertyIdDeriver} from '../../src/domain/merge/naturalKeys';
import {buildDepositCount, buildProperty, TEST_NOW} from '../../test/factories';
import {
  buildPropertyListSource,
  buildSource,
  buildVisitWithParents,
  buildDerivedVisitSource,
  countLiveRecords,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

const UNNUMBERED = {number: 's/n'};

async function importAndEditProperty(changes) {
  const database = await openTestDatabase();
  await importSources(database, buildPropertyListSource([{}]));
  const [property] = (await readAllRecords(database)).properties;
  await upsertRecordSet(database, {properties: [{...property, ...changes, updatedAt: TEST_NOW}]});
  return database;
}

describe('derived property ids', () => {
  it('ignore case, accents and leading zeros', () => {
    const derivePropertyId = createPropertyIdDeriver();

    const id = derivePropertyId(buildProperty({street: 'RUA DAS ACACIAS', block: '012'}));

    expect(id).toBe(derivePropertyId(buildProperty()));
  });

  it('number s/n addresses again in each work day', () => {
    const derivePropertyId = createPropertyIdDeriver();

    const ids = ['monday', 'monday', 'tuesday'].map(workDayId =>
      derivePropertyId(buildProperty(UNNUMBERED), workDayId),
    );

    expect(ids.map(id => ids.indexOf(id))).toEqual([0, 1, 0]);
  });
});

describe('a property list', () => {
  const property = buildProperty({side: '1', residentCount: null});
  const list = buildPropertyListSource([{side: '3', residentCount: 4}]);

  it('gives a matched property only the values that it lacks', async () => {
    const database = await openTestDatabase({properties: [property]});

    await importSources(database, list);

    const {properties} = await readAllRecords(database);
    expect(properties).toMatchObject([{id: property.id, side: '1', residentCount: 4}]);
  });

  it('lists the differences', async () => {
    const database = await openTestDatabase({properties: [property]});

    const plan = await importSources(database, list);

    expect(plan.notices[0].differences).toEqual([
      {fieldName: 'side', recordValue: '1', fileValue: '3', isApplied: false},
      {fieldName: 'residentCount', recordValue: null, fileValue: 4, isApplied: true},
    ]);
  });

  it('is overwritten by an edit that the agent made before the import', async () => {
    const database = await openTestDatabase({properties: [property]});
    await importSources(database, list);
    const editedProperty = {...property, type: 'C', updatedAt: property.updatedAt + 1000};

    await importSources(database, buildSource({properties: [editedProperty]}));

    expect((await readAllRecords(database)).properties).toMatchObject([{type: 'C'}]);
  });

  it('pairs s/n rows with s/n properties in order', async () => {
    const properties = [1, 2].map(createdAt => buildProperty({...UNNUMBERED, createdAt}));
    const database = await openTestDatabase({properties});
    const rows = [5, 6, 7].map(residentCount => ({...UNNUMBERED, residentCount}));

    await importSources(database, buildPropertyListSource(rows));

    const stored = (await readAllRecords(database)).properties;
    const countsByCreation = Object.fromEntries(
      stored.map(row => [row.createdAt, row.residentCount]),
    );
    expect(countsByCreation).toEqual({1: 5, 2: 6, 0: 7});
  });

  it('does not add again a property whose address was corrected', async () => {
    const database = await importAndEditProperty({number: '150'});

    await importSources(database, buildPropertyListSource([{}]));

    expect((await readAllRecords(database)).properties).toMatchObject([{number: '150'}]);
  });

  it('does not bring back one of its properties that was deleted', async () => {
    const database = await importAndEditProperty({deletedAt: TEST_NOW});

    await importSources(database, buildPropertyListSource([{}]));

    expect(await countLiveRecords(database)).toMatchObject({properties: 0});
  });

  it('adds an address that was once registered by hand and deleted', async () => {
    const database = await openTestDatabase({properties: [buildProperty({deletedAt: TEST_NOW})]});

    await importSources(database, buildPropertyListSource([{}]));

    expect(await countLiveRecords(database)).toMatchObject({properties: 1});
  });
});

describe('a derived visit', () => {
  const depositCounts = [buildDepositCount()];

  it('is a second visit when its entry time differs', async () => {
    const database = await openTestDatabase(buildVisitWithParents().records);

    await importSources(database, buildDerivedVisitSource({entryTime: '15:30'}));

    expect(await countLiveRecords(database)).toMatchObject({properties: 1, workDays: 1, visits: 2});
  });

  it.each(['before', 'after'])(
    "matches a visit made outside its work day's neighbourhood when it arrives %s the backup",
    async order => {
      const {workDay, records} = buildVisitWithParents();
      const backup = buildSource({...records, workDays: [{...workDay, neighbourhood: 'Centro'}]});
      const [firstSource, secondSource] = {
        before: [buildDerivedVisitSource(), backup],
        after: [backup, buildDerivedVisitSource()],
      }[order];
      const database = await openTestDatabase();
      await importSources(database, firstSource);

      await importSources(database, secondSource);

      expect(await countLiveRecords(database)).toMatchObject({workDays: 1, visits: 1});
    },
  );

  it('adds no deposits to a visit that was saved with none', async () => {
    const {visit, records} = buildVisitWithParents();
    const database = await openTestDatabase(records);

    await importSources(database, buildDerivedVisitSource({depositCounts}));

    expect((await readAllRecords(database)).visits).toEqual([visit]);
  });

  it('adds deposits to a derived visit from a file that had none', async () => {
    const database = await openTestDatabase();
    await importSources(database, buildDerivedVisitSource());

    await importSources(database, buildDerivedVisitSource({depositCounts}));

    expect((await readAllRecords(database)).visits).toMatchObject([{depositCounts}]);
  });

  it('takes a missing municipality from the settings', async () => {
    const database = await openTestDatabase({settings: {municipality: 'Campo Alto'}});

    await importSources(database, buildDerivedVisitSource({}, {municipality: ''}));

    expect((await readAllRecords(database)).workDays).toMatchObject([{municipality: 'Campo Alto'}]);
  });
});
