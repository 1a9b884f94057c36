/** @jest-environment ./test/TimeZoneEnvironment.js */
import {screen} from '@testing-library/react-native';
import {waitForSharedFile} from '../../test/bulletinScreens';
import {shareExport} from '../../test/dashboardScreen';
import {parseWorkbook, readWorksheetRows} from '../../test/exportedFiles';
import {openHomeLink, pressButton} from '../../test/interactions';
import {renderApp, restartApp} from '../../test/renderApp';
import {parseCsvRows} from '../../test/spreadsheetSupport';
import {createTestServices} from '../../test/testServices';
import {HOUSE, WORK_DAY} from '../../test/visitRecords';
import {startVisit} from '../../test/visitScreens';

declare function setTimeZone(timeZone: string): void;

// Each instant is 22:30 on 9 March in its zone, when the date in UTC is already 10 March.
describe.each([
  {timeZone: 'America/Sao_Paulo', instant: '2027-03-10T01:30:00Z'},
  {timeZone: 'America/Rio_Branco', instant: '2027-03-10T03:30:00Z'},
])('a visit saved at 22:30 in $timeZone', ({timeZone, instant}) => {
  async function saveLateVisit() {
    setTimeZone(timeZone);
    const services = createTestServices();
    services.clock.shiftWallClock(Date.parse(instant) - services.clock.getTimestamp());
    await renderApp({properties: [HOUSE], workDays: [WORK_DAY]}, services);
    await openHomeLink('Properties');
    await startVisit();
    await pressButton('Save visit');
    await restartApp(services);
    return services;
  }

  it('counts under its local date on Home', async () => {
    await saveLateVisit();

    expect(screen.getByText('Tuesday, 9 March')).toBeOnTheScreen();
    expect(screen.getByLabelText('Visits today: 1')).toBeOnTheScreen();
  });

  it('has its local date and time in the FAD-01', async () => {
    const services = await saveLateVisit();
    await openHomeLink('Bulletins');

    await pressButton('Generate FAD-01 PDF');

    const {text} = await waitForSharedFile(services);
    expect(text).toMatch(/09\/03\/2027.*22:30/s);
  });

  it('has its local date and time in the CSV', async () => {
    const services = await saveLateVisit();
    await openHomeLink('Dashboard');

    const {text} = await shareExport(services, 'Export CSV');

    expect(parseCsvRows(text)).toMatchObject([{Date: '09/03/2027', 'Entry time': '22:30'}]);
  });

  it('has its local date and time in the XLSX', async () => {
    const services = await saveLateVisit();
    await openHomeLink('Dashboard');

    const {bytes} = await shareExport(services, 'Export XLSX');

    const [worksheet] = (await parseWorkbook(bytes)).worksheets;
    expect(readWorksheetRows(worksheet)).toMatchObject([
      {Date: new Date('2027-03-09T00:00Z'), 'Entry time': new Date('1899-12-30T22:30Z')},
    ]);
  });
});
