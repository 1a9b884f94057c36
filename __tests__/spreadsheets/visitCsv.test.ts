import {LANGUAGES} from '../../src/domain/codes';
import {createEmptyRecordSet} from '../../src/domain/records';
import type {SpreadsheetVisitRow} from '../../src/formats/spreadsheets/columns/visitColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {buildDepositCount, buildSample, buildTreatment, TEST_NOW} from '../../test/factories';
import {
  buildVisitRow,
  editCsv,
  formatVisitCsv,
  getRejectionMessage,
  parseCsvRows,
  readInvalidRows,
} from '../../test/spreadsheetSupport';

const LOCATION = {latitude: -19.918512, longitude: -43.938, gpsAccuracyM: 8, isLowAccuracy: true};
const DELETION = {updatedAt: TEST_NOW, deletedAt: TEST_NOW};

const FULL_ROW = buildVisitRow({
  workDay: {
    cycle: 6,
    cycleYear: 2026,
    neighbourhood: 'Centro',
    localityCode: '0042',
    localityCategory: 'BIR',
    zone: '3',
    localityType: 'SEAT',
    isLocalityCompleted: false,
    stratum: '1',
    completedBlocks: ['007', '12/1'],
  },
  property: {
    ...LOCATION,
    latitude: -19.9,
    block: '007/1',
    number: '10-12',
    complement: 'Fundos',
    type: 'PE',
    residentCount: 4,
    isActive: false,
  },
  visit: {
    ...LOCATION,
    entryTime: '22:30',
    visitType: 'RECOVERY',
    depositCounts: [
      buildDepositCount({category: 'A2', inspectedCount: 4, eliminatedCount: 1}),
      buildDepositCount({category: 'D1', inspectedCount: 140, eliminatedCount: 22}),
    ],
    samples: [
      buildSample({
        tubeStart: 2,
        tubeEnd: 3,
        depositCategory: 'D1',
        isPositive: true,
        hasAlbopictus: true,
      }),
      buildSample({tubeStart: 9}),
    ],
    treatment: buildTreatment({
      larvicideProduct: 'Bti',
      larvicideGrams: 1.35,
      treatedDepositCount: 2,
      adulticideProduct: 'Fludora',
    }),
  },
});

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

describe('writing', () => {
  it('starts with a byte order mark and the headers in the order of the bulletin', () => {
    const [headerLine] = formatVisitCsv([]).split(';Tubito:');

    expect(headerLine).toBe(
      '\ufeffMunicípio;Localidade;Data;Ciclo;Atividade;Agente;Quarteirão;Seq. quarteirão;Lado;' +
        'Logradouro;Número;Seq. imóvel;Complemento;Tipo do imóvel;Hora de entrada;Visita;Pendência;' +
        'A1;A2;B;C;D1;D2;E;Imóvel inspecionado;Amostra inicial;Amostra final;Tubitos;' +
        'Depósitos eliminados;Imóvel tratado;Larvicida;Larvicida (g);Depósitos tratados;Adulticida;' +
        'Adulticida (cargas);Eliminados A1;Eliminados A2;Eliminados B;Eliminados C;Eliminados D1;' +
        'Eliminados D2;Eliminados E;Amostras positivas;Latitude;Longitude;Precisão (m);' +
        'Semana epidemiológica',
    );
  });

  it('fills the columns of a visit, without the product that has no quantity', () => {
    const [, line] = formatVisitCsv([FULL_ROW]).split('\r\n');

    expect(line.split(';"[')[0]).toBe(
      'Vila Serena;Jardim Aurora;09/03/2027;6;LI+T;Ana Souza;007;1;1;Rua das Acácias;10-12;;Fundos;' +
        'PE;22:30;R;;;4;;;140;;;X;2;9;3;23;X;Bti;1,35;2;;;;1;;;22;;;1;-19,918512;-43,938;8;10',
    );
  });

  it('uses English headers and the decimal point in English', () => {
    expect(parseCsvRows(formatVisitCsv([FULL_ROW], 'en'))).toMatchObject([
      {Date: '09/03/2027', 'Larvicide (g)': '1.35', Latitude: '-19.918512'},
    ]);
  });

  it.each([
    [null, ''],
    [false, '0'],
  ])('writes the lab result %s as "%s" positive samples', (isPositive, expected) => {
    const row = buildVisitRow({visit: {samples: [buildSample({isPositive})]}});

    expect(parseCsvRows(formatVisitCsv([row]))).toMatchObject([{'Amostras positivas': expected}]);
  });

  it.each(['=1+1', '+55', '-1', '@SUM(A1)', '\t=1', '\r=1'])(
    'puts an apostrophe before %j',
    street => {
      const text = formatVisitCsv([buildVisitRow({property: {street}})]);

      expect(parseCsvRows(text)).toMatchObject([{Logradouro: `'${street}`}]);
    },
  );
});

