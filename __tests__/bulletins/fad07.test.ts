import type {BulletinContent} from '../../src/domain/bulletins/bulletinContent';
import {getEpidemiologicalWeek} from '../../src/domain/dates';
import {preparePdf} from '../../src/features/bulletins/utils/preparePdf';
import {
  buildBulletinContent,
  buildLarvicideVisit,
  createPrintContext,
  toSeedData,
} from '../../test/bulletinFixtures';
import {buildSample, TEST_TODAY} from '../../test/factories';
import {readFormSheets} from '../../test/readFormSheets';
import {openTestDatabase} from '../../test/testDatabase';

const WEEK = getEpidemiologicalWeek(TEST_TODAY);

async function printHtml(contents: BulletinContent[], agentName: string | null = null) {
  const database = await openTestDatabase(toSeedData(...contents));
  const request = {kind: 'FAD07', week: WEEK, agentName} as const;
  return (await preparePdf(database, request, createPrintContext())).pdfDocument.html;
}

async function printSheets(contents: BulletinContent[], agentName?: string) {
  return readFormSheets(await printHtml(contents, agentName));
}

it('numbers the boxes from 1 to 68 in order', async () => {
  const html = await printHtml([buildBulletinContent()]);

  const boxNumbers = [...html.matchAll(/\[(\d\d)\]/g)].map(match => Number(match[1]));

  expect(boxNumbers).toEqual(Array.from({length: 68}, (_item, index) => index + 1));
});

it('covers Sunday to Saturday', async () => {
  const dates = ['2027-03-06', '2027-03-07', '2027-03-13', '2027-03-14'];

  const [{fields}] = await printSheets(dates.map(date => buildBulletinContent([{}], {date})));

  expect(fields).toMatchObject({
    '[08] Start date': '07/03/2027',
    '[09] End date': '13/03/2027',
    '[11] Epid. week': '10/2027',
    '[45] Total days worked in the week': '2',
  });
});

it.each([
  [{neighbourhood: 'Centro'}, 2],
  [{activity: 'PE'}, 2],
  [{cycle: 3}, 2],
  [{cycleYear: 2026}, 2],
  [{agentName: 'Bruno Lima', neighbourhood: 'JARDIM AURORA'}, 1],
] as const)('prints a second work day with %j on %i sheets', async (workDay, expectedCount) => {
  const sheets = await printSheets([buildBulletinContent(), buildBulletinContent([{}], workDay)]);

  expect(sheets).toHaveLength(expectedCount);
});

it('counts a date that two agents worked as one day', async () => {
  const contents = [buildBulletinContent(), buildBulletinContent([{}], {agentName: 'Bruno Lima'})];

  const [{fields}] = await printSheets(contents);

  expect(fields).toMatchObject({
    '[44] Total agents in the week': '2',
    '[45] Total days worked in the week': '1',
  });
});

it('sums only the selected agent', async () => {
  const contents = [buildBulletinContent([{}, {}]), buildBulletinContent([{}], {agentName: 'Bia'})];

  const [{tables}] = await printSheets(contents, 'ana souza');

  expect(tables['No. of properties worked, by type']['[19] Total']).toBe('2');
});

it('does not count an empty work day as worked', async () => {
  const contents = [buildBulletinContent(), buildBulletinContent([], {date: '2027-03-10'})];

  const [{fields}] = await printSheets(contents);

  expect(fields['[45] Total days worked in the week']).toBe('1');
});

it('takes each header box from the last work day that has a value', async () => {
  const [{fields}] = await printSheets([
    buildBulletinContent([{}], {date: '2027-03-10', isLocalityCompleted: true}),
    buildBulletinContent([{}], {date: '2027-03-08', isLocalityCompleted: false, zone: 'Norte'}),
  ]);

  expect(fields).toMatchObject({'[04] Zone': 'Norte', '[10] Completed? (S yes, N no)': 'S'});
});

it('counts a block that was completed on two days once', async () => {
  const [{tables}] = await printSheets([
    buildBulletinContent([{}], {completedBlocks: ['11', '12']}),
    buildBulletinContent([{}], {completedBlocks: ['12', '13'], date: '2027-03-10'}),
  ]);

  expect(tables.Blocks['[13] Total completed']).toBe('3');
});

it('adds a line for a third larvicide', async () => {
  const visits = ['Bti', 'Natular', 'Sumilarv'].map(product => buildLarvicideVisit(product, 1));

  const [{tables}] = await printSheets([buildBulletinContent(visits)]);

  expect(tables).toMatchObject({
    'Larvicide (1)': {'[36] Type': 'Bti|Sumilarv'},
    'Larvicide (2)': {'[39] Type': 'Natular'},
  });
});

it('counts a property with two positive deposits once', async () => {
  const samples = [1, 2].map(tubeStart =>
    buildSample({tubeStart, depositCategory: 'B', isPositive: true}),
  );

  const [{tables}] = await printSheets([buildBulletinContent([{samples}])]);

  expect(tables).toMatchObject({
    'Deposits with specimens': {'[48] B': '2|0', '[53] Total': '2|0'},
    'Properties with specimens': {'[54] Residence': '1|0|', '[59] Total': '1|0|'},
  });
});

it('leaves the laboratory summary blank until there is a result', async () => {
  const [{tables}] = await printSheets([buildBulletinContent([{samples: [buildSample()]}])]);

  expect(tables).toMatchObject({
    'Deposits with specimens': {'[53] Total': '|'},
    'Properties with specimens': {'[59] Total': '||'},
  });
});

it.each([
  {isPositive: null, expectedCells: '|'},
  {isPositive: false, expectedCells: '0|0'},
])(
  'prints a category with no sample as $expectedCells when another sample’s result is $isPositive',
  async ({isPositive, expectedCells}) => {
    const samples = [buildSample({isPositive: true}), buildSample({tubeStart: 2, isPositive})];

    const [{tables}] = await printSheets([buildBulletinContent([{samples}])]);

    expect(tables['Deposits with specimens']['[46] A1']).toBe(expectedCells);
  },
);

it('marks the laboratory summary provisional while a sample has no result', async () => {
  const samples = [buildSample({isPositive: true}), buildSample({tubeStart: 2})];

  const html = await printHtml([buildBulletinContent([{samples}])]);

  expect(html).toContain('LABORATORY SUMMARY · Provisional: 1 sample has no result');
});

it('lists each block under the species that were found in it', async () => {
  const visits = [
    {block: '1', isPositive: true, hasAlbopictus: false},
    {block: '2', isPositive: false, hasAlbopictus: true},
    {block: '3', isPositive: true, hasAlbopictus: false},
    {block: '3', isPositive: false, hasAlbopictus: true},
  ].map(({block, ...result}) => ({property: {block}, samples: [buildSample(result)]}));

  const [{tables}] = await printSheets([buildBulletinContent(visits)]);

  expect(tables['Blocks with specimens']).toEqual({
    '[64] Ae. aegypti only (1)': '1',
    '[65] Ae. albopictus only (1)': '2',
    '[66] Both species (1)': '3',
  });
});
