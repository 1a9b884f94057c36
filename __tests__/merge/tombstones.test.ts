import {buildOvitrap, buildOvitrapReading, buildProperty, TEST_NOW} from '../../test/factories';
import {
  buildSource,
  buildVisitWithParents,
  buildDerivedVisitSource,
  countLiveRecords,
  importSources,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

function toTombstone(record) {
  return {...record, deletedAt: TEST_NOW, updatedAt: TEST_NOW};
}

const {property, workDay, visit, records} = buildVisitWithParents();
const recordsWithDeletedVisit = {...records, visits: [toTombstone(visit)]};

describe('a deleted visit', () => {
  it('stays deleted when its tombstone arrives before the visit', async () => {
    const database = await openTestDatabase();
    await importSources(database, buildSource(recordsWithDeletedVisit));

    await importSources(database, buildSource(records));

    expect(await countLiveRecords(database)).toMatchObject({visits: 0});
  });

  it('returns with an edit that is later than the deletion', async () => {
    const database = await openTestDatabase(recordsWithDeletedVisit);
    const visits = [{...visit, updatedAt: TEST_NOW + 1}];

    await importSources(database, buildSource({...records, visits}));

    expect(await countLiveRecords(database)).toMatchObject({visits: 1});
  });

  it('does not return with a derived visit', async () => {
    const database = await openTestDatabase(recordsWithDeletedVisit);

    await importSources(database, buildDerivedVisitSource());

    expect(await countLiveRecords(database)).toMatchObject({visits: 0});
  });

  it('also deletes the derived visit with its natural key', async () => {
    const database = await openTestDatabase();
    await importSources(database, buildDerivedVisitSource());

    await importSources(database, buildSource(recordsWithDeletedVisit));

    expect(await countLiveRecords(database)).toMatchObject({visits: 0});
  });
});

describe('a deleted parent', () => {
  it.each([
    ['properties', property],
    ['workDays', workDay],
  ])('in %s stays while a visit on this device uses it', async (tableName, parent) => {
    const database = await openTestDatabase(records);

    const plan = await importSources(database, buildSource({[tableName]: [toTombstone(parent)]}));

    expect(await countLiveRecords(database)).toMatchObject({[tableName]: 1});
    expect(plan.notices).toEqual([{kind: 'KEPT_FOR_DEPENDENTS', tableName, recordId: parent.id}]);
  });

  it('is deleted when the same file deletes its visits', async () => {
    const database = await openTestDatabase(records);
    const properties = [toTombstone(property)];

    await importSources(database, buildSource({...recordsWithDeletedVisit, properties}));

    expect(await countLiveRecords(database)).toMatchObject({properties: 0});
  });

  it('returns when a file brings a visit to it', async () => {
    const database = await openTestDatabase({properties: [toTombstone(property)]});

    await importSources(database, buildSource(records));

    expect(await countLiveRecords(database)).toMatchObject({properties: 1, visits: 1});
  });

  it('stays for an ovitrap that itself stays for a reading', async () => {
    const ovitrapProperty = buildProperty();
    const ovitrap = buildOvitrap({propertyId: ovitrapProperty.id});
    const database = await openTestDatabase({
      properties: [ovitrapProperty],
      ovitraps: [ovitrap],
      ovitrapReadings: [buildOvitrapReading({ovitrapId: ovitrap.id})],
    });
    const tombstones = {
      properties: [toTombstone(ovitrapProperty)],
      ovitraps: [toTombstone(ovitrap)],
    };

    await importSources(database, buildSource(tombstones));

    expect(await countLiveRecords(database)).toMatchObject({properties: 1, ovitraps: 1});
  });
});
