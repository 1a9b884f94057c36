import {loadVisitFormSnapshot} from '../../src/database/repositories/visitFormRepository';
import {buildTreatment, buildWorkDay, TEST_NOW} from '../../test/factories';
import {openTestDatabase, type SeedData} from '../../test/testDatabase';
import {
  buildNextHouseVisit,
  buildPastVisit,
  buildVisitSeed,
  HOUSE,
  PAST_WORK_DAY,
  WORK_DAY,
} from '../../test/visitRecords';

async function loadNewVisit(seedData: SeedData, workDay = WORK_DAY) {
  const database = await openTestDatabase(buildVisitSeed(seedData));
  return loadVisitFormSnapshot(database, {propertyId: HOUSE.id, workDayId: workDay.id}, TEST_NOW);
}

describe('prefilling a new visit', () => {
  it('opens a previously closed house as inspected, at the current time', async () => {
    const {values} = await loadNewVisit({visits: [buildPastVisit({pendingStatus: 'CLOSED'})]});

    expect(values).toMatchObject({entryTime: '09:42', pendingStatus: 'NONE'});
  });

  it.each([
    ['NORMAL', 'NONE', 'NORMAL'],
    ['NORMAL', 'CLOSED', 'RECOVERY'],
    ['NORMAL', 'REFUSED', 'RECOVERY'],
    ['RECOVERY', 'NONE', 'RECOVERY'],
  ] as const)(
    'follows a %s visit with status %s by a %s visit',
    async (visitType, pendingStatus, expectedType) => {
      const {values} = await loadNewVisit({visits: [buildPastVisit({visitType, pendingStatus})]});

      expect(values.visitType).toBe(expectedType);
    },
  );

  it.each([{cycle: 1}, {cycleYear: 2026}, {activity: 'LIRAA'} as const])(
    'does not recover a house that was closed on a work day with %j',
    async overrides => {
      const workDay = buildWorkDay({date: '2027-03-01', ...overrides});
      const visit = buildPastVisit({workDayId: workDay.id, pendingStatus: 'CLOSED'});

      const {values} = await loadNewVisit({workDays: [workDay], visits: [visit]});

      expect(values.visitType).toBe('NORMAL');
    },
  );

  it('does not copy a recovery on a PE day', async () => {
    const workDay = buildWorkDay({activity: 'PE'});
    const visit = buildPastVisit({workDayId: workDay.id, visitType: 'RECOVERY'});

    const {values} = await loadNewVisit({workDays: [workDay], visits: [visit]}, workDay);

    expect(values.visitType).toBe('NORMAL');
  });

  it('takes the product from the last visit that was not pending', async () => {
    const visits = [
      buildPastVisit({treatment: buildTreatment({larvicideProduct: 'Bti', larvicideGrams: 2})}),
      buildPastVisit({entryTime: '15:00', pendingStatus: 'CLOSED'}),
    ];

    const {values} = await loadNewVisit({visits});

    expect(values.treatment).toMatchObject({larvicideProduct: 'Bti', larvicideGrams: ''});
  });

  it('ignores a deleted visit', async () => {
    const {lastVisit} = await loadNewVisit({visits: [buildPastVisit({deletedAt: TEST_NOW})]});

    expect(lastVisit).toBeNull();
  });

  it('ignores visits dated after a past work day', async () => {
    const visits = [buildPastVisit({workDayId: WORK_DAY.id})];

    const {lastVisit} = await loadNewVisit({visits}, PAST_WORK_DAY);

    expect(lastVisit).toBeNull();
  });

  it('suggests each product of the live visits once', async () => {
    const visits = [
      buildNextHouseVisit({treatment: buildTreatment({larvicideProduct: 'BTI'})}),
      buildNextHouseVisit({treatment: buildTreatment({larvicideProduct: 'Bti'})}),
      buildNextHouseVisit({treatment: buildTreatment({larvicideProduct: 'Espinosade'})}),
      buildNextHouseVisit({treatment: buildTreatment({larvicideProduct: 'Typo'}), deletedAt: 1}),
    ];

    const {larvicideProducts} = await loadNewVisit({visits});

    expect(larvicideProducts).toEqual(['Bti', 'Espinosade']);
  });

  it("ignores another agent's visits when it finds the previous visit", async () => {
    const otherWorkDay = buildWorkDay({agentName: 'Bruno Lima'});
    const visits = [buildNextHouseVisit({workDayId: otherWorkDay.id, createdAt: TEST_NOW - 1})];

    const {previousVisitSavedAt} = await loadNewVisit({workDays: [otherWorkDay], visits});

    expect(previousVisitSavedAt).toBe(0);
  });

  it('ignores a save time in the future when it finds the previous visit', async () => {
    const visits = [
      buildNextHouseVisit({createdAt: TEST_NOW - 40_000}),
      buildNextHouseVisit({createdAt: TEST_NOW + 40_000}),
    ];

    const {previousVisitSavedAt} = await loadNewVisit({visits});

    expect(previousVisitSavedAt).toBe(TEST_NOW - 40_000);
  });
});
