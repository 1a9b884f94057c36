import type {
  MergeableRecord,
  OvitrapReading,
  Property,
  RecordLocation,
  Visit,
  WorkDay,
} from '../records';
import {mergeLabResults, mergeRowLabResults} from './labResults';
import {isUneditedRow} from './naturalKeys';
import {isDeepEqual} from './recordComparison';

// Each function returns its first argument with the values that it lacks taken from `row`.

/** Adds only 1 to `updatedAt`: the values then reach other phones, and any edit still wins. */
function applyValues<Item extends MergeableRecord>(record: Item, values: Partial<Item>): Item {
  const filledRecord = {...record, ...values};
  return isDeepEqual(record, filledRecord)
    ? record
    : {...filledRecord, updatedAt: record.updatedAt + 1};
}

function selectLocation(record: RecordLocation, row: RecordLocation): RecordLocation {
  const isMissing = record.latitude === null && row.latitude !== null;
  const {latitude, longitude, gpsAccuracyM, isLowAccuracy} = isMissing ? row : record;
  return {latitude, longitude, gpsAccuracyM, isLowAccuracy};
}

export function fillProperty(property: Property, row: Property): Property {
  return applyValues(property, {
    ...selectLocation(property, row),
    side: property.side ?? row.side,
    residentCount: property.residentCount ?? row.residentCount,
  });
}

export function fillWorkDay(workDay: WorkDay, row: WorkDay): WorkDay {
  return applyValues(workDay, {municipality: workDay.municipality || row.municipality});
}

/** A lost trap's missing count is a value, so the count is filled only under the same status. */
export function fillReading(reading: OvitrapReading, row: OvitrapReading): OvitrapReading {
  return applyValues(reading, {
    installedOn: reading.installedOn ?? row.installedOn,
    eggCount: reading.eggCount ?? (reading.status === row.status ? row.eggCount : null),
  });
}

/**
 * On a visit that was saved in the form, an empty section is a value. Only a row from a file with
 * fewer columns lacks one. Samples and treatment are valid only with the counts that they came with.
 */
function selectVisitDetails(visit: Visit, row: Visit): Partial<Visit> {
  const canFill =
    isUneditedRow(visit) &&
    visit.pendingStatus === row.pendingStatus &&
    (visit.depositCounts.length === 0 || isDeepEqual(visit.depositCounts, row.depositCounts));
  if (!canFill) {
    return {};
  }
  return {
    depositCounts: row.depositCounts,
    samples: visit.samples.length === 0 ? row.samples : visit.samples,
    treatment: visit.treatment ?? row.treatment,
  };
}

/** Moves `editedRow` to the ids of `visit`, so that later versions of that visit still match. */
function adoptEditedRow(visit: Visit, editedRow: Visit): Visit {
  const sampleIdsByTube = new Map(visit.samples.map(({tubeStart, id}) => [tubeStart, id]));
  const samples = editedRow.samples.map(sample => ({
    ...sample,
    id: sampleIdsByTube.get(sample.tubeStart) ?? sample.id,
  }));
  return mergeLabResults({...editedRow, id: visit.id, samples}, visit);
}

/** A stored row that was edited after `visit` is the later version, and replaces it. */
export function fillVisit(visit: Visit, row: Visit): Visit {
  const location = selectLocation(visit, row);
  if (row.updatedAt > visit.updatedAt) {
    return adoptEditedRow(visit, {...row, ...location});
  }
  const filledVisit = applyValues(visit, {...location, ...selectVisitDetails(visit, row)});
  return mergeRowLabResults(filledVisit, row);
}