describe.each(LANGUAGES)('a round trip in %s', language => {
  it('keeps every stored field', async () => {
    const rows = [FULL_ROW, buildVisitRow({visit: {pendingStatus: 'REFUSED'}})];

    expect(await readCsv(formatVisitCsv(rows, language))).toEqual({
      kind: 'VISITS',
      agentName: 'Ana Souza',
      municipality: 'Vila Serena',
      datedAt: FULL_ROW.visit.updatedAt,
      exportedRecords: toRecordSet(rows),
      derivedRecords: createEmptyRecordSet(),
      ignoredColumns: [],
      invalidRows: [],
    });
  });

  it.each([
    '<script>alert(1)</script>',
    "'; DROP TABLE visits; --",
    '=1+1',
    "'=1+1",
    "'texto",
    '-',
    '100% _ ../ \\',
    '"a"; "b", "c',
    '🦟 São',
    '12 / 1',
    '#REF!',
  ])('keeps %s in each text field', async text => {
    const row = buildVisitRow({
      workDay: {municipality: text, agentName: text, neighbourhood: text, zone: text},
      property: {
        neighbourhood: text,
        block: text,
        side: text,
        street: text,
        number: text,
        complement: text,
      },
      visit: {
        samples: [buildSample({sampleNumber: text})],
        treatment: buildTreatment({
          larvicideProduct: text,
          larvicideGrams: 1,
          adulticideProduct: text,
        }),
      },
    });

    expect(await readRecords(formatVisitCsv([row], language))).toEqual(toRecordSet([row]));
  });
});

describe('an export that was saved again', () => {
  it.each([
    {Quarteirão: '7'},
    {Data: '03/09/27'},
    {Número: '10/dez'},
    {Número: '12-Oct'},
    {Número: '10/12/2027'},
    {Data: '9/3/27', 'Hora de entrada': '10:30:00 PM', 'Larvicida (g)': '1.35'},
  ])('gives the same records after the program wrote %j', async cells => {
    const text = editCsv(formatVisitCsv([FULL_ROW]), cells);

    expect(await readRecords(text)).toEqual(toRecordSet([FULL_ROW]));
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
    const text = editCsv(formatVisitCsv([FULL_ROW]), {Quarteirão: '8', A2: '5'});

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
    const text = editCsv(formatVisitCsv([FULL_ROW, buildVisitRow()]), {}, {'Tubito: visita': ''});

    const source = await readCsv(text);

    expect(source.exportedRecords.visits).toEqual([FULL_ROW.visit]);
    expect(source.derivedRecords.visits).toMatchObject([{entryTime: '08:00', updatedAt: 0}]);
  });

  it('keeps the later version of a visit that two pasted exports share', async () => {
    const laterVisit = {...FULL_ROW.visit, entryTime: '22:45', updatedAt: TEST_NOW};
    const text = formatVisitCsv([{...FULL_ROW, visit: laterVisit}]) + formatVisitCsv([FULL_ROW]);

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
    expect(await readInvalidRows(editCsv(formatVisitCsv([FULL_ROW]), cells))).toEqual([
      expect.stringContaining(`2 | ${expected}`),
    ]);
  });

  it.each([
    [{Logradouro: 'Rua B'}, 'Logradouro | Line 2 has the same property'],
    [{Data: '10/03/2027'}, 'Data | Line 2 has the same work day'],
  ])('lists an edit to %j in only one of two rows', async (cells, expected) => {
    const secondRow = buildVisitRow({property: FULL_ROW.property, workDay: FULL_ROW.workDay});
    const text = editCsv(formatVisitCsv([FULL_ROW, secondRow]), {}, cells);

    expect(await readInvalidRows(text)).toEqual([expect.stringContaining(`3 | ${expected}`)]);
  });

  it('is rejected without a column whose values the merge would erase', async () => {
    const text = formatVisitCsv([FULL_ROW]).replace('Complemento', 'Notas');

    expect(await getRejectionMessage(readCsv(text))).toBe(
      'This spreadsheet of visits needs these columns: Complemento.',
    );
  });
});

describe('deleted visits', () => {
  it('go on the first row of their work day', () => {
    const {workDay} = FULL_ROW;
    const rows = [buildVisitRow(), FULL_ROW, buildVisitRow({workDay})];
    const deletedRow = buildVisitRow({workDay, visit: DELETION});

    const text = formatVisitCsv(rows, 'en', [deletedRow]);

    expect(parseCsvRows(text).map(cells => cells['Tubito: deleted visits'])).toEqual([
      '',
      expect.stringContaining(deletedRow.visit.id),
      '',
    ]);
  });

  it('arrive with their property and work day when that day has no row', async () => {
    const liveRow = buildVisitRow();
    const deletedRow = {
      visit: {...FULL_ROW.visit, ...DELETION},
      property: {...FULL_ROW.property, ...DELETION},
      workDay: {...FULL_ROW.workDay, ...DELETION},
    };

    const text = formatVisitCsv([liveRow], 'pt-BR', [deletedRow]);

    expect(await readRecords(text)).toEqual(toRecordSet([liveRow, deletedRow]));
  });

  it('are spread over the rows, so that no cell is too long for Excel', async () => {
    const rows = Array.from({length: 10}, () => buildVisitRow());
    const deletedRows = Array.from({length: 150}, () => buildVisitRow({visit: DELETION}));

    const text = formatVisitCsv(rows, 'en', deletedRows);

    const cellLengths = parseCsvRows(text).map(cells => cells['Tubito: deleted visits'].length);
    expect(Math.max(...cellLengths)).toBeLessThan(32_767);
    expect((await readRecords(text)).visits).toHaveLength(160);
  });
});
