import fc from 'fast-check';
import type {MergeableRecord, RecordSet} from '../src/domain/records';
import {
  buildDepositCount,
  buildOvitrap,
  buildOvitrapReading,
  buildProperty,
  buildSample,
  buildVisit,
  buildWorkDay,
  TEST_NOW,
} from './factories';
import {
  buildPropertyListSource,
  buildDerivedReadingSource,
  buildSource,
  buildDerivedVisitSource,
} from './mergeSupport';

// The phones share a small pool of ids. A record's content is a function of its version number,
// as on real phones, where one updatedAt of one id stands for one saved state.

const RECORD_COUNT = 3;
const DELETED_VERSIONS = [2, 4];
const DATES = ['2027-03-08', '2027-03-09'];
const HOUSE_NUMBERS = ['148', '150', 's/n'];
const ENTRY_TIMES = ['08:00', '09:00'];
const OVITRAP_CODES = ['OV-1', 'OV-2', 'OV-3'];

function selectCyclically<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

function buildVersionFields(version: number) {
  const updatedAt = TEST_NOW + version * 1000;
  return {updatedAt, deletedAt: DELETED_VERSIONS.includes(version) ? updatedAt : null};
}

const versionArbitrary = fc.integer({min: 0, max: 5});

/** Each record of the pool is absent, or present at some version. */
function createTableArbitrary<Item extends MergeableRecord>(
  buildRecord: (index: number, version: number, resultVersion: number) => Item,
) {
  const slotArbitrary = fc.option(fc.tuple(versionArbitrary, versionArbitrary));
  return fc
    .array(slotArbitrary, {minLength: RECORD_COUNT, maxLength: RECORD_COUNT})
    .map(slots =>
      slots.flatMap((slot, index) =>
        slot ? {...buildRecord(index, ...slot), ...buildVersionFields(slot[0])} : [],
      ),
    );
}

function buildVisitVersion(index: number, version: number, resultVersion: number) {
  const result = {isPositive: resultVersion % 2 === 0, resultUpdatedAt: TEST_NOW + resultVersion};
  const sample = buildSample({id: `sample-${index}`, tubeStart: 1 + (version % 2)});
  return buildVisit({
    id: `visit-${index}`,
    propertyId: `property-${(index + version) % RECORD_COUNT}`,
    workDayId: `workDay-${index}`,
    entryTime: selectCyclically(ENTRY_TIMES, version),
    depositCounts: [buildDepositCount({inspectedCount: version + 1})],
    samples: [resultVersion === 0 ? sample : {...sample, ...result}],
  });
}

/** A phone holds the parents of its records, and no live record under a deleted parent. */
function removeOrphans(records: RecordSet): RecordSet {
  const hasParent = (record: MergeableRecord, parents: MergeableRecord[], parentId: string) =>
    parents.some(parent => parent.id === parentId && (record.deletedAt || !parent.deletedAt));
  return {
    ...records,
    visits: records.visits
      .filter(visit => hasParent(visit, records.properties, visit.propertyId))
      .filter(visit => hasParent(visit, records.workDays, visit.workDayId)),
    ovitrapReadings: records.ovitrapReadings.filter(reading =>
      hasParent(reading, records.ovitraps, reading.ovitrapId),
    ),
  };
}

export const backupArbitrary = fc
  .record({
    properties: createTableArbitrary((index, version) =>
      buildProperty({
        id: `property-${index}`,
        number: selectCyclically(HOUSE_NUMBERS, index + version),
      }),
    ),
    workDays: createTableArbitrary((index, version) =>
      buildWorkDay({
        id: `workDay-${index}`,
        date: selectCyclically(DATES, index),
        completedBlocks: [String(version)],
      }),
    ),
    visits: createTableArbitrary(buildVisitVersion),
    ovitraps: createTableArbitrary((index, version) =>
      buildOvitrap({
        id: `ovitrap-${index}`,
        code: selectCyclically(OVITRAP_CODES, index + version),
      }),
    ),
    ovitrapReadings: createTableArbitrary((index, version) =>
      buildOvitrapReading({ovitrapId: `ovitrap-${index}`, eggCount: version}),
    ),
  })
  .map(records => buildSource(removeOrphans(records)));

/** Files without ids, whose natural keys collide with those of `backupArbitrary`. */
export const spreadsheetArbitrary = fc.oneof(
  fc
    .subarray([...HOUSE_NUMBERS, 's/n'], {minLength: 1})
    .map(numbers => buildPropertyListSource(numbers.map(number => ({number, residentCount: 2})))),
  fc
    .tuple(fc.constantFrom(...ENTRY_TIMES), fc.constantFrom(...DATES), fc.option(fc.boolean()))
    .map(([entryTime, date, isPositive]) =>
      buildDerivedVisitSource({entryTime, samples: [buildSample({isPositive})]}, {date}),
    ),
  fc
    .tuple(fc.constantFrom(...OVITRAP_CODES), fc.constantFrom(...DATES))
    .map(([code, collectedOn]) => buildDerivedReadingSource(code, {collectedOn})),
);
