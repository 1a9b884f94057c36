import {screen, waitForElementToBeRemoved} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {getSettings} from '../../src/database/repositories/settingsRepository';
import {
  enterText,
  flushUpdates,
  pressAndroidBack,
  pressButton,
  setAppState,
} from '../../test/interactions';
import {enterPin, renderLockedApp, TEST_PIN} from '../../test/pinInteractions';
import {renderApp, restartApp} from '../../test/renderApp';
import type {TestServices} from '../../test/testServices';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

async function runInBackground(services: TestServices, durationMs: number) {
  await setAppState('background');
  services.clock.elapseTime(durationMs);
  await setAppState('active');
}

async function openEditedForm() {
  const {services} = await renderLockedApp();
  await enterPin(TEST_PIN);
  await pressButton('New visit');
  await enterText('Neighbourhood', 'Bela Vista');
  return services;
}

async function failFifthAttempt() {
  const {services} = await renderLockedApp({settings: {failedPinAttemptCount: 4}});
  await enterPin('0000');
  return services;
}

async function finishDelay(services: TestServices) {
  services.clock.elapseTime(30_000);
  await waitForElementToBeRemoved(() => screen.queryByText('Too many wrong attempts'));
  await flushUpdates();
}

describe('the lock', () => {
  it('hides Home from screen readers at launch', async () => {
    await renderLockedApp();

    expect(screen.queryByRole('button', {name: 'New visit'})).toBeNull();
  });

  it('opens with the correct PIN', async () => {
    await renderLockedApp();

    await enterPin(TEST_PIN);

    expect(screen.getByRole('button', {name: 'New visit'})).toBeOnTheScreen();
  });

  it('reports a wrong PIN', async () => {
    await renderLockedApp();

    await enterPin('0000');

    expect(screen.getByRole('alert', {name: 'Wrong PIN. Try again.'})).toBeOnTheScreen();
  });

  it('lets a mistyped digit be deleted', async () => {
    await renderLockedApp();
    await pressButton('9');

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('No digits entered')).toBeOnTheScreen();
  });

  it('checks no PIN while a full disk prevents counting the attempt', async () => {
    const {services} = await renderLockedApp();
    services.faults.add('FULL_DISK');

    await enterPin(TEST_PIN);

    expect(screen.getByText(/This phone is out of storage/)).toBeOnTheScreen();
  });

  it('opens with the correct PIN once the disk has free space again', async () => {
    const {services} = await renderLockedApp();
    services.faults.add('FULL_DISK');
    await enterPin(TEST_PIN);
    await pressButton('OK');
    services.faults.clear();

    await enterPin(TEST_PIN);

    expect(screen.getByRole('button', {name: 'New visit'})).toBeOnTheScreen();
  });
});

describe('a return from the background', () => {
  it('does not lock after 4 minutes', async () => {
    await runInBackground(await openEditedForm(), 4 * MINUTE_MS);

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  it('locks after 5 minutes', async () => {
    await runInBackground(await openEditedForm(), 5 * MINUTE_MS);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('does not lock when no PIN is set', async () => {
    const {services} = await renderApp();

    await runInBackground(services, 60 * MINUTE_MS);

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  it('locks when the clock was set back in the background', async () => {
    const {clock} = await openEditedForm();
    await setAppState('background');
    clock.elapseTime(10 * MINUTE_MS);
    clock.shiftWallClock(-10 * MINUTE_MS);

    await setAppState('active');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('keeps the input of the covered form', async () => {
    await runInBackground(await openEditedForm(), 5 * MINUTE_MS);

    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Neighbourhood')).toHaveDisplayValue('Bela Vista');
  });

  it('closes the keyboard of the covered form', async () => {
    const services = await openEditedForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await runInBackground(services, 5 * MINUTE_MS);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('does not pass the back button to the covered form', async () => {
    await runInBackground(await openEditedForm(), 5 * MINUTE_MS);

    await pressAndroidBack();

    expect(screen.queryByText('Discard your changes?', {includeHiddenElements: true})).toBeNull();
  });

  it('covers an open dialog', async () => {
    const services = await openEditedForm();
    await pressButton('Back');

    await runInBackground(services, 5 * MINUTE_MS);

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('the attempt delay', () => {
  it('disables the keypad after the fifth wrong PIN', async () => {
    await failFifthAttempt();

    expect(screen.getByRole('button', {name: '1'})).toBeDisabled();
  });

  it('survives a restart with the clock a year ahead', async () => {
    const services = await failFifthAttempt();
    services.clock.shiftWallClock(YEAR_MS);

    await restartApp(services);

    expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
  });

  it('ends on time with the clock a year back', async () => {
    const services = await failFifthAttempt();
    services.clock.shiftWallClock(-YEAR_MS);

    await finishDelay(services);

    expect(screen.getByRole('button', {name: '1'})).toBeEnabled();
  });

  it('does not return after a restart once it has ended', async () => {
    const services = await failFifthAttempt();
    await finishDelay(services);

    await restartApp(services);

    expect(screen.getByRole('button', {name: '1'})).toBeEnabled();
  });

  it('doubles after the next wrong PIN', async () => {
    await finishDelay(await failFifthAttempt());

    await enterPin('0000');

    expect(screen.getByText('Try again in 1:00')).toBeOnTheScreen();
  });

  it('is reset by the correct PIN', async () => {
    const {database} = await renderLockedApp({settings: {failedPinAttemptCount: 4}});

    await enterPin(TEST_PIN);

    expect(await getSettings(database)).toMatchObject({
      failedPinAttemptCount: 0,
      pendingPinDelayMs: 0,
    });
  });
});

describe('a forgotten PIN', () => {
  it('offers no backup, which would expose the data', async () => {
    await renderLockedApp();

    await pressButton('I forgot my PIN');

    expect(screen.queryByRole('button', {name: 'Back up first'})).toBeNull();
  });

  it('leads through deletion to the restore offer, past a covered dialog', async () => {
    const services = await openEditedForm();
    await pressButton('Back');
    await runInBackground(services, 5 * MINUTE_MS);
    await pressButton('I forgot my PIN');
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete all');

    expect(await screen.findByRole('button', {name: 'Restore a backup'})).toBeOnTheScreen();
  });
});
