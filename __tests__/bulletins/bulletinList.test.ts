import {listBulletinDays} from '../../src/database/repositories/bulletinListRepository';
import type {BulletinContent} from '../../src/domain/bulletins/bulletinContent';
import {buildBulletinContent, repeatVisit, toSeedData} from '../../test/bulletinFixtures';
import {TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

async function listDays(contents: BulletinContent[], range = {offset: 0, limit: 10}) {
  const database = await openTestDatabase(toSeedData(...contents));
  return listBulletinDays(database, {agentName: null, isOutdatedOnly: false}, 'Ana Souza', range);
}

it('lists the newest date first, and the own agent first within a date', async () => {
  const days = await listDays([
    buildBulletinContent([], {date: '2027-03-08'}),
    buildBulletinContent([], {agentName: 'Abel Dias'}),
    buildBulletinContent([]),
  ]);

  expect(days.map(({workDay}) => `${workDay.date} ${workDay.agentName}`)).toEqual([
    '2027-03-09 Ana Souza',
    '2027-03-09 Abel Dias',
    '2027-03-08 Ana Souza',
  ]);
});

it('starts a new week on Sunday, also across a new year', async () => {
  const dates = ['2027-01-09', '2027-01-03', '2027-01-02'];

  const days = await listDays(dates.map(date => buildBulletinContent([], {date})));

  expect(days.map(({week}) => [week.year, week.weekNumber])).toEqual([
    [2027, 1],
    [2027, 1],
    [2026, 52],
  ]);
});

it('counts the visits of the whole week on a page that holds part of it', async () => {
  const contents = [
    buildBulletinContent(repeatVisit(2)),
    buildBulletinContent(repeatVisit(3), {date: '2027-03-08'}),
  ];

  const days = await listDays(contents, {offset: 1, limit: 1});

  expect(days).toMatchObject([{visitCount: 3, week: {workloads: [{visitCount: 5}]}}]);
});

it('leaves out deleted visits and work days', async () => {
  const days = await listDays([
    buildBulletinContent([{}, {deletedAt: TEST_NOW}]),
    buildBulletinContent([], {date: '2027-03-08', deletedAt: TEST_NOW}),
  ]);

  expect(days).toMatchObject([{visitCount: 1}]);
});
