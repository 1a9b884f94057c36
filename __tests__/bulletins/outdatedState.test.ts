import {injectDatabaseFaults, type Faults} from '../../dev/fakes/faults';
import type {StorageServices} from '../../src/database/openDatabase';
import {upsertRecordSet} from '../../src/database/records/upsertRecordSet';
import {
  countOutdatedBulletins,
  findBulletinStates,
  listOutdatedBulletins,
  saveBulletin,
} from '../../src/database/repositories/bulletinRepository';
import {saveLabResult} from '../../src/database/repositories/sampleRepository';
import {moveVisit} from '../../src/database/repositories/visitRepository';
import type {Database} from '../../src/database/tables';
import type {BulletinKind, Language} from '../../src/domain/codes';
import type {RecordSet} from '../../src/domain/records';
import {preparePdf} from '../../src/features/bulletins/utils/preparePdf';
import {buildBulletinContent, createPrintContext, toSeedData} from '../../test/bulletinFixtures';
import {
  buildDepositCount,
  buildSample,
  buildTreatment,
  buildVisit,
  TEST_NOW,
} from '../../test/factories';
import {createBackupText, importBackupText} from '../../test/mergeSupport';
import {createTestStorage, openTestDatabase} from '../../test/testDatabase';

const SAMPLE = buildSample({depositCategory: 'B'});
const FINDINGS = {
  latitude: -19.918512,
  longitude: -43.938734,
  depositCounts: [buildDepositCount()],
  samples: [SAMPLE],
  treatment: buildTreatment({larvicideProduct: 'Bti', larvicideGrams: 0.1}),
};
const SEED_DATA = toSeedData(
  buildBulletinContent([FINDINGS], {activity: 'LIRAA', completedBlocks: ['11']}),
  buildBulletinContent([{}], {date: '2027-03-08'}),
);
const [WORK_DAY, OTHER_WORK_DAY] = SEED_DATA.workDays;
const [VISIT, OTHER_VISIT] = SEED_DATA.visits;
const [PROPERTY] = SEED_DATA.properties;
const EDIT = {visits: [{...VISIT, entryTime: '09:15'}]};

async function prepareBulletin(database: Database, kind: BulletinKind, language?: Language) {
  const request = {kind, workDayId: WORK_DAY.id};
  return (await preparePdf(database, request, createPrintContext(language))).bulletin!;
}

async function listOutdatedKinds(database: Database) {
  return (await listOutdatedBulletins(database, null)).map(state => state.kind);
}

/** Also reads the state, so that each test starts with a cached hash. */
async function generateBulletin(database: Database, kind: BulletinKind) {
  await saveBulletin(database, await prepareBulletin(database, kind));
  await listOutdatedKinds(database);
}

async function openWithBulletin(storage?: StorageServices) {
  const database = await openTestDatabase(SEED_DATA, storage);
  await generateBulletin(database, 'FAD01');
  return database;
}

