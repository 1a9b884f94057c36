import {computeVisitTotals} from '../../src/domain/totals/computeVisitTotals';
import {
  buildLarvicideVisit,
  buildVisitWithProperty,
  type VisitOverrides,
} from '../../test/bulletinFixtures';
import {buildDepositCount, buildSample, buildTreatment} from '../../test/factories';

function computeTotals(...visits: VisitOverrides[]) {
  return computeVisitTotals(visits.map(buildVisitWithProperty));
}

it('counts a pending visit as visited but not as inspected', () => {
  const totals = computeTotals({pendingStatus: 'REFUSED'}, {pendingStatus: 'CLOSED'}, {});

  expect(totals).toMatchObject({
    visitCount: 3,
    inspectedVisitCount: 1,
    refusedVisitCount: 1,
    closedVisitCount: 1,
  });
});

it('counts the worked properties of each type', () => {
  const totals = computeTotals(
    {property: {type: 'R'}},
    {property: {type: 'TB'}},
    {property: {type: 'C'}, pendingStatus: 'CLOSED'},
  );

  expect(totals.inspectedVisitCountByType).toEqual({R: 1, C: 0, TB: 1, PE: 0, O: 0});
});

it('does not count a recovery visit that finds the property closed again', () => {
  const totals = computeTotals(
    {visitType: 'RECOVERY'},
    {visitType: 'RECOVERY', pendingStatus: 'CLOSED'},
  );

  expect(totals.recoveredVisitCount).toBe(1);
});

it('sums deposits by category', () => {
  const depositCounts = [
    buildDepositCount({category: 'A1', inspectedCount: 1}),
    buildDepositCount({category: 'D2', inspectedCount: 4, eliminatedCount: 3}),
  ];

  const totals = computeTotals({depositCounts}, {depositCounts});

  expect(totals).toMatchObject({
    inspectedDepositCountByCategory: {A1: 2, B: 0, D2: 8},
    inspectedDepositCount: 10,
    eliminatedDepositCount: 6,
  });
});

it('counts every tube of a range', () => {
  const totals = computeTotals({samples: [buildSample({tubeStart: 2, tubeEnd: 4})]});

  expect(totals).toMatchObject({sampleCount: 1, tubeCount: 3});
});

it('sums 0.1 g and 0.2 g to exactly 0.3 g', () => {
  const totals = computeTotals(
    buildLarvicideVisit('Bti', 0.1),
    buildLarvicideVisit('Natular', 0.2),
  );

  expect(totals.larvicideGrams).toBe(0.3);
});

it('sums the spellings of one product under the first', () => {
  const totals = computeTotals(
    buildLarvicideVisit('Bti WDG', 1),
    buildLarvicideVisit('BTI  wdg', 2),
  );

  expect(totals.larvicides).toEqual([{product: 'Bti WDG', grams: 3, treatedDepositCount: 0}]);
});

it('does not count a product with no quantity as a treatment', () => {
  const totals = computeTotals(buildLarvicideVisit('Bti', 0));

  expect(totals).toMatchObject({treatedVisitCount: 0, larvicideVisitCount: 0, larvicides: []});
});

it('counts a visit with both kinds of treatment as treated once', () => {
  const treatment = buildTreatment({treatedDepositCount: 1, adulticideLoads: 0.5});

  const totals = computeTotals({treatment});

  expect(totals).toMatchObject({
    treatedVisitCount: 1,
    larvicideVisitCount: 1,
    adulticideVisitCount: 1,
  });
});

it('lists each visited block once, in natural order', () => {
  const visits = ['12/1', '12', '007', '12', '9'].map(block => ({property: {block}}));

  expect(computeTotals(...visits).visitedBlocks).toEqual(['007', '9', '12', '12/1']);
});
