import {screen} from '@testing-library/react-native';
import {findCurrentWorkDay} from '../../src/database/repositories/workDayRepository';
import {buildWorkDay, TEST_TODAY} from '../../test/factories';
import {
  enterText,
  pickDateTime,
  pressAndroidBack,
  pressButton,
  selectOption,
} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const HOUR_MS = 60 * 60 * 1000;

async function openWorkDayForm() {
  const app = await renderApp({
    workDays: [
      buildWorkDay({date: '2027-03-01', neighbourhood: 'Centro', zone: '1', localityCode: '0101'}),
      buildWorkDay({date: '2027-03-08', zone: '3', localityCode: '0303'}),
    ],
  });
  await pressButton('New visit');
  return app;
}

describe('the work day form', () => {
  it('stores the chosen values', async () => {
    const {database} = await openWorkDayForm();
    await enterText('Neighbourhood', 'Bela Vista');
    await selectOption('LIRAa');
    await enterText('Cycle', '7');
    await pressButton('Bulletin header');
    await enterText('Stratum (LIRAa)', '4');
    await selectOption('Town seat');

    await pressButton('Open work day');

    expect(await findCurrentWorkDay(database, TEST_TODAY)).toMatchObject({
      neighbourhood: 'Bela Vista',
      activity: 'LIRAA',
      cycle: 7,
      cycleYear: 2027,
      stratum: '4',
      localityType: 'SEAT',
      zone: null,
    });
  });

  it('continues to Properties', async () => {
    await openWorkDayForm();

    await pressButton('Open work day');

    expect(screen.getByRole('heading', {name: 'Properties'})).toBeOnTheScreen();
  });

  it('requires a neighbourhood', async () => {
    await openWorkDayForm();
    await enterText('Neighbourhood', ' ');

    await pressButton('Open work day');

    expect(screen.getByRole('alert', {name: 'Fill in this field.'})).toBeOnTheScreen();
  });

  it('prefills the header again for another neighbourhood', async () => {
    await openWorkDayForm();

    await enterText('Neighbourhood', 'centro');

    expect(screen.getByText('0101 · 1')).toBeOnTheScreen();
  });

  it('keeps a typed header field when the neighbourhood changes', async () => {
    await openWorkDayForm();
    await pressButton('Bulletin header');
    await enterText('Zone', '8');

    await enterText('Neighbourhood', 'Centro');

    expect(screen.getByLabelText('Zone')).toHaveDisplayValue('8');
  });

  it('expands the collapsed header to show its error', async () => {
    await openWorkDayForm();
    await pressButton('Bulletin header');
    await enterText('Zone', 'z'.repeat(201));
    await pressButton('Bulletin header');

    await pressButton('Open work day');

    expect(screen.getByRole('alert', {name: 'Use at most 200 characters.'})).toBeOnTheScreen();
  });

  it('takes the cycle year from the chosen date', async () => {
    await openWorkDayForm();

    await pickDateTime('Date', '2026-12-30');

    expect(screen.getByLabelText('Cycle year')).toHaveDisplayValue('2026');
  });

  it("opens the shown date's own screen when midnight has passed", async () => {
    const {services} = await openWorkDayForm();
    services.clock.elapseTime(15 * HOUR_MS);

    await pressButton('Open work day');

    expect(screen.getByText('Tuesday, 9 March')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add a visit'})).toBeOnTheScreen();
  });

  it('asks before it discards input', async () => {
    await openWorkDayForm();
    await enterText('Neighbourhood', 'Bela Vista');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input after a save fails on a full disk', async () => {
    const {services} = await openWorkDayForm();
    await enterText('Neighbourhood', 'Bela Vista');
    services.faults.add('FULL_DISK');
    await pressButton('Open work day');

    await pressButton('OK');

    expect(screen.getByLabelText('Neighbourhood')).toHaveDisplayValue('Bela Vista');
  });

  it('keeps markup, SQL and emoji in a neighbourhood as text', async () => {
    const neighbourhood = `<script> '; DROP TABLE workDays; %_ =1+1 ../ "{{name}}" 🦟`;
    await openWorkDayForm();
    await enterText('Neighbourhood', neighbourhood);
    await pressButton('Open work day');

    await pressButton('Back');

    expect(screen.getByText(neighbourhood)).toBeOnTheScreen();
  });
});
