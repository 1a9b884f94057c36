import {
  deleteReading,
  listOvitrapReadings,
  listReadingsWithOvitraps,
  listReadingWeeks,
  saveReading,
} from '../../src/database/repositories/ovitrapReadingRepository';
import {buildOvitrap, buildOvitrapReading, buildProperty, TEST_NOW} from '../../test/factories';
import {openTestDatabase} from '../../test/testDatabase';

const DAY_MS = 24 * 60 * 60 * 1000;
const ovitrap = buildOvitrap({code: 'OV-10'});
const ovitrapId = ovitrap.id;
const values = {
  collectedOn: '2027-03-09',
  installedOn: null,
  eggCount: '30',
  status: 'OK',
} as const;
const reading = buildOvitrapReading({
  ovitrapId,
  collectedOn: '2027-03-09',
  eggCount: 12,
  updatedAt: TEST_NOW,
});

function openDatabaseWith(...ovitrapReadings) {
  return openTestDatabase({ovitraps: [ovitrap], ovitrapReadings});
}

describe('saveReading', () => {
  it('leaves a tombstone under the old date when the date changes', async () => {
    const database = await openDatabaseWith(reading);

    await saveReading(
      database,
      {ovitrapId, readingId: reading.id, values: {...values, collectedOn: '2027-03-08'}},
      TEST_NOW + 5,
    );

    expect(
      await database.selectFrom('ovitrapReadings').selectAll().orderBy('collectedOn').execute(),
    ).toMatchObject([
      {collectedOn: '2027-03-08', eggCount: 30, deletedAt: null},
      {id: reading.id, deletedAt: TEST_NOW + 5},
    ]);
  });

  it('sets updatedAt above a tombstone’s after the clock moves back', async () => {
    const database = await openDatabaseWith(reading);
    await deleteReading(database, reading.id, TEST_NOW + DAY_MS);

    await saveReading(database, {ovitrapId, values}, TEST_NOW);

    expect(await listOvitrapReadings(database, ovitrapId)).toMatchObject([
      {id: reading.id, eggCount: 30, updatedAt: TEST_NOW + DAY_MS + 1},
    ]);
  });

  it('edits a reading after the clock moves back past its date', async () => {
    const database = await openDatabaseWith(reading);

    await saveReading(database, {ovitrapId, readingId: reading.id, values}, TEST_NOW - DAY_MS);

    expect(await listOvitrapReadings(database, ovitrapId)).toMatchObject([
      {eggCount: 30, updatedAt: TEST_NOW + 1},
    ]);
  });

  it('refuses to overwrite another reading of the same date', async () => {
    const database = await openDatabaseWith(reading);

    await expect(saveReading(database, {ovitrapId, values}, TEST_NOW)).rejects.toMatchObject({
      userMessage: {key: 'ovitraps.validation.duplicateDate'},
    });
  });
});

describe('listReadingsWithOvitraps', () => {
  it('orders the readings by date, then naturally by code', async () => {
    const property = buildProperty();
    const otherOvitrap = buildOvitrap({code: 'OV-2', propertyId: property.id});
    const database = await openTestDatabase({
      properties: [property],
      ovitraps: [ovitrap, otherOvitrap],
      ovitrapReadings: [
        reading,
        buildOvitrapReading({ovitrapId: otherOvitrap.id}),
        buildOvitrapReading({ovitrapId, collectedOn: '2027-03-02'}),
      ],
    });

    expect(await listReadingsWithOvitraps(database)).toMatchObject([
      {collectedOn: '2027-03-02', ovitrap: {code: 'OV-10'}, property: null},
      {collectedOn: '2027-03-09', ovitrap: {code: 'OV-2'}, property: {number: '148'}},
      {collectedOn: '2027-03-09', ovitrap: {code: 'OV-10'}, property: null},
    ]);
  });

  it('includes both ends of a date range', async () => {
    const dates = ['2027-02-27', '2027-02-28', '2027-03-06', '2027-03-07'];
    const database = await openDatabaseWith(
      ...dates.map(collectedOn => buildOvitrapReading({ovitrapId, collectedOn})),
    );

    const readings = await listReadingsWithOvitraps(database, {
      startDate: '2027-02-28',
      endDate: '2027-03-06',
    });

    expect(readings).toMatchObject([{collectedOn: '2027-02-28'}, {collectedOn: '2027-03-06'}]);
  });
});

describe('listReadingWeeks', () => {
  it('groups the readings from Sunday to Saturday, newest first', async () => {
    const dates = ['2027-03-06', '2027-03-07', '2027-03-09'];
    const database = await openDatabaseWith(
      ...dates.map(collectedOn => buildOvitrapReading({ovitrapId, collectedOn})),
    );

    expect(await listReadingWeeks(database)).toMatchObject([
      {weekNumber: 10, readingCount: 2},
      {weekNumber: 9, readingCount: 1},
    ]);
  });
});
