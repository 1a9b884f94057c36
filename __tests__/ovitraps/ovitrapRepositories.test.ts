import {
  countUnreadOvitraps,
  findNextUnreadOvitrap,
} from '../../src/database/repositories/ovitrapListRepository';
import {
  loadMapSelection,
  loadOvitrapMap,
} from '../../src/database/repositories/ovitrapMapRepository';
import {deleteOvitrap, saveOvitrap} from '../../src/database/repositories/ovitrapRepository';
import {getEpidemiologicalWeek} from '../../src/domain/dates';
import {buildOvitrap, buildOvitrapReading, TEST_NOW, TEST_TODAY} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const LAST_WEEK = getEpidemiologicalWeek('2027-03-02');
const ovitrap = buildOvitrap({code: 'OV-1'});
const values = {code: 'ov-1', propertyId: null, latitude: '-8', longitude: '-34'};

function openDatabaseWith(readings, ovitrapOverrides = {}) {
  return openTestDatabase({
    ovitraps: [{...ovitrap, ...ovitrapOverrides}],
    ovitrapReadings: readings.map(reading =>
      buildOvitrapReading({ovitrapId: ovitrap.id, ...reading}),
    ),
  });
}

describe('writing an ovitrap', () => {
  it('refuses a code that differs from another only in case', async () => {
    const database = await openDatabaseWith([]);

    await expect(saveOvitrap(database, {values}, TEST_NOW)).rejects.toMatchObject({
      userMessage: {key: 'ovitraps.validation.duplicateCode'},
    });
  });

  it('reuses the code of a deleted ovitrap', async () => {
    const database = await openDatabaseWith([]);
    await deleteOvitrap(database, ovitrap.id, TEST_NOW);

    expect(await saveOvitrap(database, {values}, TEST_NOW)).toMatchObject({code: 'ov-1'});
  });

  it('refuses to delete one that has a reading', async () => {
    const database = await openDatabaseWith([{eggCount: 3}]);

    await expect(deleteOvitrap(database, ovitrap.id, TEST_NOW)).rejects.toMatchObject({
      userMessage: {key: 'ovitraps.validation.hasReadings'},
    });
  });
});

describe('countUnreadOvitraps', () => {
  it.each([
    ['a reading last Saturday', 1, {collectedOn: '2027-03-06'}],
    ['a reading on Sunday', 0, {collectedOn: '2027-03-07'}],
    ['a lost reading this week', 0, {status: 'LOST', eggCount: null}],
    ['a deleted reading this week', 1, {deletedAt: TEST_NOW}],
    ['a reading dated a year ahead', 1, {collectedOn: '2028-03-09'}],
  ])('counts an ovitrap with %s as %i unread', async (_description, unreadCount, reading) => {
    const database = await openDatabaseWith([reading]);

    expect(await countUnreadOvitraps(database, TEST_TODAY)).toBe(unreadCount);
  });

  it('ignores a deactivated ovitrap', async () => {
    const database = await openDatabaseWith([], {isActive: false});

    expect(await countUnreadOvitraps(database, TEST_TODAY)).toBe(0);
  });
});

describe('findNextUnreadOvitrap', () => {
  it.each([
    ['OV-1', 'OV-2'],
    ['OV-2', 'OV-10'],
    ['OV-10', 'OV-1'],
  ])('goes from %s to %s', async (currentCode, expectedCode) => {
    const ovitraps = ['OV-10', 'OV-1', 'OV-2'].map(code => buildOvitrap({id: code, code}));
    const database = await openTestDatabase({ovitraps});

    const nextOvitrap = await findNextUnreadOvitrap(
      database,
      {id: currentCode, code: currentCode},
      TEST_TODAY,
    );

    expect(nextOvitrap?.code).toBe(expectedCode);
  });
});

describe('loadOvitrapMap', () => {
  it('takes the latest reading that has a count', async () => {
    const database = await openDatabaseWith([
      {collectedOn: '2027-02-23', eggCount: 90},
      {collectedOn: '2027-03-02', eggCount: 64},
      {collectedOn: '2027-03-08', eggCount: 5, deletedAt: TEST_NOW},
      {collectedOn: '2027-03-09', eggCount: null, status: 'LOST'},
    ]);

    expect((await loadOvitrapMap(database)).points).toMatchObject([{eggCount: 64}]);
  });

  it('orders the points by descending count, with no count last', async () => {
    const database = await openTestDatabase({
      ovitraps: ['A', 'B', 'C'].map(code => buildOvitrap({id: code, code})),
      ovitrapReadings: [
        buildOvitrapReading({ovitrapId: 'B', eggCount: 0}),
        buildOvitrapReading({ovitrapId: 'C', eggCount: 142}),
      ],
    });

    const {points} = await loadOvitrapMap(database);

    expect(points.map(point => point.eggCount)).toEqual([142, 0, null]);
  });

  it('does not take a lost ovitrap for one with zero eggs', async () => {
    const database = await openDatabaseWith([{eggCount: null, status: 'LOST'}]);

    expect(await loadOvitrapMap(database)).toMatchObject({
      points: [{eggCount: null}],
      indices: {ovitrapPositivityIndex: null},
    });
  });

  it('leaves a deactivated ovitrap out of the latest counts', async () => {
    const database = await openDatabaseWith([{eggCount: 8}], {isActive: false});

    expect((await loadOvitrapMap(database)).points).toEqual([]);
  });

  it('keeps a deactivated ovitrap in a week in which it was read', async () => {
    const database = await openDatabaseWith([{collectedOn: '2027-03-02', eggCount: 8}], {
      isActive: false,
    });

    expect((await loadOvitrapMap(database, LAST_WEEK)).points).toMatchObject([{eggCount: 8}]);
  });

  it('computes the indices of a week from all of its readings', async () => {
    const database = await openDatabaseWith([
      {collectedOn: '2027-03-01', eggCount: 0},
      {collectedOn: '2027-03-05', eggCount: 40},
      {collectedOn: '2027-03-09', eggCount: 500},
    ]);

    expect((await loadOvitrapMap(database, LAST_WEEK)).indices).toMatchObject({
      ovitrapPositivityIndex: 50,
      eggDensityIndex: 40,
    });
  });
});

describe('loadMapSelection', () => {
  it.each([
    ['the latest counts', null, 64],
    ['an earlier week', getEpidemiologicalWeek('2027-02-23'), 90],
    ['a week with no count', getEpidemiologicalWeek('2027-03-09'), null],
  ])('returns the reading that the marker shows for %s', async (_period, week, expectedCount) => {
    const database = await openDatabaseWith([
      {collectedOn: '2027-02-23', eggCount: 90},
      {collectedOn: '2027-03-02', eggCount: 64},
      {collectedOn: '2027-03-09', eggCount: null, status: 'LOST'},
    ]);

    const selection = await loadMapSelection(database, ovitrap.id, week);

    expect(selection?.reading).toMatchObject({eggCount: expectedCount});
  });
});