it.each<[string, Partial<RecordSet>]>([
  ['a new visit', {visits: [buildVisit({workDayId: WORK_DAY.id, propertyId: PROPERTY.id})]}],
  ['a deleted visit', {visits: [{...VISIT, deletedAt: TEST_NOW}]}],
  ['another entry time', EDIT],
  ['other deposits', {visits: [{...VISIT, depositCounts: [buildDepositCount({category: 'E'})]}]}],
  ['another treatment', {visits: [{...VISIT, treatment: null}]}],
  ['another sample number', {visits: [{...VISIT, samples: [{...SAMPLE, sampleNumber: '9'}]}]}],
  ['a corrected address', {properties: [{...PROPERTY, number: '150'}]}],
  ['another property type', {properties: [{...PROPERTY, type: 'C'}]}],
  ['another header value', {workDays: [{...WORK_DAY, zone: 'Norte'}]}],
  ['a completed block', {workDays: [{...WORK_DAY, completedBlocks: ['11', '12']}]}],
])('is outdated by %s', async (_description, changedRecords) => {
  const database = await openWithBulletin();

  await upsertRecordSet(database, changedRecords);

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it.each<[string, Partial<RecordSet>]>([
  ['a visit saved unchanged', {visits: [{...VISIT, updatedAt: TEST_NOW}]}],
  ['a visit of another work day', {visits: [{...OTHER_VISIT, entryTime: '09:15'}]}],
  ['a resident count', {properties: [{...PROPERTY, residentCount: 4}]}],
  ['a deactivated property', {properties: [{...PROPERTY, isActive: false}]}],
])('is not outdated by %s', async (_description, changedRecords) => {
  const database = await openWithBulletin();

  await upsertRecordSet(database, changedRecords);

  expect(await listOutdatedKinds(database)).toEqual([]);
});

it('is outdated by a lab result', async () => {
  const database = await openWithBulletin();
  const result = {isPositive: false, hasAlbopictus: false};

  await saveLabResult(database, {sampleId: SAMPLE.id, result}, TEST_NOW);

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it('is outdated when only the albopictus result changes', async () => {
  const database = await openTestDatabase(SEED_DATA);
  const result = {isPositive: true, hasAlbopictus: false};
  await saveLabResult(database, {sampleId: SAMPLE.id, result}, TEST_NOW);
  await generateBulletin(database, 'LIRAA');

  await saveLabResult(
    database,
    {sampleId: SAMPLE.id, result: {...result, hasAlbopictus: true}},
    TEST_NOW,
  );

  expect(await listOutdatedKinds(database)).toEqual(['LIRAA']);
});

it.each([
  ['from', {visitId: VISIT.id, workDayId: OTHER_WORK_DAY.id}],
  ['to', {visitId: OTHER_VISIT.id, workDayId: WORK_DAY.id}],
])('is outdated by a visit moved %s its work day', async (_direction, move) => {
  const database = await openWithBulletin();

  await moveVisit(database, move, TEST_NOW);

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it('is outdated by an edit made during the render', async () => {
  const database = await openTestDatabase(SEED_DATA);
  const bulletin = await prepareBulletin(database, 'FAD01');

  await upsertRecordSet(database, EDIT);
  await saveBulletin(database, bulletin);

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it('is current again once an edit is reverted', async () => {
  const database = await openWithBulletin();
  await upsertRecordSet(database, EDIT);
  await listOutdatedKinds(database);

  await upsertRecordSet(database, {visits: [{...VISIT, updatedAt: TEST_NOW}]});

  expect(await listOutdatedKinds(database)).toEqual([]);
});

it('has the same hash in both languages', async () => {
  const database = await openTestDatabase(SEED_DATA);

  const englishBulletin = await prepareBulletin(database, 'FAD01', 'en');
  const portugueseBulletin = await prepareBulletin(database, 'FAD01', 'pt-BR');

  expect(portugueseBulletin.contentHash).toBe(englishBulletin.contentHash);
});

it('keeps the LIRAa bulletin outdated when only the FAD-01 is generated again', async () => {
  const database = await openWithBulletin();
  await generateBulletin(database, 'LIRAA');
  await upsertRecordSet(database, EDIT);

  await generateBulletin(database, 'FAD01');

  expect(await listOutdatedKinds(database)).toEqual(['LIRAA']);
});

it.each(['SP', null])(
  'is current after an import on a device with stateCode %s',
  async stateCode => {
    const agentDatabase = await openTestDatabase({...SEED_DATA, settings: {stateCode: 'MG'}});
    await generateBulletin(agentDatabase, 'LIRAA');
    const supervisorDatabase = await openTestDatabase({settings: {stateCode}});

    await importBackupText(supervisorDatabase, await createBackupText(agentDatabase));

    expect(await findBulletinStates(supervisorDatabase, [WORK_DAY.id])).toMatchObject([
      {kind: 'LIRAA', isOutdated: false},
    ]);
  },
);

it('ignores the LIRAa bulletin of a work day that has another activity now', async () => {
  const database = await openWithBulletin();
  await generateBulletin(database, 'LIRAA');

  await upsertRecordSet(database, {workDays: [{...WORK_DAY, activity: 'LI'}]});

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it('ignores the bulletin of a deleted work day', async () => {
  const database = await openWithBulletin();

  await upsertRecordSet(database, {
    visits: [{...VISIT, deletedAt: TEST_NOW}],
    workDays: [{...WORK_DAY, deletedAt: TEST_NOW}],
  });

  expect(await listOutdatedKinds(database)).toEqual([]);
});

it.each([
  ['ANA SOUZA', 1],
  ['Bruno Lima', 0],
])('counts the outdated bulletins of %s as %i', async (agentName, expectedCount) => {
  const database = await openWithBulletin();

  await upsertRecordSet(database, EDIT);

  expect(await countOutdatedBulletins(database, agentName)).toBe(expectedCount);
});

it('reads the state when the disk is full', async () => {
  const faults: Faults = new Set();
  const storage = createTestStorage();
  const databaseDriver = injectDatabaseFaults(storage.databaseDriver, faults);
  const database = await openWithBulletin({...storage, databaseDriver});
  await upsertRecordSet(database, EDIT);

  faults.add('FULL_DISK');

  expect(await listOutdatedKinds(database)).toEqual(['FAD01']);
});

it.each([
  [false, {}],
  [true, EDIT],
])('keeps isOutdated %s through a backup round trip', async (isOutdated, changedRecords) => {
  const database = await openWithBulletin();
  await upsertRecordSet(database, changedRecords);
  const restoredDatabase = await openTestDatabase({settings: null});

  await importBackupText(restoredDatabase, await createBackupText(database));

  expect(await findBulletinStates(restoredDatabase, [WORK_DAY.id])).toEqual([
    {workDayId: WORK_DAY.id, kind: 'FAD01', generatedAt: TEST_NOW, isOutdated},
  ]);
});
