import {planMerge} from '../../src/database/merge/planMerge';
import {
  buildDepositCount,
  buildProperty,
  buildSample,
  buildTreatment,
  buildVisit,
  buildWorkDay,
  TEST_NOW,
} from '../../test/factories';
import {
  buildSource,
  buildVisitWithParents,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

describe('two versions of one record', () => {
  const localProperty = buildProperty({number: '10', updatedAt: TEST_NOW});

  it.each([
    ['later', 1, '20'],
    ['equal', 0, '10'],
    ['earlier', -1, '10'],
  ])('with an incoming updatedAt that is %s', async (_title, offsetMs, expectedNumber) => {
    const database = await openTestDatabase({properties: [localProperty]});
    const incoming = {...localProperty, number: '20', updatedAt: TEST_NOW + offsetMs};

    await importSources(database, buildSource({properties: [incoming]}));

    expect((await readAllRecords(database)).properties).toMatchObject([{number: expectedNumber}]);
  });

  it('lists a local version that stays', async () => {
    const database = await openTestDatabase({properties: [localProperty]});
    const incoming = {...localProperty, number: '20'};

    const plan = await planMerge(database, [buildSource({properties: [incoming]})]);

    expect(plan.notices).toEqual([
      {kind: 'KEPT_LOCAL', tableName: 'properties', recordId: localProperty.id},
    ]);
  });

  it('replaces a visit together with its counts, samples and treatment', async () => {
    const {visit, records} = buildVisitWithParents({
      depositCounts: [buildDepositCount({category: 'A1'}), buildDepositCount({category: 'B'})],
      samples: [buildSample()],
      treatment: buildTreatment({larvicideGrams: 2}),
    });
    const database = await openTestDatabase(records);
    const editedVisit = {
      ...visit,
      depositCounts: [buildDepositCount({category: 'C'})],
      samples: [],
      treatment: null,
      updatedAt: TEST_NOW,
    };

    await importSources(database, buildSource({...records, visits: [editedVisit]}));

    expect((await readAllRecords(database)).visits).toEqual([editedVisit]);
  });
});

describe('the plan', () => {
  it('counts new, updated, unchanged and deleted records', async () => {
    const [updated, unchanged, deleted, added] = ['1', '2', '3', '4'].map(number =>
      buildProperty({number}),
    );
    const database = await openTestDatabase({properties: [updated, unchanged, deleted]});
    const properties = [
      {...updated, residentCount: 3, updatedAt: TEST_NOW},
      unchanged,
      {...deleted, deletedAt: TEST_NOW, updatedAt: TEST_NOW},
      added,
    ];

    const plan = await planMerge(database, [buildSource({properties})]);

    expect(plan.counts.properties).toEqual({
      newCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      deletedCount: 1,
    });
  });

  it('counts a record that two files hold once', async () => {
    const database = await openTestDatabase();
    const source = buildSource({properties: [buildProperty()]});

    const plan = await planMerge(database, [source, source]);

    expect(plan.counts.properties).toMatchObject({newCount: 1, unchangedCount: 0});
  });

  it('lists an address that exists under another id', async () => {
    const database = await openTestDatabase({properties: [buildProperty()]});
    const incoming = buildProperty({street: 'RUA DAS ACACIAS'});

    const plan = await planMerge(database, [buildSource({properties: [incoming]})]);

    expect(plan.notices).toEqual([
      {kind: 'DUPLICATE_ADDRESS', tableName: 'properties', recordId: incoming.id},
    ]);
  });

  it('lists an address that the file holds under the local id and a new one', async () => {
    const properties = [buildProperty(), buildProperty()];
    const database = await openTestDatabase({properties: [properties[0]]});

    const plan = await planMerge(database, [buildSource({properties})]);

    expect(plan.notices).toMatchObject([{kind: 'DUPLICATE_ADDRESS', recordId: properties[1].id}]);
  });

  it('does not list a repeated s/n address', async () => {
    const database = await openTestDatabase({properties: [buildProperty({number: 's/n'})]});
    const source = buildSource({properties: [buildProperty({number: 's/n'})]});

    const plan = await planMerge(database, [source]);

    expect(plan.notices).toEqual([]);
  });

  it('reads no record that the file cannot affect', async () => {
    const {property, records} = buildVisitWithParents();
    const otherWorkDay = buildWorkDay({date: '2027-01-05'});
    const database = await openTestDatabase({
      properties: [property, buildProperty({number: '900'})],
      workDays: [otherWorkDay],
      visits: [buildVisit({propertyId: property.id, workDayId: otherWorkDay.id})],
    });

    const {mergedRecords} = await planMerge(database, [buildSource(records)]);

    const {properties, workDays, visits} = mergedRecords;
    expect([properties.size, workDays.size, visits.size]).toEqual([1, 1, 1]);
  });
});
