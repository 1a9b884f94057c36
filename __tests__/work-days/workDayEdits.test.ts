import {findWorkDayVisits} from '../../src/database/records/visitRecords';
import {findWorkDaysByIds} from '../../src/database/records/workDayRecords';
import {saveDraft} from '../../src/database/repositories/draftRepository';
import {
  deleteWorkDay,
  joinWorkDays,
  updateWorkDay,
} from '../../src/database/repositories/workDayEditRepository';
import {getWorkDay} from '../../src/database/repositories/workDayRepository';
import {NO_LOCATION} from '../../src/domain/location';
import type {Visit} from '../../src/domain/records';
import {toWorkDayFormValues} from '../../src/domain/work-days/workDayPrefill';
import {buildProperty, buildSample, buildVisit, buildWorkDay, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const property = buildProperty();
const source = buildWorkDay({activity: 'T', completedBlocks: ['12'], updatedAt: 5_000});
const target = buildWorkDay({activity: 'LI_T', completedBlocks: ['9']});
const conflictingEdit = {workDayId: source.id, values: toWorkDayFormValues(target)};
const join = {...conflictingEdit, targetWorkDayId: target.id};

function openDatabaseWithVisits(...visits: Array<Partial<Visit>>) {
  return openTestDatabase({
    properties: [property],
    workDays: [source, target],
    visits: visits.map(visit =>
      buildVisit({propertyId: property.id, workDayId: source.id, ...visit}),
    ),
  });
}

describe('updateWorkDay', () => {
  it('advances updatedAt after the clock moved back', async () => {
    const database = await openDatabaseWithVisits();
    const values = {...toWorkDayFormValues(source), zone: '3'};

    await updateWorkDay(database, {workDayId: source.id, values}, 1_000);

    expect(await getWorkDay(database, source.id)).toMatchObject({zone: '3', updatedAt: 5_001});
  });

  it('keeps updatedAt when no value changes', async () => {
    const database = await openDatabaseWithVisits();
    const values = toWorkDayFormValues(source);

    await updateWorkDay(database, {workDayId: source.id, values}, TEST_NOW);

    expect(await getWorkDay(database, source.id)).toMatchObject({updatedAt: 5_000});
  });

  it('saves nothing when the values belong to another work day', async () => {
    const database = await openDatabaseWithVisits();

    const {conflictingWorkDay} = await updateWorkDay(database, conflictingEdit, TEST_NOW);

    expect(conflictingWorkDay).toEqual(target);
    expect(await getWorkDay(database, source.id)).toEqual(source);
  });
});

describe('changing the activity to LIRAa', () => {
  const edit = {workDayId: source.id, values: toWorkDayFormValues({...source, activity: 'LIRAA'})};

  it('is rejected while a sample has no deposit category', async () => {
    const database = await openDatabaseWithVisits({samples: [buildSample()]});

    await expect(updateWorkDay(database, edit, TEST_NOW)).rejects.toMatchObject({
      userMessage: {
        key: 'workDays.errors.sampleCategoryMissing',
        values: {address: 'Rua das Acácias, 148'},
      },
    });
  });

  it('is saved when each sample has a deposit category', async () => {
    const database = await openDatabaseWithVisits({samples: [buildSample({depositCategory: 'B'})]});

    await updateWorkDay(database, edit, TEST_NOW);

    expect(await getWorkDay(database, source.id)).toMatchObject({activity: 'LIRAA'});
  });
});

describe('joinWorkDays', () => {
  it('keeps the completed blocks of both work days', async () => {
    const database = await openDatabaseWithVisits();

    await joinWorkDays(database, join, TEST_NOW);

    expect(await getWorkDay(database, target.id)).toMatchObject({completedBlocks: ['9', '12']});
  });

  it('leaves a tombstone of the edited work day', async () => {
    const database = await openDatabaseWithVisits({});

    await joinWorkDays(database, join, TEST_NOW);

    expect(await findWorkDaysByIds(database, [source.id])).toMatchObject([{deletedAt: TEST_NOW}]);
  });

  it('moves no visit when both work days use one tube number', async () => {
    const database = await openDatabaseWithVisits(
      {entryTime: '08:00'},
      {entryTime: '09:00', samples: [buildSample({tubeStart: 4})]},
      {workDayId: target.id, samples: [buildSample({tubeStart: 4})]},
    );

    await expect(joinWorkDays(database, join, TEST_NOW)).rejects.toMatchObject({
      userMessage: {values: {tubeNumber: 4}},
    });

    expect(await findWorkDayVisits(database, [source.id])).toHaveLength(2);
  });
});

describe('deleteWorkDay', () => {
  it('rejects a work day that has a visit', async () => {
    const database = await openDatabaseWithVisits({});

    await expect(deleteWorkDay(database, source.id, TEST_NOW)).rejects.toThrow('1 live visits');
  });

  it('rejects a work day that a visit draft refers to', async () => {
    const database = await openDatabaseWithVisits();
    await saveDraft(database, {
      kind: 'VISIT',
      draftKey: property.id,
      title: '',
      routeParams: {workDayId: source.id, propertyId: property.id},
      values: {},
      location: NO_LOCATION,
      updatedAt: TEST_NOW,
    });

    await expect(deleteWorkDay(database, source.id, TEST_NOW)).rejects.toThrow('visit draft');
  });

  it('accepts a work day whose visits were all deleted', async () => {
    const database = await openDatabaseWithVisits({deletedAt: TEST_NOW});

    await deleteWorkDay(database, source.id, TEST_NOW);

    expect(await findWorkDaysByIds(database, [source.id])).toMatchObject([{deletedAt: TEST_NOW}]);
  });
});
