import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {deriveOvitrapId} from '../../src/domain/merge/naturalKeys';
import {buildOvitrap, buildOvitrapReading, TEST_NOW} from '../../test/factories';
import {
  buildDerivedReadingSource,
  buildSource,
  countLiveRecords,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

const localOvitrap = buildOvitrap({code: 'OV-1'});
const incomingOvitrap = buildOvitrap({code: 'ov-1'});
const thirdOvitrap = buildOvitrap({code: 'OV-1'});

/** Ids are time-ordered, so the codes come in the order in which the ovitraps were built. */
async function readCodes(database) {
  return (await readAllRecords(database)).ovitraps.map(ovitrap => ovitrap.code);
}

async function openDatabaseWithSuffixedOvitrap() {
  const database = await openTestDatabase({ovitraps: [localOvitrap]});
  await importSources(database, buildSource({ovitraps: [incomingOvitrap]}));
  return database;
}

describe('two ovitraps with one code', () => {
  it("keeps both, and gives the incoming code the agent's name", async () => {
    const database = await openDatabaseWithSuffixedOvitrap();

    expect(await readCodes(database)).toEqual(['OV-1', 'ov-1 (Bruno Lima)']);
  });

  it('keeps both when two files of one import bring them', async () => {
    const database = await openTestDatabase();

    await importSources(
      database,
      buildSource({ovitraps: [localOvitrap]}),
      buildSource({ovitraps: [thirdOvitrap]}, {agentName: 'Carla Reis'}),
    );

    expect(await readCodes(database)).toEqual(['OV-1', 'OV-1 (Carla Reis)']);
  });

  it('lists the renamed code', async () => {
    const database = await openTestDatabase({ovitraps: [localOvitrap]});

    const plan = await importSources(database, buildSource({ovitraps: [incomingOvitrap]}));

    expect(plan.notices).toMatchObject([{kind: 'RENAMED_CODE', originalCode: 'ov-1'}]);
  });

  it('reports no change when the file is imported again', async () => {
    const database = await openDatabaseWithSuffixedOvitrap();

    const plan = await importSources(database, buildSource({ovitraps: [incomingOvitrap]}));

    expect(plan).toMatchObject({recordsToWrite: {ovitraps: []}, notices: []});
  });

  it("keeps the suffix when an edit of the ovitrap comes in someone else's file", async () => {
    const database = await openDatabaseWithSuffixedOvitrap();
    const ovitraps = [{...incomingOvitrap, isActive: false, updatedAt: TEST_NOW}];

    await importSources(database, buildSource({ovitraps}, {agentName: 'Carla Reis'}));

    expect(await readCodes(database)).toEqual(['OV-1', 'ov-1 (Bruno Lima)']);
  });

  it('numbers a suffix that is in use', async () => {
    const database = await openDatabaseWithSuffixedOvitrap();

    await importSources(database, buildSource({ovitraps: [thirdOvitrap]}));

    expect(await readCodes(database)).toContain('OV-1 (Bruno Lima 2)');
  });

  it('keeps a suffixed code within the text limit', async () => {
    const code = 'C'.repeat(200);
    const database = await openTestDatabase({ovitraps: [{...localOvitrap, code}]});
    const source = buildSource(
      {ovitraps: [{...incomingOvitrap, code}]},
      {agentName: 'A'.repeat(200)},
    );

    await importSources(database, source);

    expect((await readCodes(database))[1]).toHaveLength(183);
  });
});

describe('a code that the same file frees', () => {
  it('lets two ovitraps swap codes', async () => {
    const database = await openTestDatabase({
      ovitraps: [localOvitrap, {...thirdOvitrap, code: 'OV-2'}],
    });
    const ovitraps = [
      {...localOvitrap, code: 'OV-2', updatedAt: TEST_NOW},
      {...thirdOvitrap, code: 'OV-1', updatedAt: TEST_NOW},
    ];

    await importSources(database, buildSource({ovitraps}));

    expect(await readCodes(database)).toEqual(['OV-2', 'OV-1']);
  });

  it('passes from a deleted ovitrap to a new one', async () => {
    const database = await openTestDatabase({ovitraps: [localOvitrap]});
    const ovitraps = [thirdOvitrap, {...localOvitrap, deletedAt: TEST_NOW, updatedAt: TEST_NOW}];

    await importSources(database, buildSource({ovitraps}));

    expect(await readCodes(database)).toEqual(['OV-1', 'OV-1']);
  });
});

describe('derived readings', () => {
  function buildAgentRecords(values = {}) {
    const reading = buildOvitrapReading({ovitrapId: localOvitrap.id, ...values});
    return {ovitraps: [localOvitrap], ovitrapReadings: [reading]};
  }

  it('go to the ovitrap that has their code', async () => {
    const database = await openTestDatabase({ovitraps: [localOvitrap]});

    await importSources(database, buildDerivedReadingSource('ov-1'));

    expect(await readAllRecords(database)).toMatchObject({
      ovitraps: [localOvitrap],
      ovitrapReadings: [{ovitrapId: localOvitrap.id}],
    });
  });

  it.each([
    ['keep an entered count', {eggCount: 5}, 5],
    ['keep a count of zero', {eggCount: 0}, 0],
    ['give a lost ovitrap no count', {eggCount: null, status: 'LOST'}, null],
    ['fill a count that was awaited', {eggCount: null}, 40],
  ])('%s', async (_title, localValues, expectedCount) => {
    const database = await openTestDatabase(buildAgentRecords(localValues));

    await importSources(database, buildDerivedReadingSource('OV-1', {eggCount: 40}));

    const {ovitrapReadings} = await readAllRecords(database);
    expect(ovitrapReadings).toMatchObject([{eggCount: expectedCount}]);
  });

  it("move to the agent's own ovitrap when its backup arrives", async () => {
    const database = await openTestDatabase();
    await importSources(database, buildDerivedReadingSource('OV-1'));
    await importSources(database, buildDerivedReadingSource('OV-1', {collectedOn: '2027-03-02'}));

    await importSources(database, buildSource(buildAgentRecords()));

    expect(await readAllRecords(database)).toMatchObject({
      ovitraps: [localOvitrap],
      ovitrapReadings: [{ovitrapId: localOvitrap.id}, {ovitrapId: localOvitrap.id}],
    });
  });

  it("leave an imported ovitrap that has entered readings apart from another agent's", async () => {
    const database = await openTestDatabase();
    await importSources(database, buildDerivedReadingSource('OV-1', {collectedOn: '2027-03-02'}));
    const ovitrapReadings = [buildOvitrapReading({ovitrapId: deriveOvitrapId('OV-1')})];
    await upsertRecordSet(database, {ovitrapReadings});

    await importSources(database, buildSource(buildAgentRecords()));

    expect(await countLiveRecords(database)).toMatchObject({ovitraps: 2, ovitrapReadings: 3});
  });
});
