import {listPositiveProperties} from '../../src/database/indicators/listPositiveProperties';
import {loadBreakdowns} from '../../src/database/indicators/loadBreakdowns';
import {
  joinPositiveSamples,
  selectFilteredVisits,
} from '../../src/database/indicators/selectFilteredVisits';
import {sql} from '../../src/database/kysely';
import {buildSample, buildTreatment} from '../../test/factories';
import {
  buildVisitRecords,
  describePositiveVisit,
  describeSurvey,
  type VisitDescription,
} from '../../test/indicatorRecords';
import {openTestDatabase} from '../../test/testDatabase';

async function loadBreakdownsOf(descriptions: VisitDescription[]) {
  return loadBreakdowns(await openTestDatabase(buildVisitRecords(descriptions)), {});
}

describe('loadBreakdowns', () => {
  it('ranks neighbourhoods by index, with the uninspected one last', async () => {
    const {rankedNeighbourhoods} = await loadBreakdownsOf([
      {property: {neighbourhood: 'Aurora'}, pendingStatus: 'CLOSED'},
      ...describeSurvey(2, 0, {property: {neighbourhood: 'Bela Vista'}}),
      ...describeSurvey(8, 2, {property: {neighbourhood: 'Centro'}}),
      ...describeSurvey(2, 1, {property: {neighbourhood: 'São José'}}),
    ]);

    expect(rankedNeighbourhoods.map(area => area.name)).toEqual([
      'São José',
      'Centro',
      'Bela Vista',
      'Aurora',
    ]);
  });

  it('does not let treatment days lower a neighbourhood’s rank', async () => {
    const {rankedNeighbourhoods} = await loadBreakdownsOf([
      ...describeSurvey(4, 1, {property: {neighbourhood: 'Bela Vista'}}),
      ...describeSurvey(2, 1, {property: {neighbourhood: 'Centro'}}),
      ...describeSurvey(8, 0, {property: {neighbourhood: 'Centro'}, workDay: {activity: 'T'}}),
    ]);

    expect(rankedNeighbourhoods.map(area => area.name)).toEqual(['Centro', 'Bela Vista']);
  });

  it('joins the spellings of one neighbourhood', async () => {
    const {rankedNeighbourhoods} = await loadBreakdownsOf([
      {property: {neighbourhood: 'São José'}},
      {property: {neighbourhood: 'SAO JOSE'}},
    ]);

    expect(rankedNeighbourhoods).toMatchObject([{name: 'São José', visitCount: 2}]);
  });

  it('starts each week on Sunday, also across a year', async () => {
    const {weeks} = await loadBreakdownsOf([
      {workDay: {date: '2026-01-04'}},
      {workDay: {date: '2026-01-03'}},
      {workDay: {date: '2025-12-28'}},
    ]);

    expect(weeks).toMatchObject([
      {week: {year: 2025, weekNumber: 53}, visitCount: 2},
      {week: {year: 2026, weekNumber: 1}, visitCount: 1},
    ]);
  });

  it('counts two work days on one date as one day of the agent', async () => {
    const {agents} = await loadBreakdownsOf([
      {},
      {workDay: {activity: 'T'}},
      {workDay: {date: '2027-03-08'}},
    ]);

    expect(agents).toMatchObject([{name: 'Ana Souza', visitCount: 3, dayCount: 2}]);
  });

  it('divides the positive deposits of a category by all positive deposits', async () => {
    const samples = [
      buildSample({tubeStart: 1, isPositive: true, depositCategory: 'D1'}),
      buildSample({tubeStart: 2, isPositive: true, depositCategory: 'D1'}),
      buildSample({tubeStart: 3, isPositive: true}),
      buildSample({tubeStart: 4, isPositive: false, depositCategory: 'B'}),
    ];

    const {containerTypeIndices} = await loadBreakdownsOf([{samples}]);

    expect(containerTypeIndices).toMatchObject([
      {category: 'D1', value: 66.7},
      {category: null, value: 33.3},
    ]);
  });

  it('sums the spellings of one product', async () => {
    const {products} = await loadBreakdownsOf([
      {treatment: buildTreatment({larvicideProduct: 'Bti', larvicideGrams: 0.1})},
      {treatment: buildTreatment({larvicideProduct: 'Bti', larvicideGrams: 0.2})},
      {treatment: buildTreatment({larvicideProduct: 'BTI', larvicideGrams: 0.4})},
    ]);

    expect(products.larvicides).toMatchObject([{product: 'Bti', grams: 0.7}]);
  });

  it('leaves out a product that has no quantity', async () => {
    const {products} = await loadBreakdownsOf([
      {treatment: buildTreatment({larvicideProduct: 'Bti'})},
    ]);

    expect(products.larvicides).toEqual([]);
  });
});

describe('positive properties', () => {
  it('lists a property once per cycle, with its last positive visit', async () => {
    const property = {number: '148'};
    const records = buildVisitRecords([
      describePositiveVisit({property, workDay: {date: '2027-01-12', cycle: 1}}),
      describePositiveVisit({property, workDay: {date: '2027-03-08', agentName: 'Bruno Lima'}}),
      describePositiveVisit({property, workDay: {date: '2027-03-01'}}),
    ]);

    const page = await listPositiveProperties(
      await openTestDatabase(records),
      {},
      {offset: 0, limit: 10},
    );

    expect(page).toMatchObject([
      {date: '2027-03-08', agentName: 'Bruno Lima', positiveDepositCount: 2},
      {date: '2027-01-12', agentName: 'Ana Souza', positiveDepositCount: 1},
    ]);
  });

  it('continues at the offset of a page', async () => {
    const database = await openTestDatabase(buildVisitRecords(describeSurvey(5, 5)));

    const page = await listPositiveProperties(database, {}, {offset: 2, limit: 2});

    expect(page.map(item => item.property.number)).toEqual(['3', '4']);
  });

  it('reads the work days once, not once per positive sample', async () => {
    const database = await openTestDatabase();
    const query = joinPositiveSamples(selectFilteredVisits(database, {})).select('samples.id');

    const plan = await sql<{detail: string}>`explain query plan select * from ${query}`.execute(
      database,
    );

    expect(plan.rows[0].detail).toMatch(/^SCAN workDays/);
  });
});
