import type {CellValue, Worksheet} from 'exceljs';
import {loadExcelJs} from '../../src/formats/spreadsheets/loadExcelJs';
import {MissingBlockError} from '../../src/formats/spreadsheets/MissingBlockError';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {readXlsx} from '../../src/formats/spreadsheets/readXlsx';
import {loadWorksheets} from '../../src/formats/spreadsheets/xlsx-reader/loadWorksheets';
import {ignoreProgress} from '../../src/shared/utils/progress';
import {
  buildPropertyCsv,
  describeInvalidRows,
  getRejectionMessage,
  readInvalidRows,
  readValidRecords,
} from '../../test/spreadsheetSupport';

const HEADER = ['Bairro', 'Quadra', 'Rua', 'Nº'];
const ROW = ['Centro', 3, 'Rua A', 10];
const LIST_WITHOUT_BLOCKS = 'Bairro;Rua;Nº\nCentro;Rua A;10\n';

async function buildWorkbook(
  rowsByWorksheet: Record<string, CellValue[][]>,
  editWorksheet?: (worksheet: Worksheet) => void,
) {
  const {Workbook} = loadExcelJs();
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(rowsByWorksheet)) {
    workbook.addWorksheet(name).addRows(rows);
  }
  editWorksheet?.(workbook.worksheets[0]);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

describe('a CSV property list', () => {
  it('has its optional columns read', async () => {
    const text = buildPropertyCsv({
      Lado: '2',
      Complemento: 'Fundos',
      Tipo: 'C',
      Moradores: '0',
      Latitude: '-25,313404',
      Longitude: '-49,299661',
    });

    expect((await readValidRecords(text)).properties).toMatchObject([
      {
        side: '2',
        complement: 'Fundos',
        type: 'C',
        residentCount: 0,
        latitude: -25.313404,
        longitude: -49.299661,
      },
    ]);
  });

  it.each(['', '-'])('reads the type %j as residence', async text => {
    const {properties} = await readValidRecords(buildPropertyCsv({Tipo: text}));

    expect(properties).toMatchObject([{type: 'R'}]);
  });

  it('has no location where both coordinates are 0', async () => {
    const {properties} = await readValidRecords(buildPropertyCsv({Latitude: '0', Longitude: '0'}));

    expect(properties).toMatchObject([{latitude: null, longitude: null}]);
  });

  it('asks for a block when it has no block column', async () => {
    await expect(readCsv(LIST_WITHOUT_BLOCKS)).rejects.toThrow(MissingBlockError);
  });

  it('takes the default block when it has no block column', async () => {
    const source = await readCsv(LIST_WITHOUT_BLOCKS, ignoreProgress, {defaultBlock: '9'});

    expect(source.derivedRecords.properties).toMatchObject([{block: '9'}]);
  });

  it('combines the values of a repeated address', async () => {
    const text = buildPropertyCsv({Lado: '2'}, {Rua: 'RUA  A', Moradores: '4', Tipo: 'C'});

    expect((await readValidRecords(text)).properties).toMatchObject([
      {street: 'Rua A', side: '2', residentCount: 4, type: 'C', updatedAt: 0},
    ]);
  });

  it('reads a dash in a repeated address as an empty cell', async () => {
    const {properties} = await readValidRecords(buildPropertyCsv({Lado: '-'}, {Lado: '2'}));

    expect(properties).toMatchObject([{side: '2'}]);
  });

  it('lists a repeated address with another value', async () => {
    expect(await readInvalidRows(buildPropertyCsv({Tipo: 'R'}, {Tipo: 'C'}))).toEqual([
      '3 | Tipo | Line 2 has the same property with another value here.',
    ]);
  });

  it('keeps repeated s/n addresses apart', async () => {
    const {properties} = await readValidRecords(buildPropertyCsv({Nº: 's/n'}, {Nº: 'SN'}));

    expect(properties).toHaveLength(2);
  });

  it.each(['0', '-'])('keeps repeated addresses with the number %s apart', async number => {
    const {properties} = await readValidRecords(buildPropertyCsv({Nº: number}, {Nº: number}));

    expect(properties).toHaveLength(2);
  });

  it('gives each Seq. column to the block or the number before it', async () => {
    const text = 'Bairro;Nº do quart.;Seq.;Rua;Nº;Seq.\nCentro;12;1;Rua A;10;2\n';

    expect((await readValidRecords(text)).properties).toMatchObject([
      {block: '12/1', number: '10/2'},
    ]);
  });

  it('lists a row whose Nº is its row number and not the house number', async () => {
    expect(
      await readInvalidRows(buildPropertyCsv({Nº: '1', Rua: 'Rua A, nº 120 - Fundos'})),
    ).toEqual([expect.stringContaining('2 | Nº | The street cell has house number 120')]);
  });

  it.each(['Rua 7', 'BR 116, km 5', 'Rua A, 2ª etapa', 'Rua A, 10'])(
    'accepts the street %s with number 10',
    async street => {
      expect(await readInvalidRows(buildPropertyCsv({Rua: street, Nº: '10'}))).toEqual([]);
    },
  );

  it('ignores a Seq. column that numbers the rows', async () => {
    const source = await readCsv('Seq.;Bairro;Quadra;Rua;Nº\n1;Centro;12;Rua A;10\n');

    expect(source.ignoredColumns).toEqual(['Seq.']);
  });

  it.each(['0', '-'])('reads the sequence %s as none', async sequence => {
    const {properties} = await readValidRecords(buildPropertyCsv({'Seq. imóvel': sequence}));

    expect(properties).toMatchObject([{number: '10'}]);
  });
});

