import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {listReadingsWithOvitraps} from '../../src/database/repositories/ovitrapReadingRepository';
import {buildOvitrap} from '../../test/factories';
import {
  enterText,
  pickDateTime,
  pressAndroidBack,
  pressButton,
  selectOption,
  setAppState,
} from '../../test/interactions';
import {buildCountedOvitraps, openOvitraps} from '../../test/ovitrapScenarios';

async function startReadings() {
  const app = await openOvitraps({
    ovitraps: [buildOvitrap({code: 'OV-1'}), buildOvitrap({code: 'OV-2'})],
  });
  await pressButton('Record readings');
  return app;
}

async function openOvitrapWithReading() {
  const app = await openOvitraps(buildCountedOvitraps([12]));
  await pressButton(/^OV-1,/);
  return app;
}

async function submitCount(eggCount, buttonName = 'Save') {
  await enterText('Egg count', eggCount);
  await pressButton(buttonName);
}

describe('a new reading', () => {
  it('records each ovitrap in turn with "Save and next", on the date chosen once', async () => {
    const {database} = await startReadings();
    await pickDateTime('Collection date', '2027-03-08');

    await submitCount('14', 'Save and next');
    await submitCount('0', 'Save and next');

    expect(await listReadingsWithOvitraps(database)).toMatchObject([
      {ovitrap: {code: 'OV-1'}, collectedOn: '2027-03-08', eggCount: 14},
      {ovitrap: {code: 'OV-2'}, collectedOn: '2027-03-08', eggCount: 0},
    ]);
    expect(
      screen.getByText('OV-2 saved. Every ovitrap has a reading that week.'),
    ).toBeOnTheScreen();
  });

  it('rejects an empty count', async () => {
    await startReadings();

    await pressButton('Save');

    expect(
      screen.getByRole('alert', {name: 'Enter the number of eggs, or 0 if there were none.'}),
    ).toBeOnTheScreen();
  });

  it('stores no count for a lost ovitrap', async () => {
    const {database} = await startReadings();
    await enterText('Egg count', '0');
    await selectOption('Lost');

    await pressButton('Save');

    expect(await listReadingsWithOvitraps(database)).toMatchObject([
      {status: 'LOST', eggCount: null},
    ]);
  });

  it('keeps the date on screen when midnight passes', async () => {
    const {database, services} = await startReadings();
    services.clock.shiftWallClock(millisecondsInDay);
    await setAppState('active');

    await submitCount('5');

    expect(await listReadingsWithOvitraps(database)).toMatchObject([{collectedOn: '2027-03-09'}]);
  });

  it('keeps the typed count when the disk is full', async () => {
    const {services} = await startReadings();
    services.faults.add('FULL_DISK');

    await submitCount('14', 'Save and next');
    await pressButton('OK');

    expect(screen.getByRole('heading', {name: 'Reading of OV-1'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Egg count')).toHaveDisplayValue('14');
  });

  it('asks before the back button discards a typed count', async () => {
    await startReadings();
    await enterText('Egg count', '14');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Replace', 30],
    ['Cancel', 12],
  ])('on a date that has a reading, %s leaves %i eggs', async (answer, eggCount) => {
    const {database} = await openOvitrapWithReading();
    await pressButton('Record reading');
    await submitCount('30');

    await pressButton(answer);

    expect(await listReadingsWithOvitraps(database)).toMatchObject([{eggCount}]);
  });
});

describe('a saved reading', () => {
  it('shows its edited count in the chart', async () => {
    await openOvitrapWithReading();
    await pressButton('9 Mar 2027: 12 eggs');

    await submitCount('21');

    expect(screen.getByRole('img', {name: '9 Mar: 21 eggs'})).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await openOvitrapWithReading();
    await pressButton('9 Mar 2027: 12 eggs');
    await pressButton('Delete reading');

    await pressButton('Delete');

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });
});
