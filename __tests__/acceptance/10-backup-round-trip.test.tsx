import {screen} from '@testing-library/react-native';
import {generateDataset} from '../../dev/datasets/storeDataset';
import {createEmptyRecordSet} from '../../src/domain/records';
import {TEST_NOW} from '../../test/factories';
import {enterText, flushUpdates, openHomeLink, pressButton} from '../../test/interactions';
import {readAllRecords} from '../../test/mergeSupport';
import {renderApp} from '../../test/renderApp';

it('restores every record from a backup after all data is deleted', async () => {
  const {database, services} = await renderApp(generateDataset('demo', 1, TEST_NOW));
  const recordsBefore = await readAllRecords(database);
  await openHomeLink('Settings');
  await pressButton(/^Share backup/);
  await screen.findByText('Backup shared.');
  await pressButton(/^Delete all data/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all');
  await pressButton('Restore a backup');
  expect(await readAllRecords(database)).toEqual(createEmptyRecordSet());

  const [backupFile] = services.shareSheet.sharedFiles;
  services.filePicker.queueFile(backupFile.name, backupFile.bytes);
  await pressButton('Choose files');
  await pressButton('Import');

  expect(await screen.findByRole('button', {name: 'New visit'})).toBeOnTheScreen();
  await flushUpdates();
  expect(await readAllRecords(database)).toEqual(recordsBefore);
});
