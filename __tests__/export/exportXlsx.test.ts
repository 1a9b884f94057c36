import path from 'node:path';
import type {Language} from '../../src/domain/codes';
import type {VisitFilter} from '../../src/domain/indicators/VisitFilter';
import {exportXlsx} from '../../src/features/export/utils/exportVisits';
import {writeXlsxFiles} from '../../src/features/export/utils/writeSpreadsheets';
import {defineColumn} from '../../src/formats/spreadsheets/columns/Column';
import {CancellationError} from '../../src/shared/utils/errors';
import {createExportContext, parseWorkbook, readWorksheetRows} from '../../test/exportedFiles';
import {buildDepositCount, buildTreatment} from '../../test/factories';
import {
  buildVisitRecords,
  describeSurvey,
  type VisitDescription,
} from '../../test/indicatorRecords';

async function exportWorkbook(
  descriptions: VisitDescription[],
  filter: VisitFilter = {},
  language: Language = 'en',
) {
  const context = await createExportContext({
    ...buildVisitRecords(descriptions),
    settings: {language},
  });
  const [filePath] = await exportXlsx(context, filter);
  return parseWorkbook(await context.fileSystem.readBytes(filePath));
}

async function exportVisitRow(description: VisitDescription) {
  const workbook = await exportWorkbook([description]);
  return readWorksheetRows(workbook.getWorksheet('Visits'))[0];
}

describe('the Visits worksheet', () => {
  it('stores the date and the entry time as dates', async () => {
    const row = await exportVisitRow({entryTime: '08:17'});

    expect(row).toMatchObject({
      Date: new Date('2027-03-09T00:00Z'),
      'Entry time': new Date('1899-12-30T08:17Z'),
    });
  });

  it('stores counts, quantities and coordinates as numbers', async () => {
    const row = await exportVisitRow({
      latitude: -19.9185,
      longitude: -43.9387,
      depositCounts: [buildDepositCount({category: 'A2', inspectedCount: 3})],
      treatment: buildTreatment({larvicideGrams: 0.5}),
    });

    expect(row).toMatchObject({A2: 3, 'Larvicide (g)': 0.5, Latitude: -19.9185});
  });

  it('leaves a zero count empty', async () => {
    expect(await exportVisitRow({})).not.toHaveProperty('A1');
  });

  it('keeps the leading zeros of a block', async () => {
    expect(await exportVisitRow({property: {block: '007'}})).toMatchObject({Block: '007'});
  });

  it.each(['=1+1', '<script>&amp;', '\'; DROP TABLE "visits"', 'Rua A\nFundos 🦟'])(
    'stores the street %j as text',
    async street => {
      expect(await exportVisitRow({property: {street}})).toMatchObject({Street: street});
    },
  );

  it('has a bold, frozen header with a filter over every row', async () => {
    const worksheet = (await exportWorkbook([{}, {}])).getWorksheet('Visits');

    expect(worksheet.getCell('A1').font.bold).toBe(true);
    expect(worksheet.views).toMatchObject([{state: 'frozen', ySplit: 1}]);
    expect(worksheet.autoFilter).toBe('A1:AU3');
  });
});

describe('the summary worksheets', () => {
  const descriptions = [
    ...describeSurvey(4, 1, {property: {neighbourhood: 'Centro'}}),
    {pendingStatus: 'CLOSED' as const, workDay: {agentName: 'Bruno Lima'}},
  ];

  it.each([
    ['en', ['Visits', 'Summary', 'By neighbourhood', 'By agent']],
    ['pt-BR', ['Visitas', 'Resumo', 'Por bairro', 'Por agente']],
  ] as const)('are named in %s', async (language, expectedNames) => {
    const workbook = await exportWorkbook([{}], {}, language);

    expect(workbook.worksheets.map(worksheet => worksheet.name)).toEqual(expectedNames);
  });

  it('state the filters and their indicators', async () => {
    const workbook = await exportWorkbook(descriptions, {
      neighbourhood: 'Centro',
      startDate: '2027-03-01',
    });

    const lines = workbook.getWorksheet('Summary').getSheetValues().filter(Boolean);
    expect(Object.fromEntries(lines.map(line => line.slice(1)))).toMatchObject({
      From: new Date('2027-03-01T00:00Z'),
      Neighbourhood: 'Centro',
      Agent: 'All agents',
      Visits: 4,
      'Building Infestation Index': 25,
      'Risk level': 'Risk',
    });
  });

  it.each([
    [
      'By neighbourhood',
      [
        {Neighbourhood: 'Centro', Visits: 4},
        {Neighbourhood: 'Jardim Aurora', Visits: 1},
      ],
    ],
    [
      'By agent',
      [
        {Agent: 'Ana Souza', Visits: 4},
        {Agent: 'Bruno Lima', Visits: 1},
      ],
    ],
  ])('have one row per group in "%s"', async (worksheetName, expectedRows) => {
    const workbook = await exportWorkbook(descriptions);

    expect(readWorksheetRows(workbook.getWorksheet(worksheetName))).toMatchObject(expectedRows);
  });

  it('leave an index empty when its divisor is zero', async () => {
    const workbook = await exportWorkbook([{pendingStatus: 'CLOSED'}]);

    expect(readWorksheetRows(workbook.getWorksheet('By agent'))[0]).not.toHaveProperty(
      'Breteau Index',
    );
  });
});

describe('a table of 20,001 rows', () => {
  const table = {
    title: 'Visits',
    fileNameParts: [],
    columns: [defineColumn('number', {type: 'number', parse: Number}, (row: number) => row)],
    items: Array.from({length: 20_001}, (_item, index) => index + 1),
    loadRows: (page: number[]) => page,
  };

  it('continues in a second workbook', async () => {
    const context = await createExportContext({});

    const paths = await writeXlsxFiles(context, table);

    const lastWorkbook = await parseWorkbook(await context.fileSystem.readBytes(paths[1]));
    expect(paths.map(filePath => path.basename(filePath))).toEqual([
      'Visits_1-2.xlsx',
      'Visits_2-2.xlsx',
    ]);
    expect(readWorksheetRows(lastWorkbook.getWorksheet('Visits'))).toEqual([{Number: 20_001}]);
  });

  it('deletes the first workbook when the second is cancelled', async () => {
    const context = await createExportContext({});
    context.reportProgress = fraction =>
      fraction > 0.5 ? Promise.reject(new CancellationError()) : Promise.resolve();

    await expect(writeXlsxFiles(context, table)).rejects.toThrow(CancellationError);

    expect(context.fileSystem.listPaths()).toEqual([]);
  });
});
