import {screen} from '@testing-library/react-native';
import {getSettings} from '../../src/database/repositories/settingsRepository';
import {getWorkDay} from '../../src/database/repositories/workDayRepository';
import {buildWorkDay} from '../../test/factories';
import {
  enterText,
  openHomeLink,
  pressAndroidBack,
  pressButton,
  pressControl,
  selectOption,
} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const workDay = buildWorkDay();

async function openSettings() {
  const app = await renderApp({workDays: [workDay]});
  await openHomeLink('Settings');
  return app;
}

async function saveIdentificationField(label: string, text: string) {
  await pressButton(/^Ana Souza/);
  await enterText(label, text);
  await pressButton('Save');
}

describe('Settings', () => {
  it('changes the language at once', async () => {
    await openSettings();
    await pressButton(/^Language/);

    await selectOption('Português');

    expect(screen.getByRole('heading', {name: 'Configurações'})).toBeOnTheScreen();
  });

  it('turns the street map on', async () => {
    const {database} = await openSettings();

    await pressControl('switch', 'Street map');

    expect(await getSettings(database)).toMatchObject({isBaseMapEnabled: true});
  });

  it('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});

describe('the identification form', () => {
  it('stores the state in capitals', async () => {
    await openSettings();

    await saveIdentificationField('State (optional)', ' mg');

    expect(screen.getByText('Municipality · MG')).toBeOnTheScreen();
  });

  it('rejects an unknown state', async () => {
    await openSettings();

    await saveIdentificationField('State (optional)', 'Minas');

    expect(screen.getByRole('alert', {name: /two letters/})).toBeOnTheScreen();
  });

  it('keeps the input after a save fails on a full disk', async () => {
    const {services} = await openSettings();
    services.faults.add('FULL_DISK');
    await saveIdentificationField('Cycle', '7');

    await pressButton('OK');

    expect(screen.getByLabelText('Cycle')).toHaveDisplayValue('7');
  });

  it.each([
    ['Correct 1 work day', 'Ana de Souza'],
    ['Keep them as they are', 'Ana Souza'],
  ])('after a new name and "%s", leaves the work day to %s', async (answer, agentName) => {
    const {database} = await openSettings();
    await saveIdentificationField('Agent name', 'Ana de Souza');

    await pressButton(answer);

    expect(await getSettings(database)).toMatchObject({agentName: 'Ana de Souza'});
    expect(await getWorkDay(database, workDay.id)).toMatchObject({agentName});
  });

  it('saves nothing when the correction offer is dismissed', async () => {
    const {database} = await openSettings();
    await saveIdentificationField('Agent name', 'Ana de Souza');

    await pressAndroidBack();

    expect(await getSettings(database)).toMatchObject({agentName: 'Ana Souza'});
  });
});
