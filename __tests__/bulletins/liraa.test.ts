import {buildLiraaDocument} from '../../src/formats/bulletins/liraa/buildLiraaDocument';
import {
  buildBulletinContent,
  createPrintContext,
  repeatVisit,
  type VisitOverrides,
} from '../../test/bulletinFixtures';
import {buildDepositCount, buildSample} from '../../test/factories';
import {readFormSheets} from '../../test/readFormSheets';

function printSheets(visits: VisitOverrides[]) {
  const content = buildBulletinContent(visits, {activity: 'LIRAA', stratum: '3'});
  const {html} = buildLiraaDocument({...content, stateCode: 'MG'}, createPrintContext('pt-BR'));
  return readFormSheets(html);
}

it('counts the blocks and the worked properties in the header', () => {
  const [{fields}] = printSheets([{}, {pendingStatus: 'CLOSED', property: {block: '13'}}]);

  expect(fields).toEqual({
    Município: 'Vila Serena',
    UF: 'MG',
    Bairro: 'Jardim Aurora',
    Estrato: '3',
    'Nº de quarteirões': '2',
    'Nº de imóveis': '1',
    Data: '09/03/2027',
    Agente: 'Ana Souza · 4471',
  });
});

it('prints the samples of each category, not the deposits inspected', () => {
  const samples = [
    buildSample({tubeStart: 11, depositCategory: 'B'}),
    buildSample({tubeStart: 12, tubeEnd: 13, depositCategory: 'B'}),
  ];

  const [{rows}] = printSheets([
    {samples, depositCounts: [buildDepositCount({inspectedCount: 9})]},
  ]);

  expect(rows[0].slice(0, 14).join('|')).toBe('12|Rua das Acácias|1||T|||2|||||11 a 13|3');
});

it('leaves the laboratory cells and totals blank until there is a result', () => {
  const [{rows}] = printSheets([{samples: [buildSample({depositCategory: 'B'})]}]);

  expect(rows.map(row => row.slice(-11))).toEqual(Array(22).fill(Array(11).fill('')));
});

it('prints a negative result as zero, and a sample with no result as blank', () => {
  const samples = [
    buildSample({tubeStart: 1, tubeEnd: 2, depositCategory: 'A1', isPositive: true}),
    buildSample({tubeStart: 3, depositCategory: 'A2', isPositive: false, hasAlbopictus: true}),
    buildSample({tubeStart: 4, depositCategory: 'B'}),
  ];

  const [{rows}] = printSheets([{samples}]);

  expect(rows[0].slice(14)).toEqual(['3', '2', '1', '1', '0', '', '', '', '', '', '1']);
});

it('counts only worked properties in the sheet and day totals', () => {
  const vacantLot = {property: {type: 'TB'}} as const;

  const [, {rows}] = printSheets([
    ...repeatVisit(20),
    vacantLot,
    {...vacantLot, pendingStatus: 'CLOSED'},
  ]);

  expect(rows.slice(20).map(row => row.slice(0, 3))).toEqual([
    ['TOTAIS DA FOLHA', '1', '1'],
    ['TOTAIS DO DIA', '1', '21'],
  ]);
});
