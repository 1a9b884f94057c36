import {
  searchProperties,
  type PropertySearch,
} from '../../src/database/repositories/propertyListRepository';
import {buildProperty, buildSample, buildWorkDay, TEST_TODAY} from '../../test/factories';
import {buildHouses, buildVisits} from '../../test/propertyFixtures';
import {openTestDatabase, type SeedData} from '../../test/testDatabase';

const workDay = buildWorkDay();
const previousCycleDay = buildWorkDay({date: '2027-01-12', cycle: 1});
const workDays = [workDay, previousCycleDay];

async function searchItems(
  seedData: SeedData,
  search: Partial<PropertySearch> = {},
  range = {offset: 0, limit: 40},
) {
  return searchProperties(
    await openTestDatabase(seedData),
    {
      searchText: '',
      filter: 'ALL',
      today: TEST_TODAY,
      latestWorkDay: workDay,
      currentBlock: null,
      ...search,
    },
    range,
  );
}

async function searchNumbers(...parameters: Parameters<typeof searchItems>) {
  return (await searchItems(...parameters)).map(item => item.property.number);
}

describe('search text', () => {
  const properties = [
    buildProperty({number: '148'}),
    buildProperty({number: '120', block: '7', street: 'Rua 100% _nova_'}),
    buildProperty({number: '5', block: '3', neighbourhood: 'São José', street: "Rua d'Ávila 🦟"}),
  ];

  it.each([
    ['ACACIAS', ['148']],
    ['148   acácias', ['148']],
    ['Rua das Acácias,148', ['148']],
    ['sao jose', ['5']],
    ['12', ['120', '148']],
    ['block 12', ['148']],
    ['Quarteirão 007', ['120']],
    ['%', ['120']],
    ['_', ['120']],
    ["d'avila", ['5']],
    ['🦟', ['5']],
    ["'; DROP TABLE properties; --", []],
  ])('"%s" finds %j', async (searchText, expectedNumbers) => {
    expect(await searchNumbers({properties}, {searchText})).toEqual(expectedNumbers);
  });
});

describe('order', () => {
  const properties = [
    buildProperty({number: '1', neighbourhood: 'Centro'}),
    buildProperty({number: '2', block: '2'}),
    ...buildHouses(['3', '4']),
  ];
  const currentBlock = {neighbourhood: 'Jardim Aurora', block: '12'};

  it('sorts numbers naturally', async () => {
    const numbers = await searchNumbers({properties: buildHouses(['10A', '408', '2', '10'])});

    expect(numbers).toEqual(['2', '10', '10A', '408']);
  });

  it('lists the current block, then its neighbourhood, then the rest', async () => {
    expect(await searchNumbers({properties}, {currentBlock})).toEqual(['3', '4', '2', '1']);
  });

  it('pages across the end of the current block', async () => {
    expect(await searchNumbers({properties}, {currentBlock}, {offset: 1, limit: 2})).toEqual([
      '4',
      '2',
    ]);
  });
});

describe('filters', () => {
  const properties = [
    ...buildHouses(['1', '2', '3', '4']),
    buildProperty({number: '5', isActive: false}),
  ];
  const [inspected, closed, stillPositive] = properties;
  const visits = [
    ...buildVisits(previousCycleDay, [inspected], {samples: [buildSample({isPositive: true})]}),
    ...buildVisits(previousCycleDay, [stillPositive], {samples: [buildSample({isPositive: true})]}),
    ...buildVisits(workDay, [inspected]),
    ...buildVisits(workDay, [closed], {pendingStatus: 'CLOSED'}),
  ];

  it.each([
    ['ALL', ['1', '2', '3', '4']],
    ['TO_VISIT', ['3', '4']],
    ['TO_RECOVER', ['2']],
    ['POSITIVE', ['3']],
    ['DEACTIVATED', ['5']],
  ] as const)('%s lists %j', async (filter, expectedNumbers) => {
    expect(await searchNumbers({properties, workDays, visits}, {filter})).toEqual(expectedNumbers);
  });

  it('gives each property the result of its last visit', async () => {
    const items = await searchItems({properties, workDays, visits});

    expect(items.map(item => item.lastVisit?.result)).toEqual([
      'INSPECTED',
      'CLOSED',
      'POSITIVE',
      undefined,
    ]);
  });
});

it.each([
  ['2027-02-22', true],
  ['2027-02-23', false],
])('on 9 March, marks a strategic point last visited on %s as due: %s', async (date, isDue) => {
  const properties = [buildProperty({type: 'PE'})];
  const lastDay = buildWorkDay({date, activity: 'PE'});

  const items = await searchItems({
    properties,
    workDays: [lastDay],
    visits: buildVisits(lastDay, properties),
  });

  expect(items).toMatchObject([{isDue}]);
});
