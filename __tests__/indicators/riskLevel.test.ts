import {loadIndicators} from '../../src/database/repositories/indicatorRepository';
import {buildVisitRecords, describePositiveVisit} from '../../test/indicatorRecords';
import {openTestDatabase} from '../../test/testDatabase';

it.each([
  ['LI', 'RISK'],
  ['LI_T', 'RISK'],
  ['LIRAA', 'RISK'],
  ['PE', null],
  ['T', null],
  ['DF', null],
  ['PVE', null],
] as const)('gives a positive %s visit the risk level %s', async (activity, expectedLevel) => {
  const records = buildVisitRecords([describePositiveVisit({workDay: {activity}})]);

  const {riskLevel} = await loadIndicators(await openTestDatabase(records), {});

  expect(riskLevel).toBe(expectedLevel);
});
