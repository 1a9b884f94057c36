import {
  countSamplesAwaitingResult,
  listSamples,
  saveLabResult,
  type SampleFilter,
} from '../../src/database/repositories/sampleRepository';
import {buildProperty, buildSample, buildVisit, buildWorkDay, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';
import {
  buildNextHouseVisit,
  buildPastVisit,
  buildVisitSeed,
  listStoredVisits,
} from '../../test/visitRecords';

const OTHER_PROPERTY = buildProperty({street: 'Rua dos Ipês', number: '77'});
const OTHER_WORK_DAY = buildWorkDay({date: '2027-03-01', agentName: 'João Lima'});
const SEED = buildVisitSeed({
  properties: [OTHER_PROPERTY],
  workDays: [OTHER_WORK_DAY],
  visits: [
    buildNextHouseVisit({
      samples: [buildSample({tubeStart: 1}), buildSample({tubeStart: 2, isPositive: true})],
    }),
    buildPastVisit({
      samples: [buildSample({tubeStart: 3}), buildSample({tubeStart: 4, isPositive: false})],
    }),
    buildPastVisit({samples: [buildSample({tubeStart: 5})], deletedAt: 1}),
    buildVisit({
      propertyId: OTHER_PROPERTY.id,
      workDayId: OTHER_WORK_DAY.id,
      samples: [buildSample({sampleNumber: '009', tubeStart: 20, tubeEnd: 22})],
    }),
  ],
});

async function listTubes(filter: Partial<SampleFilter>, range = {offset: 0, limit: 10}) {
  const samples = await listSamples(
    await openTestDatabase(SEED),
    {status: 'AWAITING', searchText: '', retainedSampleIds: [], ...filter},
    range,
  );
  return samples.map(sample => sample.tubeStart);
}

describe('the sample queue', () => {
  it('counts the samples of live visits that have no result', async () => {
    expect(await countSamplesAwaitingResult(await openTestDatabase(SEED))).toBe(3);
  });

  it('lists waiting samples oldest first', async () => {
    expect(await listTubes({})).toEqual([20, 3, 1]);
  });

  it('lists examined samples newest first', async () => {
    expect(await listTubes({status: 'EXAMINED'})).toEqual([2, 4]);
  });

  it.each([
    ['acacias 4', [4]],
    ['04', [4]],
    ['acacias inexistente', []],
  ])('finds for "%s" the examined tubes %j', async (searchText, expectedTubes) => {
    expect(await listTubes({status: 'EXAMINED', searchText})).toEqual(expectedTubes);
  });

  it('reads one page', async () => {
    expect(await listTubes({}, {offset: 1, limit: 1})).toEqual([3]);
  });

  it.each([
    ['21', [20]],
    ['9', [20]],
    ['1', [1]],
    ['IPES', [20]],
    ['acácias, 148', [3]],
    ['joao', [20]],
    ['%', []],
    ['_', []],
    ["'; DROP TABLE samples", []],
  ])('finds for "%s" the tubes %j', async (searchText, expectedTubes) => {
    expect(await listTubes({searchText})).toEqual(expectedTubes);
  });
});

describe('saveLabResult', () => {
  it('does not change the visit’s updatedAt', async () => {
    const sample = buildSample();
    const visits = [buildNextHouseVisit({samples: [sample], updatedAt: 7})];
    const database = await openTestDatabase(buildVisitSeed({visits}));
    const result = {isPositive: true, hasAlbopictus: false};

    await saveLabResult(database, {sampleId: sample.id, result}, TEST_NOW);

    expect(await listStoredVisits(database)).toMatchObject([
      {updatedAt: 7, samples: [{isPositive: true, resultUpdatedAt: TEST_NOW}]},
    ]);
  });

  it('dates a cleared result after the one that it replaces', async () => {
    const sample = buildSample({isPositive: true, resultUpdatedAt: 5_000});
    const database = await openTestDatabase(
      buildVisitSeed({visits: [buildNextHouseVisit({samples: [sample]})]}),
    );
    const result = {isPositive: null, hasAlbopictus: null};

    await saveLabResult(database, {sampleId: sample.id, result}, 1_000);

    expect(await listStoredVisits(database)).toMatchObject([
      {samples: [{isPositive: null, resultUpdatedAt: 5_001}]},
    ]);
  });
});
