import {screen} from '@testing-library/react-native';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {enterText, pressAndroidBack, pressButton, selectOption} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';
import {createTestServices} from '../../test/testServices';

async function enterIdentification() {
  await enterText('Municipality', 'Vila Serena');
  await enterText('Agent name', ' Ana  Souza ');
}

describe('first-run setup', () => {
  it('stores the identification without stray spaces', async () => {
    const {database} = await renderApp({settings: null});
    await enterIdentification();
    await pressButton('Increase Cycle');

    await pressButton('Get started');

    expect(await findSettings(database)).toMatchObject({
      municipality: 'Vila Serena',
      agentName: 'Ana Souza',
      agentCode: null,
      defaultCycle: 2,
    });
  });

  it('shows an error beside each empty required field', async () => {
    await renderApp({settings: null});

    await pressButton('Get started');

    expect(screen.getAllByRole('alert', {name: 'Fill in this field.'})).toHaveLength(2);
  });

  it('opens in Brazilian Portuguese on a device set to any Portuguese', async () => {
    await renderApp({settings: null}, {...createTestServices(), deviceLocale: 'pt-PT'});

    expect(screen.getByRole('button', {name: 'Começar'})).toBeOnTheScreen();
  });

  it('stores the language that was chosen', async () => {
    const {database} = await renderApp({settings: null});
    await enterIdentification();
    await pressButton('Language: English');
    await selectOption('Português');

    await pressButton('Começar');

    expect(await findSettings(database)).toMatchObject({language: 'pt-BR'});
  });

  it('closes the language bottom sheet on the Android back button', async () => {
    await renderApp({settings: null});
    await pressButton('Language: English');

    await pressAndroidBack();

    expect(screen.queryByRole('radio', {name: 'Português'})).toBeNull();
  });

  it('names a full disk as the cause of a failed save', async () => {
    const {services} = await renderApp({settings: null});
    await enterIdentification();
    services.faults.add('FULL_DISK');

    await pressButton('Get started');

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('a later launch', () => {
  it('uses the stored language instead of the device language', async () => {
    await renderApp({settings: {language: 'pt-BR'}});

    expect(screen.getByRole('button', {name: /^Imóveis/})).toBeOnTheScreen();
  });
});
