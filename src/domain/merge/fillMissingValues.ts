import type {
  MergeableRecord,
  OvitrapReading,
  Property,
  RecordLocation,
  Visit,
  WorkDay,
} from '../records';
import {mergeLabResults, mergeDerivedLabResults} from './labResults';
import {isUneditedDerivedRecord} from './naturalKeys';
import {isDeepEqual} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

/** Adds only 1 to `updatedAt`, so the result is later than `record` but earlier than any edit. */
function applyValues<Item extends MergeableRecord>(record: Item, values: Partial<Item>): Item {
  const filledRecord = {...record, ...values};
  return isDeepEqual(record, filledRecord)
    ? record
    : {...filledRecord, updatedAt: record.updatedAt + 1};
}

function fillLocation(record: RecordLocation, derived: RecordLocation): RecordLocation {
  const isMissing = record.latitude === null && derived.latitude !== null;
  const {latitude, longitude, gpsAccuracyM, isLowAccuracy} = isMissing ? derived : record;
  return {latitude, longitude, gpsAccuracyM, isLowAccuracy};
}

export function fillProperty(property: Property, derived: Property): Property {
  return applyValues(property, {
    ...fillLocation(property, derived),
    side: property.side ?? derived.side,
    residentCount: property.residentCount ?? derived.residentCount,
  });
}

function fillWorkDay(workDay: WorkDay, derived: WorkDay): WorkDay {
  return applyValues(workDay, {municipality: workDay.municipality || derived.municipality});
}

/** A null `eggCount` is deliberate under a status such as LOST, so the statuses must be equal. */
function fillReading(reading: OvitrapReading, derived: OvitrapReading): OvitrapReading {
  return applyValues(reading, {
    installedOn: reading.installedOn ?? derived.installedOn,
    eggCount: reading.eggCount ?? (reading.status === derived.status ? derived.eggCount : null),
  });
}

/**
 * An empty section is deliberate on a visit that was saved in the form, so only an unedited derived
 * visit is filled. `samples` and `treatment` are valid only with their own `depositCounts`.
 */
function selectVisitDetails(visit: Visit, derived: Visit): Partial<Visit> {
  const canFill =
    isUneditedDerivedRecord(visit) &&
    visit.pendingStatus === derived.pendingStatus &&
    (visit.depositCounts.length === 0 || isDeepEqual(visit.depositCounts, derived.depositCounts));
  if (!canFill) {
    return {};
  }
  return {
    depositCounts: derived.depositCounts,
    samples: visit.samples.length === 0 ? derived.samples : visit.samples,
    treatment: visit.treatment ?? derived.treatment,
  };
}

/** Returns `derived` with the ids of `visit`, so that later versions of `visit` match it by id. */
function replaceVisitContent(visit: Visit, derived: Visit): Visit {
  const sampleIdsByTube = new Map(visit.samples.map(({tubeStart, id}) => [tubeStart, id]));
  const samples = derived.samples.map(sample => ({
    ...sample,
    id: sampleIdsByTube.get(sample.tubeStart) ?? sample.id,
  }));
  return mergeLabResults({...derived, id: visit.id, samples}, visit);
}

/** `derived` is later than `visit` only when the user edited it after an earlier import. */
function fillVisit(visit: Visit, derived: Visit): Visit {
  const location = fillLocation(visit, derived);
  if (derived.updatedAt > visit.updatedAt) {
    return replaceVisitContent(visit, {...derived, ...location});
  }
  const filledVisit = applyValues(visit, {...location, ...selectVisitDetails(visit, derived)});
  return mergeDerivedLabResults(filledVisit, derived);
}

const VALUE_FILLERS: {
  [Name in TableName]: (record: TableRecord<Name>, derived: TableRecord<Name>) => TableRecord<Name>;
} = {
  properties: fillProperty,
  workDays: fillWorkDay,
  visits: fillVisit,
  ovitraps: ovitrap => ovitrap,
  ovitrapReadings: fillReading,
};

/** Returns `record` with the values that it lacks taken from `derived`. */
export function fillMissingValues<Name extends TableName>(
  tableName: Name,
  record: TableRecord<Name>,
  derived: TableRecord<Name>,
): TableRecord<Name> {
  return VALUE_FILLERS[tableName](record, derived);
}
