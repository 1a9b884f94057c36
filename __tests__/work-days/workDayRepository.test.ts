import {getSettings} from '../../src/database/repositories/settingsRepository';
import {
  findCurrentWorkDay,
  getWorkDay,
  openWorkDay,
  setBlockCompletion,
} from '../../src/database/repositories/workDayRepository';
import {toWorkDayFormValues} from '../../src/domain/work-days/workDayPrefill';
import {buildWorkDay, TEST_NOW, TEST_TODAY} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const workDay = buildWorkDay({zone: '3'});
const values = toWorkDayFormValues(workDay);

describe('openWorkDay', () => {
  it('gives a new work day the identification in Settings', async () => {
    const identification = {agentName: 'Elza Rocha', agentCode: '77', municipality: 'Rio Claro'};
    const database = await openTestDatabase({settings: identification});

    expect(await openWorkDay(database, values, TEST_NOW)).toMatchObject(identification);
  });

  it.each([{}, {neighbourhood: ' JARDIM  AURÓRA'}, {cycle: '02'}, {zone: ''}])(
    'returns the existing work day unchanged for %j',
    async changes => {
      const database = await openTestDatabase({workDays: [workDay]});

      expect(await openWorkDay(database, {...values, ...changes}, TEST_NOW)).toEqual(workDay);
    },
  );

  it.each([
    {date: '2027-03-08'},
    {activity: 'PE' as const},
    {cycle: '3'},
    {cycleYear: '2026'},
    {neighbourhood: 'Centro'},
  ])('creates another work day for %j', async changes => {
    const database = await openTestDatabase({workDays: [workDay]});

    const {id} = await openWorkDay(database, {...values, ...changes}, TEST_NOW);

    expect(id).not.toBe(workDay.id);
  });

  it.each([{agentName: 'Bruno Lima'}, {deletedAt: TEST_NOW}])(
    'does not open a work day that has %j',
    async overrides => {
      const database = await openTestDatabase({workDays: [{...workDay, ...overrides}]});

      const {id} = await openWorkDay(database, values, TEST_NOW);

      expect(id).not.toBe(workDay.id);
    },
  );

  it('adds a typed header field to the existing work day', async () => {
    const database = await openTestDatabase({workDays: [workDay]});

    await openWorkDay(database, {...values, stratum: '4'}, TEST_NOW);

    expect(await getWorkDay(database, workDay.id)).toMatchObject({zone: '3', stratum: '4'});
  });

  it.each([
    [TEST_TODAY, 7],
    ['2027-03-08', 2],
  ])('with cycle 7 on %s leaves the default cycle at %i', async (date, defaultCycle) => {
    const database = await openTestDatabase();

    await openWorkDay(database, {...values, date, cycle: '7'}, TEST_NOW);

    expect(await getSettings(database)).toMatchObject({defaultCycle});
  });
});

describe('findCurrentWorkDay', () => {
  const newerWorkDay = buildWorkDay({neighbourhood: 'Centro'});

  it('returns the last opened work day of today, not the newest', async () => {
    const database = await openTestDatabase({workDays: [workDay, newerWorkDay]});

    await openWorkDay(database, values, TEST_NOW);

    expect(await findCurrentWorkDay(database, TEST_TODAY)).toEqual(workDay);
  });

  it('is not changed by opening a past work day', async () => {
    const database = await openTestDatabase({
      workDays: [workDay, newerWorkDay],
      settings: {lastOpenedWorkDayId: workDay.id},
    });

    await openWorkDay(database, {...values, date: '2027-03-01'}, TEST_NOW);

    expect(await findCurrentWorkDay(database, TEST_TODAY)).toEqual(workDay);
  });

  it('falls back to another work day of today when the last opened one is deleted', async () => {
    const database = await openTestDatabase({
      workDays: [workDay, {...newerWorkDay, deletedAt: TEST_NOW}],
      settings: {lastOpenedWorkDayId: newerWorkDay.id},
    });

    expect(await findCurrentWorkDay(database, TEST_TODAY)).toEqual(workDay);
  });

  it.each(['2027-03-08', '2027-03-10', '2028-03-09'])('returns null on %s', async today => {
    const database = await openTestDatabase();
    await openWorkDay(database, values, TEST_NOW);

    expect(await findCurrentWorkDay(database, today)).toBeNull();
  });
});

describe('setBlockCompletion', () => {
  it.each([
    {block: '2', isCompleted: true, completedBlocks: ['2', '10A']},
    {block: '10A', isCompleted: true, completedBlocks: ['10A']},
    {block: '10a', isCompleted: false, completedBlocks: []},
  ])(
    'turns [10A] into $completedBlocks when $block is set to $isCompleted',
    async ({block, isCompleted, completedBlocks}) => {
      const database = await openTestDatabase({workDays: [{...workDay, completedBlocks: ['10A']}]});

      await setBlockCompletion(database, {workDayId: workDay.id, block, isCompleted}, TEST_NOW);

      expect(await getWorkDay(database, workDay.id)).toMatchObject({completedBlocks});
    },
  );
});
