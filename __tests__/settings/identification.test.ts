import {
  planWorkDayCorrections,
  saveIdentification,
} from '../../src/database/repositories/identificationRepository';
import {getWorkDay} from '../../src/database/repositories/workDayRepository';
import {buildWorkDay, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const STORED_VALUES = {
  municipality: 'Vila Serena',
  stateCode: '',
  agentName: 'Ana Souza',
  agentCode: '4471',
  defaultCycle: '2',
};

describe('planWorkDayCorrections', () => {
  it.each([
    {agentName: 'Ana de Souza'},
    {agentName: 'ANA SOUZA'},
    {agentCode: '4417'},
    {municipality: 'Vila Serena do Sul'},
  ])('applies %j', async changes => {
    const database = await openTestDatabase({workDays: [buildWorkDay()]});

    const workDays = await planWorkDayCorrections(database, {...STORED_VALUES, ...changes});

    expect(workDays).toMatchObject([changes]);
  });

  it.each([
    ['of another agent', {agentName: 'Bruno Lima'}],
    ['in a former municipality', {municipality: 'Rio Claro'}],
    ['that was deleted', {deletedAt: TEST_NOW}],
  ])('leaves out a work day %s', async (_title, overrides) => {
    const database = await openTestDatabase({workDays: [buildWorkDay(overrides)]});

    const values = {...STORED_VALUES, municipality: 'Serena'};

    expect(await planWorkDayCorrections(database, values)).toEqual([]);
  });

  it('finds nothing when only the default cycle changes', async () => {
    const database = await openTestDatabase({workDays: [buildWorkDay()]});

    const values = {...STORED_VALUES, defaultCycle: '3'};

    expect(await planWorkDayCorrections(database, values)).toEqual([]);
  });
});

describe('saveIdentification', () => {
  it('advances updatedAt of a corrected work day after the clock moved back', async () => {
    const workDay = buildWorkDay({updatedAt: 5_000});
    const database = await openTestDatabase({workDays: [workDay]});
    const values = {...STORED_VALUES, agentName: 'Ana de Souza'};

    await saveIdentification(database, {values, isAppliedToWorkDays: true}, 1_000);

    expect(await getWorkDay(database, workDay.id)).toMatchObject({updatedAt: 5_001});
  });
});
