import {
  countPropertiesToRecover,
  findCurrentBlockProgress,
} from '../../src/database/repositories/coverageRepository';
import {buildProperty, buildWorkDay, TEST_TODAY} from '../../test/factories';
import {buildHouses, buildVisits} from '../../test/propertyFixtures';
import {openTestDatabase} from '../../test/testDatabase';

const workDay = buildWorkDay();
const houses = buildHouses(['10', '12', '14']);
const closedThenRecoveredVisits = [
  ...buildVisits(workDay, [houses[0], houses[1]], {pendingStatus: 'CLOSED'}),
  ...buildVisits(workDay, [houses[0]], {visitType: 'RECOVERY'}),
  ...buildVisits(workDay, [houses[1]], {visitType: 'RECOVERY', pendingStatus: 'REFUSED'}),
];

it('counts a property as pending until it is inspected', async () => {
  const database = await openTestDatabase({
    properties: houses,
    workDays: [workDay],
    visits: closedThenRecoveredVisits,
  });

  expect(await countPropertiesToRecover(database, TEST_TODAY)).toBe(1);
});

it.each([
  ['an earlier day of this cycle', {}, 1],
  ['the previous cycle', {cycle: 1}, 0],
  ['the same cycle of last year', {cycleYear: 2026}, 0],
  ['a LIRAa day', {activity: 'LIRAA'}, 0],
  ['another agent’s day', {agentName: 'Bruno Lima'}, 0],
] as const)(
  'counts the recoveries left by a house closed on %s',
  async (_title, overrides, expectedCount) => {
    const earlierDay = buildWorkDay({date: '2027-03-08', ...overrides});
    const database = await openTestDatabase({
      properties: houses,
      workDays: [workDay, earlierDay],
      visits: buildVisits(earlierDay, [houses[0]], {pendingStatus: 'CLOSED'}),
    });

    expect(await countPropertiesToRecover(database, TEST_TODAY)).toBe(expectedCount);
  },
);

it('counts each active property once in the progress of its block', async () => {
  const database = await openTestDatabase({
    properties: [...houses, buildProperty({isActive: false}), buildProperty({block: '13'})],
    workDays: [workDay],
    visits: closedThenRecoveredVisits,
  });

  expect(await findCurrentBlockProgress(database, workDay)).toEqual({
    neighbourhood: 'Jardim Aurora',
    block: '12',
    propertyCount: 3,
    inspectedCount: 1,
    pendingCount: 1,
  });
});
