import {LANGUAGES} from '../../src/domain/codes';
import {createEmptyRecordSet} from '../../src/domain/records';
import type {SpreadsheetVisitRow} from '../../src/formats/spreadsheets/columns/visitColumns';
import {readCsv} from '../../src/formats/spreadsheets/readCsv';
import {buildSample, buildTreatment, TEST_NOW} from '../../test/factories';
import {FULL_VISIT_ROW} from '../../test/fullVisitRow';
import {buildVisitRow, formatVisitCsv, parseCsvRows} from '../../test/spreadsheetSupport';

const DELETION = {updatedAt: TEST_NOW, deletedAt: TEST_NOW};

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
    const [, line] = formatVisitCsv([FULL_VISIT_ROW]).split('\r\n');

    expect(line.split(';"[')[0]).toBe(
      'Vila Serena;Jardim Aurora;09/03/2027;6;LI+T;Ana Souza;007;1;1;Rua das Acácias;10-12;;Fundos;' +
        'PE;22:30;R;;;4;;;140;;;X;2;9;3;23;X;Bti;1,35;2;;;;1;;;22;;;1;-19,918512;-43,938;8;10',
    );
  });

  it('uses English headers and the decimal point in English', () => {
    expect(parseCsvRows(formatVisitCsv([FULL_VISIT_ROW], 'en'))).toMatchObject([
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
    const rows = [FULL_VISIT_ROW, buildVisitRow({visit: {pendingStatus: 'REFUSED'}})];

    expect(await readCsv(formatVisitCsv(rows, language))).toEqual({
      kind: 'VISITS',
      agentName: 'Ana Souza',
      municipality: 'Vila Serena',
      datedAt: FULL_VISIT_ROW.visit.updatedAt,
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

describe('deleted visits', () => {
  it('go on the first row of their work day', () => {
    const {workDay} = FULL_VISIT_ROW;
    const rows = [buildVisitRow(), FULL_VISIT_ROW, buildVisitRow({workDay})];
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
      visit: {...FULL_VISIT_ROW.visit, ...DELETION},
      property: {...FULL_VISIT_ROW.property, ...DELETION},
      workDay: {...FULL_VISIT_ROW.workDay, ...DELETION},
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
