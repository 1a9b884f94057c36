import {screen} from '@testing-library/react-native';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {enterText, openHomeLink, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

async function openDeletionDialog() {
  const app = await renderApp();
  await openHomeLink('Settings');
  await pressButton(/^Delete all data/);
  return app;
}

async function confirmDeletion(keyword = 'DELETE') {
  await enterText('Type DELETE to confirm', keyword);
  await pressButton('Delete all');
}

describe('Delete all data', () => {
  it('returns to first-run setup', async () => {
    await openDeletionDialog();

    await confirmDeletion();

    expect(await screen.findByRole('button', {name: 'Restore a backup'})).toBeOnTheScreen();
  });

  it.each(['', 'DELET', 'APAGAR'])('does not accept "%s" in English', async keyword => {
    const {database} = await openDeletionDialog();

    await confirmDeletion(keyword);

    expect(screen.getByText('Type the word DELETE to continue.')).toBeOnTheScreen();
    expect(await findSettings(database)).not.toBeNull();
  });

  it.each(['APAGAR', 'apagar ', 'DELETE'])('accepts "%s" in Portuguese', async keyword => {
    await renderApp({settings: {language: 'pt-BR'}});
    await openHomeLink('Configurações');
    await pressButton(/^Apagar todos os dados/);
    await enterText('Digite APAGAR para confirmar', keyword);

    await pressButton('Apagar tudo');

    expect(await screen.findByRole('button', {name: 'Restaurar um backup'})).toBeOnTheScreen();
  });

  it('removes the cached copy of the backup that it offered', async () => {
    const {services} = await openDeletionDialog();
    await pressButton('Back up first');
    await screen.findByText('Last backup: 09/03/2027 09:42');

    await confirmDeletion();

    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('still shows that there is no backup when the share sheet is cancelled', async () => {
    const {services} = await openDeletionDialog();
    services.shareSheet.shareFiles.mockResolvedValueOnce(false);

    await pressButton('Back up first');

    await screen.findByRole('button', {name: 'Back up first', busy: false});
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('needs no free disk space', async () => {
    const {services} = await openDeletionDialog();
    services.faults.add('FULL_DISK');

    await confirmDeletion();

    expect(await screen.findByRole('button', {name: 'Restore a backup'})).toBeOnTheScreen();
  });

  it('opens the data again after the files could not be deleted', async () => {
    const {services} = await openDeletionDialog();
    jest.spyOn(services.databaseDriver, 'deleteAllFiles').mockRejectedValue(new Error('EIO'));
    await confirmDeletion();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', {name: 'Ana Souza'})).toBeOnTheScreen();
  });
});
