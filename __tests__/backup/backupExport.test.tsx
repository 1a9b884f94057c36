import {screen, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {findSettings} from '../../src/database/repositories/settingsRepository';
import {buildProperty, TEST_NOW} from '../../test/factories';
import {openHomeLink, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const REMINDER = /has no backup/;

async function renderSettings() {
  const app = await renderApp();
  await openHomeLink('Settings');
  return app;
}

describe('the backup section', () => {
  it.each([/^Share backup/, /^Save to device/])('shows the date after %s', async buttonName => {
    await renderSettings();

    await pressButton(buttonName);

    expect(await screen.findByText('9 Mar 2027 at 09:42')).toBeOnTheScreen();
  });

  it('passes a named JSON file to the save dialog', async () => {
    const {services} = await renderSettings();

    await pressButton(/^Save to device/);

    await screen.findByText('Backup saved');
    expect(services.filePicker.savedFiles).toMatchObject([
      {name: 'Tubito-backup_2027-03-09_09-42_Ana-Souza.json', mimeType: 'application/json'},
    ]);
  });

  it.each([/^Share backup/, /^Save to device/])(
    'records no backup when %s is dismissed',
    async buttonName => {
      const {database, services} = await renderSettings();
      services.shareSheet.shareFiles.mockResolvedValue(false);
      services.filePicker.saveFile.mockResolvedValue(false);

      await pressButton(buttonName);

      expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
      expect(await findSettings(database)).toMatchObject({lastBackupAt: null});
    },
  );

  it('names a full disk and records no backup', async () => {
    const {database, services} = await renderSettings();
    services.faults.add('FULL_DISK');

    await pressButton(/^Share backup/);

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    expect(await findSettings(database)).toMatchObject({lastBackupAt: null});
  });

  it('leaves no file when the export is cancelled', async () => {
    const {services} = await renderSettings();
    services.faults.add('WRITE_STALL');
    await pressButton(/^Share backup/);

    await pressButton('Cancel');
    services.faults.clear();

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
    expect(services.fileSystem.listPaths()).toEqual([]);
  });
});

describe('the reminder on Home', () => {
  it('is absent for recent work', async () => {
    await renderApp({properties: [buildProperty({updatedAt: TEST_NOW - millisecondsInDay})]});

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('is hidden after the backup that it offers', async () => {
    await renderApp({properties: [buildProperty({updatedAt: TEST_NOW - 8 * millisecondsInDay})]});
    await pressButton(REMINDER);

    await pressButton(/^Share backup/);

    await screen.findByText('Backup shared');
    await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
  });
});
