import {screen} from '@testing-library/react-native';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {createEmptyRecordSet} from '../../src/domain/records';
import {TEST_NOW} from '../../test/factories';
import {enterText, flushUpdates, openHomeLink, pressButton} from '../../test/interactions';
import {readAllRecords} from '../../test/mergeSupport';
import {renderApp} from '../../test/renderApp';
import {openTestDatabase} from '../../test/testDatabase';

it('restores every record from a backup after all data is deleted', async () => {
  const {services} = await renderApp(generateDataset('demo', 1, TEST_NOW));
  // Deleting all data replaces the database file, so each read opens its own connection.
  const readRecords = async () =>
    readAllRecords(await openTestDatabase({settings: null}, services));
  const recordsBefore = await readRecords();
  await openHomeLink('Settings');
  await pressButton(/^Share backup/);
  await screen.findByText('Backup shared');
  await pressButton(/^Delete all data/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all');
  await pressButton('Restore a backup');
  expect(await readRecords()).toEqual(createEmptyRecordSet());

  const [backupFile] = services.shareSheet.sharedFiles;
  services.filePicker.queueFile(backupFile.name, backupFile.bytes);
  await pressButton('Choose files');
  await pressButton('Import');

  expect(await screen.findByRole('button', {name: 'New visit'})).toBeOnTheScreen();
  await flushUpdates();
  expect(await readRecords()).toEqual(recordsBefore);
});
