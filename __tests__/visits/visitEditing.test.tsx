import {screen} from '@testing-library/react-native';
import {buildDepositCount, buildSample} from '../../test/factories';
import {pressButton, selectOption} from '../../test/interactions';
import {buildPastVisit, listStoredVisits, PAST_WORK_DAY} from '../../test/visitRecords';
import {renderPastVisit} from '../../test/visitScreens';

const visits = [
  buildPastVisit({
    latitude: -20,
    longitude: -44,
    gpsAccuracyM: 5,
    depositCounts: [buildDepositCount({inspectedCount: 2})],
    samples: [buildSample({isPositive: true})],
  }),
];

describe('editing a visit', () => {
  it('keeps its coordinates and lab result', async () => {
    const {database} = await renderPastVisit({visits});
    await pressButton('Increase B inspected');

    await pressButton('Save visit');

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {latitude: -20, depositCounts: [{inspectedCount: 3}], samples: [{isPositive: true}]},
    ]);
  });

  it('returns to the screen that opened it', async () => {
    await renderPastVisit({visits});
    await pressButton('Increase B inspected');

    await pressButton('Save visit');

    expect(screen.getByText('Visit history')).toBeOnTheScreen();
  });

  it('closes without a confirmation when nothing changed', async () => {
    await renderPastVisit({visits});

    await pressButton('Back');

    expect(screen.getByText('Visit history')).toBeOnTheScreen();
  });

  it('corrects the lab result', async () => {
    const {database} = await renderPastVisit({visits});
    await selectOption('Negative');

    await pressButton('Save visit');

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {samples: [{isPositive: false}]},
    ]);
  });

  it('removes the findings of a visit that becomes refused', async () => {
    const {database} = await renderPastVisit({visits});
    await selectOption('Refused');
    await pressButton('Confirm');

    await pressButton('Save visit');

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toMatchObject([
      {pendingStatus: 'REFUSED', depositCounts: [], samples: []},
    ]);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answering %s to the deletion leaves %i visits', async (answer, expectedCount) => {
    const {database} = await renderPastVisit({visits});
    await pressButton('Delete visit');

    await pressButton(answer);

    expect(await listStoredVisits(database, PAST_WORK_DAY)).toHaveLength(expectedCount);
  });
});
