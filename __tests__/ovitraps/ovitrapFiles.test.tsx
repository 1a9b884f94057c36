import {screen, waitFor} from '@testing-library/react-native';
import {waitForSharedFile} from '../../test/bulletinScreens';
import {openHomeLink, pressButton, selectOption} from '../../test/interactions';
import {buildCountedOvitraps, openOvitraps} from '../../test/ovitrapScenarios';
import {renderApp} from '../../test/renderApp';

async function openFilesMenu(seedData = buildCountedOvitraps([142])) {
  const {services} = await openOvitraps(seedData);
  await pressButton('Import and export');
  return services;
}

describe('the ovitrap files menu', () => {
  it('shares the readings as CSV', async () => {
    const services = await openFilesMenu();

    await pressButton(/Export CSV/);

    expect((await waitForSharedFile(services)).text).toMatch(/OV-1;.*;142/);
  });

  it('shares the readings as XLSX', async () => {
    const services = await openFilesMenu();

    await pressButton(/Export XLSX/);

    expect((await waitForSharedFile(services)).name).toMatch(/\.xlsx$/);
  });

  it('shares the sheet of the chosen week as a PDF', async () => {
    const services = await openFilesMenu();
    await pressButton(/Weekly bulletin/);

    await selectOption('Week 10 of 2027');

    expect(await waitForSharedFile(services)).toMatchObject({
      mimeType: 'application/pdf',
      text: expect.stringContaining('OV-1'),
    });
  });

  it('names a full disk as the cause of a failed export', async () => {
    const services = await openFilesMenu();
    services.faults.add('FULL_DISK');

    await pressButton(/Export CSV/);

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
  });

  it('shows no error when the share sheet is cancelled', async () => {
    const {shareSheet} = await openFilesMenu();
    shareSheet.shareFiles.mockResolvedValue(false);

    await pressButton(/Export CSV/);

    await waitFor(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
    expect(screen.getByRole('button', {name: 'Import and export'})).toBeOnTheScreen();
  });

  it('lists the weeks after an earlier read has failed', async () => {
    const {services} = await renderApp(buildCountedOvitraps([142]));
    services.faults.add('READ_FAILURE');
    await openHomeLink('Ovitraps');
    services.faults.delete('READ_FAILURE');
    await pressButton('Import and export');

    await pressButton(/Weekly bulletin/);

    expect(screen.getByRole('radio', {name: 'Week 10 of 2027'})).toBeOnTheScreen();
  });

  it('offers no export before the first reading', async () => {
    await openFilesMenu(buildCountedOvitraps([]));

    expect(screen.queryByRole('button', {name: /Export CSV/})).toBeNull();
  });
});