describe('an XLSX property list', () => {
  it('gives the same records as its CSV', async () => {
    const bytes = await buildWorkbook({
      Resumo: [['Bairro', 'Quadra']],
      RG: [['RG 2027'], [], HEADER, [], ROW],
    });

    const source = await readXlsx(bytes);

    expect(source.derivedRecords).toEqual(await readValidRecords(buildPropertyCsv({})));
  });

  it('is read to its last row', async () => {
    const rows = Array.from({length: 250}, (_, index) => ['Centro', 3, 'Rua A', index]);

    const source = await readXlsx(await buildWorkbook({RG: [HEADER, ...rows]}));

    expect(source.derivedRecords.properties).toHaveLength(250);
  });

  it('has formulas, links and mixed fonts read as they show', async () => {
    const row = [
      {text: 'Centro', hyperlink: '#RG!A1'},
      {formula: '1+2', result: 3},
      {richText: [{text: 'Rua '}, {text: 'A', font: {bold: true}}]},
      10,
    ];

    const source = await readXlsx(await buildWorkbook({RG: [HEADER, row]}));

    expect(source.derivedRecords.properties).toMatchObject([
      {neighbourhood: 'Centro', block: '3', street: 'Rua A'},
    ]);
  });

  it('keeps the leading zeros of a number format', async () => {
    const bytes = await buildWorkbook({RG: [HEADER, ROW]}, worksheet => {
      worksheet.getCell('B2').numFmt = '000';
    });

    expect((await readXlsx(bytes)).derivedRecords.properties).toMatchObject([{block: '003'}]);
  });

  it('applies a cell merged down a column to each of its rows', async () => {
    const bytes = await buildWorkbook({RG: [HEADER, ROW, [null, 3, 'Rua A', 12]]}, worksheet =>
      worksheet.mergeCells('A2:A3'),
    );

    expect((await readXlsx(bytes)).derivedRecords.properties).toMatchObject([
      {neighbourhood: 'Centro', number: '10'},
      {neighbourhood: 'Centro', number: '12'},
    ]);
  });

  it('makes no property of a title merged across a row', async () => {
    const bytes = await buildWorkbook({RG: [HEADER, ['Zona Norte'], ROW]}, worksheet =>
      worksheet.mergeCells('A2:D2'),
    );

    expect(describeInvalidRows(await readXlsx(bytes))).toEqual([
      '2 | Quadra | This cell is empty.',
    ]);
  });

  it.each<[CellValue, string]>([
    [new Date(Date.UTC(2027, 0, 12)), '2027-01-12'],
    [{error: '#REF!'}, '#REF!'],
    [{formula: 'Z1', result: {error: '#N/A'}}, '#N/A'],
  ])('lists a block that became %j', async (block, expectedText) => {
    const bytes = await buildWorkbook({RG: [HEADER, [], ['Centro', block, 'Rua A', 10]]});

    expect(describeInvalidRows(await readXlsx(bytes))).toEqual([
      expect.stringContaining(
        `3 | Quadra | The spreadsheet program turned this value into "${expectedText}"`,
      ),
    ]);
  });

  it.each([
    [
      'visits',
      {Visitas: [[...HEADER, 'Ciclo', 'Atividade']]},
      /Ask the agent for the CSV or the backup/,
    ],
    ['readings', {Leituras: [['Ovitrampa', 'Ovos']]}, /readings cannot be imported from XLSX/],
    ['two lists', {Norte: [HEADER, ROW], Sul: [HEADER, ROW]}, /several tabs \(Norte, Sul\)/],
    ['other data', {Preços: [['Produto', 'Preço']]}, /not a backup or a spreadsheet of visits/],
  ])('is rejected when it holds %s', async (_content, rowsByWorksheet, expectedMessage) => {
    const bytes = await buildWorkbook(rowsByWorksheet);

    expect(await getRejectionMessage(readXlsx(bytes))).toMatch(expectedMessage);
  });

  it('is rejected when it expands past the memory limit', async () => {
    const rows = Array.from({length: 600}, (_, index) => [String(index).padEnd(30_000, 'x')]);
    const bytes = await buildWorkbook({RG: [HEADER, ROW], Notas: rows});

    expect(await getRejectionMessage(readXlsx(bytes))).toMatch(/too many cells to open on a phone/);
  });

  it('is loaded without its named ranges, which can have millions of cells', async () => {
    const bytes = await buildWorkbook({RG: [HEADER, ROW]}, ({workbook}) =>
      workbook.definedNames.add('RG!A1:D9', 'Lista'),
    );

    const [{workbook}] = await loadWorksheets(bytes);

    expect(workbook.definedNames.model).toEqual([]);
  });

  it('is loaded without the cells of a title merged across many columns', async () => {
    const bytes = await buildWorkbook({RG: [['RG 2027'], HEADER, ROW]}, worksheet =>
      worksheet.mergeCells('A1:Z1'),
    );

    const [worksheet] = await loadWorksheets(bytes);

    expect(worksheet.hasMerges).toBe(false);
  });

  it('is rejected when it is truncated', async () => {
    const bytes = await buildWorkbook({RG: [HEADER, ROW]});

    expect(await getRejectionMessage(readXlsx(bytes.slice(0, 2000)))).toMatch(/is damaged/);
  });
});
