import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {buildProperty, buildSample, buildVisit, buildWorkDay, TEST_NOW} from '../../test/factories';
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

const samples = [buildSample()];
const {property, visit, records} = buildVisitWithParents({samples});

async function openDatabaseWithDerivedRecords(source = buildDerivedVisitSource({samples})) {
  const database = await openTestDatabase();
  await importSources(database, source);
  return database;
}

describe("a CSV without ids, then the same agent's backup", () => {
  it("leaves only the backup's records", async () => {
    const database = await openDatabaseWithDerivedRecords();

    await importSources(database, buildSource(records));

    expect(await readAllRecords(database)).toMatchObject(records);
  });

  it('counts the replaced visit as updated', async () => {
    const database = await openDatabaseWithDerivedRecords();

    const plan = await importSources(database, buildSource(records));

    expect(plan.counts.visits).toMatchObject({newCount: 0, updatedCount: 1});
  });

  it("moves a derived visit of another day to the agent's property", async () => {
    const database = await openDatabaseWithDerivedRecords(
      buildDerivedVisitSource({}, {date: '2027-01-05'}),
    );

    await importSources(database, buildSource(records));

    expect(await readAllRecords(database)).toMatchObject({
      properties: [property],
      visits: [{propertyId: property.id}, {propertyId: property.id}],
    });
  });

  it("keeps a later correction of the derived visit, under the agent's ids", async () => {
    const database = await openDatabaseWithDerivedRecords();
    const [row] = (await readAllRecords(database)).visits;
    await upsertRecordSet(database, {
      visits: [{...row, visitType: 'RECOVERY', updatedAt: TEST_NOW}],
    });

    await importSources(database, buildSource(records));

    const {visits} = await readAllRecords(database);
    expect(visits).toEqual([{...visit, visitType: 'RECOVERY', updatedAt: TEST_NOW}]);
  });

  it('does not get the derived records back from an earlier backup of this device', async () => {
    const database = await openDatabaseWithDerivedRecords();
    const earlierBackup = buildSource(await readAllRecords(database));
    await importSources(database, buildSource(records));

    await importSources(database, earlierBackup);

    expect(await readAllRecords(database)).toMatchObject(records);
  });
});

describe('a listed property and a registered one with the same address', () => {
  it('stay apart when one device holds both', async () => {
    const list = buildPropertyListSource([{number: 's/n'}]);
    const database = await openDatabaseWithDerivedRecords(list);
    const properties = [...list.derivedRecords.properties, buildProperty({number: 's/n'})];

    await importSources(database, buildSource({properties}));

    expect(await countLiveRecords(database)).toMatchObject({properties: 2});
  });

  it('pair in the order of the list when the address is s/n', async () => {
    const rows = [1, 2, 3, 4].map(residentCount => ({number: 's/n', residentCount}));
    const database = await openDatabaseWithDerivedRecords(buildPropertyListSource(rows));
    const properties = [1, 2, 3, 4].map(createdAt =>
      buildProperty({number: 's/n', residentCount: null, createdAt}),
    );

    const plan = await importSources(database, buildSource({properties}));

    expect(plan.recordsToWrite.properties.map(({residentCount}) => residentCount)).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it('are listed as a repeated address once each has been visited', async () => {
    const list = buildPropertyListSource([{}]);
    const database = await openDatabaseWithDerivedRecords(list);
    const workDay = buildWorkDay({agentName: 'Carla Reis'});
    const propertyId = list.derivedRecords.properties[0].id;
    const visits = [buildVisit({propertyId, workDayId: workDay.id})];
    await upsertRecordSet(database, {workDays: [workDay], visits});

    const plan = await importSources(database, buildSource(records));

    expect(plan.notices).toMatchObject([{kind: 'DUPLICATE_ADDRESS', recordId: property.id}]);
  });
});

it('does not replace a listed property whose visit is outside the local snapshot', async () => {
  const list = buildPropertyListSource([{number: 's/n'}, {number: 's/n'}]);
  const [localRecords, agentRecords] = list.derivedRecords.properties.map((listed, index) => {
    const workDay = buildWorkDay({agentName: `Agent ${index}`});
    const visits = [buildVisit({propertyId: listed.id, workDayId: workDay.id})];
    return {properties: [listed], workDays: [workDay], visits};
  });
  const database = await openTestDatabase(localRecords);

  await importSources(database, buildSource(agentRecords));

  expect(await countLiveRecords(database)).toMatchObject({properties: 2, visits: 2});
});
