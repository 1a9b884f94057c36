import {screen, waitFor} from '@testing-library/react-native';
import {renderDashboard, selectFilter, shareExport} from '../../test/dashboardScreen';
import {flushUpdates, pressButton} from '../../test/interactions';

describe.each([
  {buttonLabel: 'Export CSV', name: 'Visits_2027-03-09_Ana-Souza.csv', mimeType: 'text/csv'},
  {
    buttonLabel: 'Export XLSX',
    name: 'Visits_2027-03-09_Ana-Souza.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
])('$buttonLabel', ({buttonLabel, name, mimeType}) => {
  it('shares a file named after the date and the agent', async () => {
    const {services} = await renderDashboard([{}]);

    const file = await shareExport(services, buttonLabel);

    expect(file).toMatchObject({name, mimeType});
  });

  it('says so when no visit matches the filters', async () => {
    const {services} = await renderDashboard([{}]);
    await selectFilter('Activity', 'T');

    await pressButton(buttonLabel);

    expect(await screen.findByText('No visits to export')).toBeOnTheScreen();
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  it('reports a full disk', async () => {
    const {services} = await renderDashboard([{}]);
    services.faults.add('FULL_DISK');

    await pressButton(buttonLabel);

    expect(await screen.findByText(/^This phone is out of storage/)).toBeOnTheScreen();
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  it('shares and keeps nothing after Cancel', async () => {
    const {services} = await renderDashboard([{}]);
    services.faults.add('WRITE_STALL');
    await pressButton(buttonLabel);

    await pressButton('Cancel');
    services.faults.clear();

    await waitFor(() => expect(screen.queryByText(/^Creating the/)).not.toBeOnTheScreen());
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('reports neither success nor failure when the share sheet is dismissed', async () => {
    const {services} = await renderDashboard([{}]);
    services.shareSheet.shareFiles.mockResolvedValue(false);

    await pressButton(buttonLabel);
    await waitFor(() => expect(services.shareSheet.shareFiles).toHaveBeenCalled());
    await flushUpdates();

    expect(screen.queryByText(/exported/)).not.toBeOnTheScreen();
  });
});
