import {screen} from '@testing-library/react-native';
import {sql} from '../../src/database/kysely';
import {flushUpdates, pressButton} from '../../test/interactions';
import {buildVisitWithParents, createBackupText, readAllRecords} from '../../test/mergeSupport';
import {launchApp} from '../../test/renderApp';
import {openTestDatabase} from '../../test/testDatabase';
import {createTestServices} from '../../test/testServices';

const {records} = buildVisitWithParents();

async function launchWithLostKey() {
  const services = createTestServices();
  const database = await openTestDatabase({settings: {agentName: 'Ana Souza'}}, services);
  await database.destroy();
  services.faults.add('KEY_LOSS');
  jest.spyOn(services.databaseDriver, 'archiveDatabaseFile');
  await launchApp(services);
  return services;
}

async function pickBackup(services, editText = text => text) {
  const database = await openTestDatabase({...records, settings: {agentName: 'Bruno Lima'}});
  services.filePicker.queueFile('backup.json', editText(await createBackupText(database)));
  await pressButton('Restore a backup');
}

describe('a database whose key is gone', () => {
  afterEach(flushUpdates);

  it('offers a restore, and opens as it was when the key returns', async () => {
    const services = await launchWithLostKey();
    expect(screen.getByRole('button', {name: 'Restore a backup'})).toBeOnTheScreen();
    services.faults.clear();

    await pressButton('Try again');

    expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
  });

  it('is replaced by a confirmed backup', async () => {
    const services = await launchWithLostKey();
    await pickBackup(services);

    await pressButton('Restore');

    await screen.findByText('Bruno Lima');
    await flushUpdates();
    const database = await openTestDatabase({settings: null}, services);
    expect(await readAllRecords(database)).toMatchObject(records);
  });

  it('is not renamed for a damaged backup', async () => {
    const services = await launchWithLostKey();

    await pickBackup(services, text => text.slice(0, -20));

    expect(await screen.findByText(/incomplete or damaged/)).toBeOnTheScreen();
    expect(services.databaseDriver.archiveDatabaseFile).not.toHaveBeenCalled();
  });

  it('is not renamed when the restore is declined', async () => {
    const services = await launchWithLostKey();
    await pickBackup(services);
    await screen.findByText('Restore the backup of Bruno Lima?');

    await pressButton('Cancel');

    expect(services.databaseDriver.archiveDatabaseFile).not.toHaveBeenCalled();
  });

  it('offers the restore again after a full disk interrupts it', async () => {
    const services = await launchWithLostKey();
    await pickBackup(services);
    await screen.findByText('Restore the backup of Bruno Lima?');
    services.faults.add('FULL_DISK');

    await pressButton('Restore');

    await screen.findByText('Get started', {includeHiddenElements: true});
    expect(screen.getByText(/This phone is out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByRole('button', {name: 'Restore a backup'})).toBeOnTheScreen();
  });

  it('leads to first-run setup when a user with no backup confirms', async () => {
    await launchWithLostKey();
    await pressButton('I have no backup');

    await pressButton('Start again');

    expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
  });

  it('is not renamed when starting again is declined', async () => {
    const services = await launchWithLostKey();
    await pressButton('I have no backup');

    await pressButton('Cancel');

    expect(services.databaseDriver.archiveDatabaseFile).not.toHaveBeenCalled();
  });
});

it('offers no way to replace a database of a newer version', async () => {
  const services = createTestServices();
  await sql`pragma user_version = 99`.execute(await openTestDatabase({}, services));

  await launchApp(services);

  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});
