import {createEmptyRecordSet} from '../../src/domain/records';
import type {SpreadsheetVisitRow} from '../../src/formats/spreadsheets/columns/visitColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {TEST_NOW} from '../../test/factories';
import {FULL_VISIT_ROW} from '../../test/fullVisitRow';
import {
  buildVisitRow,
  editCsv,
  formatVisitCsv,
  getRejectionMessage,
  readInvalidRows,
} from '../../test/spreadsheetSupport';

function toRecordSet(rows: SpreadsheetVisitRow[]) {
  return {
    ...createEmptyRecordSet(),
    visits: rows.map(row => row.visit),
    properties: rows.map(row => row.property),
    workDays: rows.map(row => row.workDay),
  };
}

async function readRecords(text: string) {
  return (await readCsv(text)).exportedRecords;
}

describe('an export that was saved again', () => {
  it.each([
    {Quarteirão: '7'},
    {Data: '03/09/27'},
    {Número: '10/dez'},
    {Número: '12-Oct'},
    {Número: '10/12/2027'},
    {Data: '9/3/27', 'Hora de entrada': '10:30:00 PM', 'Larvicida (g)': '1.35'},
  ])('gives the same records after the program wrote %j', async cells => {
    const text = editCsv(formatVisitCsv([FULL_VISIT_ROW]), cells);

    expect(await readRecords(text)).toEqual(toRecordSet([FULL_VISIT_ROW]));
  });

  it.each([
    ['1.234', '1234'],
    ['408.10', '408,1'],
    ['1E5', '1.00E+05'],
    ['(2)', '-2'],
    ['Mar 2', '03/01/02'],
  ])('restores the house number %s from %s', async (number, savedText) => {
    const text = editCsv(formatVisitCsv([buildVisitRow({property: {number}})]), {
      Número: savedText,
    });

    expect((await readRecords(text)).properties).toMatchObject([{number}]);
  });

  it('keeps the cells that a person corrected', async () => {
    const text = editCsv(formatVisitCsv([FULL_VISIT_ROW]), {Quarteirão: '8', A2: '5'});

    expect(await readRecords(text)).toMatchObject({
      properties: [{block: '8/1'}],
      visits: [{depositCounts: [{inspectedCount: 5}, {inspectedCount: 140}]}],
    });
  });

  it.each([
    ['10A', '10'],
    ['10-12', '10'],
    ['10-12', '10-14'],
  ])('keeps the house number that a person corrected from %s to %s', async (number, correction) => {
    const text = editCsv(formatVisitCsv([buildVisitRow({property: {number}})]), {
      Número: correction,
    });

    expect((await readRecords(text)).properties).toMatchObject([{number: correction}]);
  });

  it('takes a row that was typed below the exported ones as a row without ids', async () => {
    const text = editCsv(
      formatVisitCsv([FULL_VISIT_ROW, buildVisitRow()]),
      {},
      {'Tubito: visita': ''},
    );

    const source = await readCsv(text);

    expect(source.exportedRecords.visits).toEqual([FULL_VISIT_ROW.visit]);
    expect(source.derivedRecords.visits).toMatchObject([{entryTime: '08:00', updatedAt: 0}]);
  });

  it('keeps the later version of a visit that two pasted exports share', async () => {
    const laterVisit = {...FULL_VISIT_ROW.visit, entryTime: '22:45', updatedAt: TEST_NOW};
    const text =
      formatVisitCsv([{...FULL_VISIT_ROW, visit: laterVisit}]) + formatVisitCsv([FULL_VISIT_ROW]);

    expect((await readRecords(text)).visits).toEqual([laterVisit]);
  });

  it.each([
    [
      {'Amostras positivas': '2'},
      'Amostras positivas | Samples cannot be changed in an exported file',
    ],
    [{'Tubito: imóvel': '["cut'}, 'Tubito: imóvel | This cell was changed after the export'],
    [{'Tubito: dia de trabalho': ''}, 'Tubito: dia de trabalho | This cell is empty'],
  ])('lists a row edited to %j', async (cells, expected) => {
    expect(await readInvalidRows(editCsv(formatVisitCsv([FULL_VISIT_ROW]), cells))).toEqual([
      expect.stringContaining(`2 | ${expected}`),
    ]);
  });

  it.each([
    [{Logradouro: 'Rua B'}, 'Logradouro | Line 2 has the same property'],
    [{Data: '10/03/2027'}, 'Data | Line 2 has the same work day'],
  ])('lists an edit to %j in only one of two rows', async (cells, expected) => {
    const secondRow = buildVisitRow({
      property: FULL_VISIT_ROW.property,
      workDay: FULL_VISIT_ROW.workDay,
    });
    const text = editCsv(formatVisitCsv([FULL_VISIT_ROW, secondRow]), {}, cells);

    expect(await readInvalidRows(text)).toEqual([expect.stringContaining(`3 | ${expected}`)]);
  });

  it('is rejected without a column whose values the merge would erase', async () => {
    const text = formatVisitCsv([FULL_VISIT_ROW]).replace('Complemento', 'Notas');

    expect(await getRejectionMessage(readCsv(text))).toBe(
      'This spreadsheet of visits needs these columns: Complemento.',
    );
  });
});
