import {loadIndicators} from '../../src/database/repositories/indicatorRepository';
import type {VisitFilter} from '../../src/domain/indicators/VisitFilter';
import {buildDepositCount, buildSample, buildTreatment} from '../../test/factories';
import {
  buildVisitRecords,
  describePositiveVisit,
  describeSurvey,
  type VisitDescription,
} from '../../test/indicatorRecords';
import {openTestDatabase} from '../../test/testDatabase';

const property = {number: '148'};

async function loadIndicatorsOf(descriptions: VisitDescription[], filter: VisitFilter = {}) {
  return loadIndicators(await openTestDatabase(buildVisitRecords(descriptions)), filter);
}

describe('counts', () => {
  it('counts a closed, then recovered, property as 2 visits, 1 closed and 1 inspected', async () => {
    const indicators = await loadIndicatorsOf([
      {property, pendingStatus: 'CLOSED'},
      {property, visitType: 'RECOVERY'},
    ]);

    expect(indicators).toMatchObject({
      visitCount: 2,
      closedVisitCount: 1,
      inspectedPropertyCount: 1,
    });
  });

  it('counts a refused visit as pending but not as inspected', async () => {
    const indicators = await loadIndicatorsOf([{pendingStatus: 'REFUSED'}]);

    expect(indicators).toMatchObject({
      refusedVisitCount: 1,
      pendingVisitCount: 1,
      inspectedPropertyCount: 0,
    });
  });

  it.each([
    {workDay: {date: '2027-03-01'}, expectedCount: 1},
    {workDay: {cycle: 1}, expectedCount: 2},
    {workDay: {cycleYear: 2026}, expectedCount: 2},
  ])(
    'counts a property once per cycle when its other visit has $workDay',
    async ({workDay, expectedCount}) => {
      const indicators = await loadIndicatorsOf([
        describePositiveVisit({property}),
        describePositiveVisit({property, workDay}),
      ]);

      expect(indicators).toMatchObject({
        inspectedPropertyCount: expectedCount,
        positivePropertyCount: expectedCount,
      });
    },
  );

  it('leaves out a deleted visit with its deposits, samples and treatment', async () => {
    const deletedVisit = describePositiveVisit({
      deletedAt: 1,
      depositCounts: [buildDepositCount()],
      treatment: buildTreatment({larvicideGrams: 1}),
    });

    const indicators = await loadIndicatorsOf([{}, deletedVisit]);

    expect(indicators).toMatchObject({
      visitCount: 1,
      inspectedDepositCount: 0,
      positiveDepositCount: 0,
      larvicideGrams: 0,
    });
  });

  it('keeps a deactivated property', async () => {
    const indicators = await loadIndicatorsOf([{property: {isActive: false}}]);

    expect(indicators.inspectedPropertyCount).toBe(1);
  });

  it('sums 0.1 and 0.2 grams to exactly 0.3', async () => {
    const indicators = await loadIndicatorsOf([
      {treatment: buildTreatment({larvicideGrams: 0.1})},
      {treatment: buildTreatment({larvicideGrams: 0.2})},
    ]);

    expect(indicators.larvicideGrams).toBe(0.3);
  });
});

describe('indices', () => {
  it('counts each positive sample as one deposit, whatever its tubes', async () => {
    const samples = [
      buildSample({tubeStart: 1, tubeEnd: 3, isPositive: true}),
      buildSample({tubeStart: 4, isPositive: true}),
      buildSample({tubeStart: 5, isPositive: false}),
    ];

    const indicators = await loadIndicatorsOf([
      {samples, depositCounts: [buildDepositCount({inspectedCount: 16})]},
      {},
      {},
      {},
    ]);

    expect(indicators).toMatchObject({
      buildingInfestationIndex: 25,
      breteauIndex: 50,
      containerIndex: 12.5,
    });
  });

  it('has no index and no risk level when the divisors are zero', async () => {
    const indicators = await loadIndicatorsOf([]);

    expect(indicators).toMatchObject({
      buildingInfestationIndex: null,
      breteauIndex: null,
      containerIndex: null,
      pendingIndex: null,
      riskLevel: null,
    });
  });

  it.each([
    [1, 106, 0.9, 'SATISFACTORY'],
    [1, 105, 1, 'ALERT'],
    [4, 102, 3.9, 'ALERT'],
    [4, 101, 4, 'RISK'],
  ])(
    'rates %d of %d by the rounded index %d as %s',
    async (positiveCount, inspectedCount, buildingInfestationIndex, riskLevel) => {
      const indicators = await loadIndicatorsOf(describeSurvey(inspectedCount, positiveCount));

      expect(indicators).toMatchObject({buildingInfestationIndex, riskLevel});
    },
  );

  it('keeps a positive property of another activity out of the risk level', async () => {
    const indicators = await loadIndicatorsOf([
      {},
      describePositiveVisit({workDay: {activity: 'DF'}}),
    ]);

    expect(indicators).toMatchObject({buildingInfestationIndex: 50, riskLevel: 'SATISFACTORY'});
  });

  it.each([
    {isPositive: null, isProvisional: true},
    {isPositive: false, isProvisional: false},
  ])(
    'sets isProvisional to $isProvisional when a sample’s result is $isPositive',
    async ({isPositive, isProvisional}) => {
      const indicators = await loadIndicatorsOf([{samples: [buildSample({isPositive})]}]);

      expect(indicators.isProvisional).toBe(isProvisional);
    },
  );

  it('counts only the unrecovered properties in the pending index', async () => {
    const indicators = await loadIndicatorsOf([
      {property, pendingStatus: 'CLOSED'},
      {property},
      {pendingStatus: 'REFUSED'},
      {},
      {},
    ]);

    expect(indicators.pendingIndex).toBe(25);
  });

  it('leaves LIRAa visits out of the pending index', async () => {
    const indicators = await loadIndicatorsOf([
      {},
      {pendingStatus: 'CLOSED', workDay: {activity: 'LIRAA'}},
    ]);

    expect(indicators).toMatchObject({visitedPropertyCount: 1, pendingIndex: 0});
  });
});

describe('filters', () => {
  it.each<[VisitFilter, number]>([
    [{startDate: '2027-03-09'}, 5],
    [{endDate: '2027-03-01'}, 1],
    [{neighbourhood: 'SAO  JOSE'}, 1],
    [{activity: 'T'}, 1],
    [{cycle: {cycle: 2, cycleYear: 2026}}, 1],
    [{agentName: 'fabio lima'}, 1],
    [{agentName: 'Fábio Lima', activity: 'T'}, 0],
    [{neighbourhood: "%'; DROP TABLE visits"}, 0],
  ])('matches %j to %d visits', async (filter, expectedCount) => {
    const descriptions: VisitDescription[] = [
      {workDay: {date: '2027-03-01'}},
      {property: {neighbourhood: 'São José'}},
      {workDay: {neighbourhood: 'São José'}},
      {workDay: {activity: 'T'}},
      {workDay: {cycleYear: 2026}},
      {workDay: {agentName: 'Fábio Lima'}},
    ];

    const indicators = await loadIndicatorsOf(descriptions, filter);

    expect(indicators.visitCount).toBe(expectedCount);
  });

  it('does not count a property as positive by a visit outside the filter', async () => {
    const descriptions = [
      describePositiveVisit({property, workDay: {date: '2027-03-01'}}),
      {property},
    ];

    const indicators = await loadIndicatorsOf(descriptions, {startDate: '2027-03-02'});

    expect(indicators).toMatchObject({inspectedPropertyCount: 1, positivePropertyCount: 0});
  });
});
