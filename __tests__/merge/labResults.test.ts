import {buildSample, TEST_NOW} from '../../test/factories';
import {
  buildSource,
  buildVisitWithParents,
  buildDerivedVisitSource,
  importSources,
  readAllRecords,
} from '../../test/mergeSupport';
import {openTestDatabase} from '../../test/testDatabase';

async function readSamples(database) {
  return (await readAllRecords(database)).visits.flatMap(visit => visit.samples);
}

function buildSamples(...results) {
  return results.map((isPositive, index) => buildSample({tubeStart: index + 1, isPositive}));
}

describe('lab results of exported visits', () => {
  const sample = buildSample({tubeStart: 7});
  const {visit, records} = buildVisitWithParents({samples: [sample]});

  function buildVisitVersion(changes, updatedAt = visit.updatedAt) {
    return {...records, visits: [{...visit, updatedAt, samples: [{...sample, ...changes}]}]};
  }

  it("keeps the supervisor's result when the agent later corrects the tube number", async () => {
    const database = await openTestDatabase(
      buildVisitVersion({isPositive: true, resultUpdatedAt: TEST_NOW}),
    );

    await importSources(
      database,
      buildSource(buildVisitVersion({tubeStart: 8, tubeEnd: 8}, TEST_NOW + 1)),
    );

    expect(await readSamples(database)).toMatchObject([{tubeStart: 8, isPositive: true}]);
  });

  it("keeps the supervisor's result when the agent enters the same tube as a new sample", async () => {
    const database = await openTestDatabase(
      buildVisitVersion({isPositive: true, resultUpdatedAt: TEST_NOW}),
    );

    await importSources(database, buildSource(buildVisitVersion({id: 'new-sample'}, TEST_NOW + 1)));

    expect(await readSamples(database)).toMatchObject([{id: 'new-sample', isPositive: true}]);
  });

  it('takes a result from an older version of the visit', async () => {
    const database = await openTestDatabase(
      buildVisitVersion({tubeStart: 8, tubeEnd: 8}, TEST_NOW + 1),
    );

    await importSources(
      database,
      buildSource(buildVisitVersion({isPositive: true, resultUpdatedAt: TEST_NOW})),
    );

    expect(await readSamples(database)).toMatchObject([{tubeStart: 8, isPositive: true}]);
  });

  it('clears a result that was cleared later', async () => {
    const database = await openTestDatabase(
      buildVisitVersion({isPositive: true, resultUpdatedAt: TEST_NOW}),
    );

    await importSources(database, buildSource(buildVisitVersion({resultUpdatedAt: TEST_NOW + 1})));

    expect(await readSamples(database)).toMatchObject([{isPositive: null}]);
  });

  it('counts a visit that gains only a result as updated', async () => {
    const database = await openTestDatabase(records);
    const source = buildSource(buildVisitVersion({isPositive: false, resultUpdatedAt: TEST_NOW}));

    const plan = await importSources(database, source);

    expect(plan).toMatchObject({counts: {visits: {updatedCount: 1}}, notices: []});
  });
});

describe('lab results of derived visits', () => {
  it.each([
    ['fills a visit that has no result', [null, null], [true, false]],
    ['adds no second positive to a visit that has one', [null, true], [null, true]],
    ['leaves entered results as they are', [false, false], [false, false]],
  ])('%s', async (_title, localResults, expectedResults) => {
    const {records} = buildVisitWithParents({samples: buildSamples(...localResults)});
    const database = await openTestDatabase(records);

    await importSources(database, buildDerivedVisitSource({samples: buildSamples(true, false)}));

    const samples = await readSamples(database);
    expect(samples.map(sample => sample.isPositive)).toEqual(expectedResults);
  });

  it('applies no result of other tubes', async () => {
    const {records} = buildVisitWithParents({samples: [buildSample({tubeStart: 9})]});
    const database = await openTestDatabase(records);

    await importSources(database, buildDerivedVisitSource({samples: buildSamples(true)}));

    expect(await readSamples(database)).toMatchObject([{tubeStart: 9, isPositive: null}]);
  });

  it("moves a result entered on a derived visit to the agent's own sample", async () => {
    const database = await openTestDatabase();
    await importSources(database, buildDerivedVisitSource({samples: buildSamples(null, null)}));
    await database
      .updateTable('samples')
      .set({isPositive: 1, resultUpdatedAt: TEST_NOW})
      .where('tubeStart', '=', 2)
      .execute();
    const {visit, records} = buildVisitWithParents({samples: buildSamples(null, null)});

    await importSources(database, buildSource(records));

    expect(await readSamples(database)).toMatchObject([
      {id: visit.samples[0].id, isPositive: null},
      {id: visit.samples[1].id, isPositive: true},
    ]);
  });
});
