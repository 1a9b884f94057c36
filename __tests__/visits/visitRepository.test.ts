import {findPropertiesByIds} from '../../src/database/records/propertyRecords';
import {findVisitsByIds} from '../../src/database/records/visitRecords';
import {undoVisit} from '../../src/database/repositories/visitFormRepository';
import {
  deleteVisit,
  loadVisitForm,
  moveVisit,
  saveVisit,
} from '../../src/database/repositories/visitRepository';
import {NO_LOCATION} from '../../src/domain/location';
import type {Visit} from '../../src/domain/records';
import {toVisitFormValues} from '../../src/domain/visits/visitFormValues';
import {
  buildDepositCount,
  buildSample,
  buildTreatment,
  buildWorkDay,
  TEST_NOW,
} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';
import {
  buildNextHouseVisit,
  buildPastVisit,
  buildVisitSeed,
  HOUSE,
  listStoredVisits,
  NEXT_HOUSE,
  PAST_WORK_DAY,
  WORK_DAY,
} from '../../test/visitRecords';

function openDatabaseWith(...visits: Visit[]) {
  return openTestDatabase(buildVisitSeed({visits}));
}

function buildInput(visit: Visit, changes: Partial<Visit> = {}) {
  const {id: visitId, propertyId, workDayId} = visit;
  const values = toVisitFormValues({...visit, ...changes}, 'en');
  return {visitId, propertyId, workDayId, values, location: NO_LOCATION};
}

describe('saveVisit', () => {
  it('stores one visit when the same form is saved twice', async () => {
    const database = await openDatabaseWith();
    const input = buildInput(buildNextHouseVisit({samples: [buildSample()]}));

    await saveVisit(database, input, TEST_NOW);
    await saveVisit(database, input, TEST_NOW + 200);

    expect(await listStoredVisits(database)).toHaveLength(1);
  });

  it('keeps the lab result and its timestamp through an edit', async () => {
    const visit = buildPastVisit({samples: [buildSample({isPositive: true, resultUpdatedAt: 7})]});
    const database = await openDatabaseWith(visit);

    await saveVisit(database, buildInput(visit, {entryTime: '08:30'}), TEST_NOW);

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {entryTime: '08:30', samples: [{isPositive: true, resultUpdatedAt: 7}]},
    ]);
  });

  it('keeps updatedAt when only a lab result changes', async () => {
    const sample = buildSample();
    const visit = buildPastVisit({
      updatedAt: 7,
      depositCounts: [buildDepositCount()],
      samples: [sample],
      treatment: buildTreatment({larvicideGrams: 0.5}),
    });
    const database = await openDatabaseWith(visit);

    await saveVisit(
      database,
      buildInput(visit, {samples: [{...sample, isPositive: true}]}),
      TEST_NOW,
    );

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {updatedAt: 7, samples: [{resultUpdatedAt: TEST_NOW}]},
    ]);
  });

  it('advances updatedAt after the clock moved back', async () => {
    const visit = buildPastVisit({updatedAt: 5_000});
    const database = await openDatabaseWith(visit);

    await saveVisit(database, buildInput(visit, {entryTime: '08:30'}), 1_000);

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([{updatedAt: 5_001}]);
  });

  it('rejects a tube that another visit of the work day uses', async () => {
    const database = await openDatabaseWith(buildNextHouseVisit({samples: [buildSample()]}));
    const input = buildInput(buildNextHouseVisit({samples: [buildSample()]}));

    await expect(saveVisit(database, input, TEST_NOW)).rejects.toMatchObject({
      userMessage: {key: 'visits.violations.TUBE_IN_USE'},
    });
  });

  it('accepts a tube of a deleted visit', async () => {
    const database = await openDatabaseWith(
      buildNextHouseVisit({samples: [buildSample()], deletedAt: 1}),
    );

    await saveVisit(
      database,
      buildInput(buildNextHouseVisit({samples: [buildSample()]})),
      TEST_NOW,
    );

    expect(await listStoredVisits(database)).toMatchObject([{samples: [{tubeStart: 1}]}]);
  });
});

describe('deleting a visit', () => {
  it('leaves a tombstone', async () => {
    const visit = buildPastVisit();
    const database = await openDatabaseWith(visit);

    await deleteVisit(database, visit.id, TEST_NOW);

    expect(await findVisitsByIds(database, [visit.id])).toMatchObject([
      {deletedAt: TEST_NOW, updatedAt: TEST_NOW},
    ]);
  });

  it('refuses to open the form of a deleted visit', async () => {
    const visit = buildPastVisit({deletedAt: 1});
    const database = await openDatabaseWith(visit);

    await expect(loadVisitForm(database, {visitId: visit.id}, TEST_NOW)).rejects.toMatchObject({
      userMessage: {key: 'visits.errors.deleted'},
    });
  });

  it.each([
    ['REGISTERED', {deletedAt: TEST_NOW}],
    ['REACTIVATED', {deletedAt: null, isActive: false}],
    [undefined, {deletedAt: null, isActive: true}],
  ] as const)(
    'on Undo with propertyChange %p, leaves the property as %j',
    async (propertyChange, expectedProperty) => {
      const visit = buildPastVisit();
      const database = await openDatabaseWith(visit);

      await undoVisit(database, {visitId: visit.id, property: HOUSE, propertyChange}, TEST_NOW);

      expect(await findPropertiesByIds(database, [HOUSE.id])).toMatchObject([expectedProperty]);
    },
  );
});

describe('moveVisit', () => {
  const visit = buildPastVisit({samples: [buildSample()]});

  it('moves a visit with its samples to another work day and property', async () => {
    const database = await openDatabaseWith(visit);

    await moveVisit(
      database,
      {visitId: visit.id, workDayId: WORK_DAY.id, propertyId: NEXT_HOUSE.id},
      TEST_NOW,
    );

    expect(await listStoredVisits(database)).toMatchObject([
      {property: {number: '152'}, samples: [{tubeStart: 1}], updatedAt: TEST_NOW},
    ]);
  });

  it('refuses a work day that already uses one of the tubes', async () => {
    const database = await openDatabaseWith(visit, buildNextHouseVisit({samples: [buildSample()]}));

    await expect(
      moveVisit(database, {visitId: visit.id, workDayId: WORK_DAY.id}, TEST_NOW),
    ).rejects.toMatchObject({
      userMessage: {key: 'visits.errors.move.TUBE_IN_USE', values: {tubeNumber: 1}},
    });
  });

  it('refuses a LIRAa day for a sample with no category', async () => {
    const workDay = buildWorkDay({activity: 'LIRAA'});
    const database = await openTestDatabase(buildVisitSeed({workDays: [workDay], visits: [visit]}));

    await expect(
      moveVisit(database, {visitId: visit.id, workDayId: workDay.id}, TEST_NOW),
    ).rejects.toMatchObject({
      userMessage: {key: 'visits.errors.move.SAMPLE_CATEGORY_MISSING'},
    });
  });
});
