import type {Language} from '../../src/domain/codes';
import type {WorkDay} from '../../src/domain/records';
import {buildFad01Document} from '../../src/formats/bulletins/fad01/buildFad01Document';
import {
  buildBulletinContent,
  buildLarvicideVisit,
  createPrintContext,
  repeatVisit,
  type VisitOverrides,
} from '../../test/bulletinFixtures';
import {buildDepositCount, buildSample, buildTreatment} from '../../test/factories';
import {readFormSheets} from '../../test/readFormSheets';

function printSheets(
  visits: VisitOverrides[],
  workDay: Partial<WorkDay> = {},
  language: Language = 'en',
) {
  const content = buildBulletinContent(visits, workDay);
  return readFormSheets(buildFad01Document(content, createPrintContext(language)).html);
}

it.each([
  [0, ['Sheet 1 / 1']],
  [20, ['Sheet 1 / 1']],
  [21, ['Sheet 1 / 2', 'Sheet 2 / 2']],
  [41, ['Sheet 1 / 3', 'Sheet 2 / 3', 'Sheet 3 / 3']],
])('prints %i visits on sheets labelled %j', (visitCount, expectedLabels) => {
  const sheets = printSheets(repeatVisit(visitCount));

  expect(sheets.map(sheet => sheet.label)).toEqual(expectedLabels);
});

it('prints the whole header on a later sheet', () => {
  const workDay = {
    localityCode: '014',
    localityCategory: 'Bairro',
    localityType: 'SEAT',
    isLocalityCompleted: false,
  } as const;

  const [, secondSheet] = printSheets(repeatVisit(21), workDay, 'pt-BR');

  expect(secondSheet.fields).toEqual({
    Município: 'Vila Serena',
    'Código e nome da localidade': '014 - Jardim Aurora',
    'Categ. localid.': 'Bairro',
    Zona: '',
    'Tipo (1 sede, 2 outros)': '1',
    'Concluída? (S, N)': 'N',
    'Data da atividade': '09/03/2027',
    'Ciclo/ano': '02/2027',
    'Atividade (1 LI, 2 LI+T, 3 PE, 4 T, 5 DF, 6 PVE)':
      '2 - LI+T Levantamento de índice + tratamento',
    Agente: 'Ana Souza · 4471',
  });
});

it('prints a visit in 32 columns, with zeros blank', () => {
  const [{rows}] = printSheets([
    {
      property: {block: '12/1', side: '3', number: '40/2', complement: 'Fundos', type: 'PE'},
      entryTime: '22:30',
      visitType: 'RECOVERY',
      depositCounts: [
        buildDepositCount({category: 'A2', inspectedCount: 4, eliminatedCount: 1}),
        buildDepositCount({category: 'E', inspectedCount: 9, eliminatedCount: 5}),
      ],
      samples: [buildSample({tubeStart: 11, tubeEnd: 12}), buildSample({tubeStart: 15})],
      treatment: buildTreatment({
        larvicideProduct: 'Bti',
        larvicideGrams: 1.35,
        treatedDepositCount: 7,
        adulticideProduct: 'Fludora',
        adulticideLoads: 0.5,
      }),
    },
  ]);

  expect(rows[0].join('|')).toBe(
    '12|1|3|Rua das Acácias|40|2|Fundos|PE|22:30|R|||4|||||9|X|11|15|3|6|X|Bti|1.35|7||||Fludora|0.5',
  );
});

it.each([
  ['CLOSED', 'F'],
  ['REFUSED', 'R'],
] as const)('ends the row of a %s visit with code %s', (pendingStatus, expectedCode) => {
  const [{rows}] = printSheets([{pendingStatus}]);

  expect(rows[0].slice(10)).toEqual([expectedCode, ...Array(21).fill('')]);
});

it('keeps s/n whole', () => {
  const [{rows}] = printSheets([{property: {number: 's/n'}}]);

  expect(rows[0].slice(4, 6)).toEqual(['s/n', '']);
});

it('prints the unused rows empty', () => {
  const [{rows}] = printSheets([{}]);

  expect(rows.slice(1, 20)).toEqual(Array(19).fill(Array(32).fill('')));
});

it('does not print a product that has no quantity', () => {
  const [{rows}] = printSheets([buildLarvicideVisit('Bti', 0)]);

  expect(rows[0].slice(23)).toEqual(Array(9).fill(''));
});

it('keeps the first larvicide group for the day’s first product on every sheet', () => {
  const visits = [
    ...repeatVisit(20, buildLarvicideVisit('Bti', 1)),
    buildLarvicideVisit('Espinosade', 2),
    buildLarvicideVisit('BTI', 3),
  ];

  const [, {rows}] = printSheets(visits);

  expect(rows.slice(0, 2).map(row => row.slice(24, 29))).toEqual([
    ['', '', '', 'Espinosade', '2'],
    ['BTI', '3', '', '', ''],
  ]);
});

it('sums only the sheet’s own visits in its total row', () => {
  const depositCounts = [buildDepositCount({inspectedCount: 3, eliminatedCount: 2})];
  const visits = repeatVisit(23, {...buildLarvicideVisit('Bti', 0.1), depositCounts});

  const [, {rows}] = printSheets(visits, {}, 'pt-BR');

  expect(rows[20].join('|')).toBe('TOTAIS DA FOLHA|0|0|9|0|0|0|0|3|||0|6|3||0,3|0||0|0||0');
});

it('prints the day’s totals on every sheet', () => {
  const visits: VisitOverrides[] = [
    ...repeatVisit(20, {depositCounts: [buildDepositCount({eliminatedCount: 1})]}),
    ...repeatVisit(2, {pendingStatus: 'CLOSED'}),
    {...buildLarvicideVisit('Bti', 0.5), property: {block: '007', type: 'C'}},
  ];

  const sheets = printSheets(visits, {completedBlocks: ['12']});

  const expectedTables = {
    'Properties worked': {R: '20', C: '1', TB: '0', PE: '0', O: '0', Total: '21'},
    'No. of properties': {Focal: '1', Perifocal: '0', 'Insp.': '21', 'Recov.': '0'},
    'Pending and samples': {Refused: '0', Closed: '2', Tubes: '0'},
    'Deposits inspected': {A1: '0', B: '20', Total: '20'},
    Deposits: {'Elim.': '20', 'Treat.': '0'},
    'Larvicide (g)': {Bti: '0.5'},
    Blocks: {'Worked (2)': '007, 12', 'Completed (1)': '12'},
  };
  expect(sheets.map(sheet => sheet.tables)).toMatchObject([expectedTables, expectedTables]);
});

it('sums the larvicides that do not fit the footer into its last column', () => {
  const visits = [...'ABCDEFGHIJ'].map(product => buildLarvicideVisit(product, 0.1));

  const [{tables}] = printSheets(visits);

  expect(Object.entries(tables['Larvicide (g)']).slice(6)).toEqual([
    ['G', '0.1'],
    ['3 others', '0.3'],
  ]);
});

it('names the file in ASCII after the date, neighbourhood and agent', () => {
  const content = buildBulletinContent([], {neighbourhood: 'São José'});

  const {fileName} = buildFad01Document(content, createPrintContext());

  expect(fileName).toBe('FAD-01_2027-03-09_Sao-Jose_Ana-Souza.pdf');
});
