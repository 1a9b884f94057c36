import {exportReadings} from '../../src/features/export/utils/exportReadings';
import {createExportContext, parseWorkbook, readWorksheetRows} from '../../test/exportedFiles';
import {buildOvitrap, buildOvitrapReading} from '../../test/factories';
import {parseCsvRows} from '../../test/spreadsheetSupport';

const OVITRAP = buildOvitrap({code: '007'});
const SEED_DATA = {
  ovitraps: [OVITRAP],
  ovitrapReadings: [
    buildOvitrapReading({ovitrapId: OVITRAP.id, collectedOn: '2027-03-02', eggCount: 0}),
    buildOvitrapReading({ovitrapId: OVITRAP.id, eggCount: null, status: 'LOST'}),
  ],
};

describe('exportReadings', () => {
  it('tells zero eggs from no count in the CSV', async () => {
    const context = await createExportContext(SEED_DATA);

    const [path] = await exportReadings(context, 'csv');

    expect(parseCsvRows(await context.fileSystem.readText(path))).toMatchObject([
      {'Data de coleta': '02/03/2027', Ovos: '0'},
      {'Data de coleta': '09/03/2027', Ovos: ''},
    ]);
  });

  it('tells zero eggs from no count in the XLSX', async () => {
    const context = await createExportContext(SEED_DATA);

    const [path] = await exportReadings(context, 'xlsx');

    const workbook = await parseWorkbook(await context.fileSystem.readBytes(path));
    expect(readWorksheetRows(workbook.getWorksheet('Ovitraps')).map(row => row.Ovos)).toEqual([
      0,
      undefined,
    ]);
  });

  it.each(['csv', 'xlsx'] as const)('creates no %s file when there is no reading', async format => {
    expect(await exportReadings(await createExportContext({}), format)).toEqual([]);
  });
});
