import {loadWorkDayForm} from '../../src/database/repositories/workDayFormRepository';
import {buildProperty, buildWorkDay, TEST_TODAY} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

describe('a new work day', () => {
  it("takes the activity and neighbourhood of the agent's previous one", async () => {
    const database = await openTestDatabase({
      workDays: [
        buildWorkDay({date: '2027-03-05', activity: 'T', neighbourhood: 'Centro'}),
        buildWorkDay({date: '2027-03-08', activity: 'PE', agentName: 'Bruno Lima'}),
      ],
    });

    const {initialValues} = await loadWorkDayForm(database, {}, TEST_TODAY);

    expect(initialValues).toMatchObject({activity: 'T', neighbourhood: 'Centro'});
  });

  it("takes the header of the neighbourhood's last work day, without its completion", async () => {
    const database = await openTestDatabase({
      workDays: [
        buildWorkDay({date: '2027-03-05', zone: '3', isLocalityCompleted: true}),
        buildWorkDay({date: '2027-02-01', zone: '1'}),
        buildWorkDay({date: '2027-03-08', zone: '9', neighbourhood: 'Centro'}),
      ],
    });

    const form = await loadWorkDayForm(database, {neighbourhood: 'jardim aurora'}, TEST_TODAY);

    expect(form.initialValues).toMatchObject({zone: '3', isLocalityCompleted: null});
  });

  it.each([
    {previousDate: '2026-12-30', defaultCycle: 6, cycleYear: '2027'},
    {previousDate: '2027-01-04', defaultCycle: 6, cycleYear: '2026'},
    {previousDate: '2027-01-04', defaultCycle: 1, cycleYear: '2027'},
  ])(
    'in cycle $defaultCycle, after cycle 6/2026 on $previousDate, has the year $cycleYear',
    async ({previousDate, defaultCycle, cycleYear}) => {
      const database = await openTestDatabase({
        workDays: [buildWorkDay({date: previousDate, cycle: 6, cycleYear: 2026})],
        settings: {defaultCycle},
      });

      const {initialValues} = await loadWorkDayForm(database, {}, '2027-01-05');

      expect(initialValues).toMatchObject({cycleYear});
    },
  );

  it('suggests each neighbourhood once, the worked ones first', async () => {
    const database = await openTestDatabase({
      workDays: [buildWorkDay()],
      properties: [
        buildProperty({neighbourhood: 'Centro'}),
        buildProperty({neighbourhood: 'JARDIM AURORA'}),
      ],
    });

    const {neighbourhoods} = await loadWorkDayForm(database, {}, TEST_TODAY);

    expect(neighbourhoods).toEqual(['Jardim Aurora', 'Centro']);
  });
});
