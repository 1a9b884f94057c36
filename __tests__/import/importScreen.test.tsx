import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {buildProperty, TEST_NOW} from '../../test/factories';
import {renderImportPreview} from '../../test/importSupport';
import {enterText, flushUpdates, pressButton} from '../../test/interactions';
import {
  buildVisitWithParents,
  countLiveRecords,
  createBackupText,
  readAllRecords,
} from '../../test/mergeSupport';
import {renderApp} from '../../test/renderApp';
import {openTestDatabase} from '../../test/testDatabase';

const {visit, records} = buildVisitWithParents();

async function createAgentBackup(recordSet, {now = TEST_NOW, ...settings} = {}) {
  const seedData = {...recordSet, settings: {agentName: 'Bruno Lima', ...settings}};
  return createBackupText(await openTestDatabase(seedData), now);
}

async function confirmImport(buttonName = 'Import') {
  await pressButton(buttonName);
  await screen.findByText('Import complete');
  await flushUpdates();
}

describe('the preview of a backup', () => {
  it('names the agent and the date', async () => {
    await renderImportPreview({'a.json': await createAgentBackup(records)});

    expect(await screen.findByText('Backup from Bruno Lima')).toBeOnTheScreen();
    expect(screen.getByText('Vila Serena · 9 Mar 2027 at 09:42')).toBeOnTheScreen();
  });

  it('counts the records before anything is stored', async () => {
    const {database} = await renderImportPreview({'a.json': await createAgentBackup(records)});

    expect(
      await screen.findByLabelText('Visits: 1 new, 0 updated, 0 unchanged, 0 deleted'),
    ).toBeOnTheScreen();
    expect(await countLiveRecords(database)).toMatchObject({visits: 0});
  });

  it('says when the phone already has everything', async () => {
    await renderImportPreview({'a.json': await createAgentBackup(records)}, records);

    expect(await screen.findByText(/^Nothing new/)).toBeOnTheScreen();
  });

  it('lists the visits that will be deleted', async () => {
    const visits = [{...visit, deletedAt: TEST_NOW, updatedAt: TEST_NOW}];
    await renderImportPreview({'a.json': await createAgentBackup({...records, visits})}, records);

    await pressButton('1 visit deleted by the agent will also be deleted here.');

    expect(await screen.findByText('9 Mar 2027 · 08:00 · Ana Souza')).toBeOnTheScreen();
  });

  it('warns of a file from a phone whose clock is a year ahead', async () => {
    const text = await createAgentBackup(records, {now: TEST_NOW + 365 * millisecondsInDay});

    await renderImportPreview({'a.json': text});

    expect(await screen.findByText(/dated in the future/)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it("merges several agents' files at once", async () => {
    const {database} = await renderImportPreview({
      'a.json': await createAgentBackup(records),
      'b.json': await createAgentBackup(buildVisitWithParents().records),
    });

    await confirmImport();

    expect(await countLiveRecords(database)).toMatchObject({visits: 2});
  });

  it('names the cause for a rejected file and takes the others', async () => {
    const text = await createAgentBackup(records);
    const {database} = await renderImportPreview({'cut.json': text.slice(0, 200), 'a.json': text});
    expect(await screen.findByText(/incomplete or damaged/)).toBeOnTheScreen();

    await confirmImport();

    expect(await countLiveRecords(database)).toMatchObject({visits: 1});
  });

  it('is not offered when every file is rejected', async () => {
    await renderImportPreview({'a.csv': ''});

    await screen.findByText('This file is empty.');
    expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
  });

  it('stays on the list of file types when the picker is cancelled', async () => {
    await renderImportPreview({});

    expect(screen.getByText('What you can import')).toBeOnTheScreen();
  });

  it('can be repeated after a full disk', async () => {
    const {database, services} = await renderImportPreview({
      'a.json': await createAgentBackup(records),
    });
    await screen.findByText('Backup from Bruno Lima');
    services.faults.add('FULL_DISK');
    await pressButton('Import');
    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    services.faults.clear();
    await pressButton('OK');

    await confirmImport();

    expect(await readAllRecords(database)).toMatchObject(records);
  });

  it('stores nothing when it is cancelled', async () => {
    const {database, services} = await renderImportPreview({
      'a.json': await createAgentBackup(records),
    });
    await screen.findByText('Backup from Bruno Lima');
    services.faults.add('WRITE_STALL');
    await pressButton('Import');

    await pressButton('Cancel');
    services.faults.clear();

    await screen.findByRole('button', {name: 'Import', busy: false});
    expect(await countLiveRecords(database)).toMatchObject({properties: 0, visits: 0});
  });

  it("opens Home in the backup's language before first-run setup", async () => {
    const text = await createAgentBackup(records, {language: 'pt-BR'});
    const {services} = await renderApp({settings: null});
    await pressButton('Restore a backup');
    services.filePicker.queueFile('a.json', text);
    await pressButton('Choose files');

    await pressButton('Import');

    expect(await screen.findByRole('button', {name: 'Nova visita'})).toBeOnTheScreen();
    await flushUpdates();
  });
});

describe('the preview of a spreadsheet', () => {
  const LIST_WITH_ERROR = 'Bairro;Rua;Número;Quadra\nCentro;Rua A;1;7\nCentro;;2;7';

  it('names the ignored columns', async () => {
    await renderImportPreview({'rg.csv': 'Bairro;Rua;Número;Quadra;CEP\nCentro;Rua A;1;7;30000'});

    expect(await screen.findByText('Column ignored: CEP')).toBeOnTheScreen();
  });

  it('lists an invalid row by its line and column', async () => {
    await renderImportPreview({'rg.csv': LIST_WITH_ERROR});

    await pressButton('1 row has an error and cannot be imported.');

    expect(await screen.findByText('Line 3 · Rua')).toBeOnTheScreen();
  });

  it('imports the valid rows when the user chooses to', async () => {
    const {database} = await renderImportPreview({'rg.csv': LIST_WITH_ERROR});

    await confirmImport('Import valid rows');

    expect((await readAllRecords(database)).properties).toMatchObject([{number: '1'}]);
  });

  it('asks for the block of a list that has no block column', async () => {
    const {database} = await renderImportPreview({'rg.csv': 'Bairro;Rua;Número\nCentro;Rua A;1'});
    await enterText('Block', ' 007 ');
    await pressButton('Use this block');

    await confirmImport();

    expect((await readAllRecords(database)).properties).toMatchObject([{block: '007'}]);
  });

  it('lists the values that differ from those on the phone', async () => {
    const text = 'Bairro;Rua;Número;Quadra;Tipo\nJardim Aurora;Rua das Acácias;148;12;C';
    await renderImportPreview({'rg.csv': text}, {properties: [buildProperty()]});

    await pressButton(/^1 property differs/);

    expect(
      await screen.findByText(/Property type: stays Residence \(spreadsheet: Business\)/),
    ).toBeOnTheScreen();
  });
});
