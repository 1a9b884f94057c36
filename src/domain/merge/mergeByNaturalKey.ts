import {getRequired} from '../../shared/utils/collections';
import {memoizeByKey} from '../../shared/utils/memoizeByKey';
import {normalizeText} from '../../shared/utils/text';
import {getAddressKey} from '../addresses';
import {deriveReadingId} from '../ovitraps/readingId';
import type {Ovitrap, OvitrapReading, Property, RecordSet, Visit, WorkDay} from '../records';
import {getWorkDayKey} from '../work-days/workDayKey';
import {findFieldDifferences, type FieldDifference} from './fieldDifferences';
import {fillMissingValues} from './fillMissingValues';
import {matchByNaturalKey, type MatchContext} from './matchByNaturalKey';
import type {MergeContext} from './MergeContext';
import {getVisitDayKey} from './naturalKeys';
import {isLive} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

/** The outcome of merging one derived record. */
export interface KeyMatch {
  tableName: TableName;
  derivedId: string;
  /** The id in `merged` of the matched record, or of the derived record when it was added. */
  recordId: string;
  outcome: 'ADDED' | 'MATCHED' | 'MATCHED_TOMBSTONE';
  differences?: FieldDifference[];
}

/** Adds `derived` when `record` is undefined, and otherwise fills a live `record` from it. */
function mergeDerivedRecord<Name extends TableName>(
  {merged}: MergeContext,
  tableName: Name,
  derived: TableRecord<Name>,
  record: TableRecord<Name> | undefined,
): KeyMatch {
  const records: Map<string, TableRecord<Name>> = merged[tableName];
  const derivedId = derived.id;
  if (!record) {
    records.set(derivedId, derived);
    return {tableName, derivedId, recordId: derivedId, outcome: 'ADDED'};
  }
  if (!isLive(record)) {
    return {tableName, derivedId, recordId: record.id, outcome: 'MATCHED_TOMBSTONE'};
  }
  const filledRecord = fillMissingValues(tableName, record, derived);
  records.set(record.id, filledRecord);
  const differences = findFieldDifferences(tableName, {record, derived, filledRecord});
  return {tableName, derivedId, recordId: record.id, outcome: 'MATCHED', differences};
}

/** Returns the outcome for each of `derivedRecords`, by its id. */
async function mergeTable<Item extends {id: string}>(
  {forEachItem}: MergeContext,
  derivedRecords: readonly Item[],
  mergeRecord: (derived: Item) => KeyMatch,
): Promise<Map<string, KeyMatch>> {
  const keyMatches = new Map<string, KeyMatch>();
  await forEachItem(derivedRecords, derived => keyMatches.set(derived.id, mergeRecord(derived)));
  return keyMatches;
}

async function mergeProperties(
  context: MatchContext,
  properties: readonly Property[],
): Promise<Map<string, KeyMatch>> {
  // A tombstone has no key, so a list can add an address that was once registered and deleted.
  const matches = await matchByNaturalKey(
    context,
    properties,
    context.merged.properties,
    property => (isLive(property) ? getAddressKey(property) : null),
  );
  return mergeTable(context, properties, derived =>
    mergeDerivedRecord(context, 'properties', derived, matches.get(derived.id)),
  );
}

async function mergeWorkDays(
  context: MatchContext,
  workDays: readonly WorkDay[],
): Promise<Map<string, KeyMatch>> {
  const {local, merged} = context;
  const matches = await matchByNaturalKey(context, workDays, merged.workDays, getWorkDayKey);
  return mergeTable(context, workDays, derived => {
    const workDay = matches.get(derived.id);
    const municipality = derived.municipality || (workDay ?? local.settings)?.municipality || '';
    return mergeDerivedRecord(context, 'workDays', {...derived, municipality}, workDay);
  });
}

/** The `propertyId` and `workDayId` of each of `visits` must be in `context.merged`. */
async function mergeVisits(
  context: MatchContext,
  visits: readonly Visit[],
): Promise<Map<string, KeyMatch>> {
  const {merged} = context;
  const getDayKey = memoizeByKey(id => getVisitDayKey(getRequired(merged.workDays, id)));
  const getPropertyKey = memoizeByKey(id => getAddressKey(getRequired(merged.properties, id)));
  const matches = await matchByNaturalKey(
    context,
    visits,
    merged.visits,
    ({workDayId, propertyId, entryTime}) =>
      `${getDayKey(workDayId)}\n${getPropertyKey(propertyId)}\n${entryTime}`,
  );
  return mergeTable(context, visits, derived =>
    mergeDerivedRecord(context, 'visits', derived, matches.get(derived.id)),
  );
}

/** Removes each added work day whose `visits` all matched visits of another work day. */
async function removeEmptiedWorkDays(
  {merged, forEachItem}: MergeContext,
  workDayMatches: ReadonlyMap<string, KeyMatch>,
  visits: readonly Visit[],
): Promise<void> {
  const emptiedIds = new Set<string>();
  await forEachItem(visits, ({workDayId}) => {
    if (workDayMatches.get(workDayId)?.outcome === 'ADDED') {
      emptiedIds.add(workDayId);
    }
  });
  if (emptiedIds.size > 0) {
    await forEachItem(merged.visits.values(), ({workDayId}) => emptiedIds.delete(workDayId));
    emptiedIds.forEach(id => merged.workDays.delete(id));
  }
}

/** An equal code has priority over an equal id, because a spreadsheet states the current code. */
function mergeOvitraps(
  context: MergeContext,
  ovitraps: readonly Ovitrap[],
): Promise<Map<string, KeyMatch>> {
  const mergedOvitraps = context.merged.ovitraps;
  // Local ovitraps come first in `merged`, so in reverse order they overwrite an equal code.
  const liveOvitraps = [...mergedOvitraps.values()].filter(isLive).reverse();
  const ovitrapsByCode = new Map(
    liveOvitraps.map(ovitrap => [normalizeText(ovitrap.code), ovitrap]),
  );
  return mergeTable(context, ovitraps, derived => {
    const ovitrap =
      ovitrapsByCode.get(normalizeText(derived.code)) ?? mergedOvitraps.get(derived.id);
    return mergeDerivedRecord(context, 'ovitraps', derived, ovitrap);
  });
}

/** Every reading's id is derived from its ovitrap and date, so that id is also its natural key. */
function mergeReadings(
  context: MergeContext,
  readings: readonly OvitrapReading[],
  ovitrapMatches: ReadonlyMap<string, KeyMatch>,
): Promise<Map<string, KeyMatch>> {
  return mergeTable(context, readings, derived => {
    const ovitrapId = getRequired(ovitrapMatches, derived.ovitrapId).recordId;
    const isSameOvitrap = ovitrapId === derived.ovitrapId;
    const id = isSameOvitrap ? derived.id : deriveReadingId(ovitrapId, derived.collectedOn);
    const reading = context.merged.ovitrapReadings.get(id);
    return {
      ...mergeDerivedRecord(context, 'ovitrapReadings', {...derived, id, ovitrapId}, reading),
      derivedId: derived.id,
    };
  });
}

/** Merges parents first, and points each dependent at the records that its parents matched. */
async function mergeRecordSet(context: MatchContext, recordSet: RecordSet): Promise<KeyMatch[]> {
  const propertyMatches = await mergeProperties(context, recordSet.properties);
  const workDayMatches = await mergeWorkDays(context, recordSet.workDays);
  const visits: Visit[] = [];
  await context.forEachItem(recordSet.visits, visit =>
    visits.push({
      ...visit,
      propertyId: propertyMatches.get(visit.propertyId)?.recordId ?? visit.propertyId,
      workDayId: workDayMatches.get(visit.workDayId)?.recordId ?? visit.workDayId,
    }),
  );
  const visitMatches = await mergeVisits(context, visits);
  await removeEmptiedWorkDays(context, workDayMatches, visits);
  const ovitrapMatches = await mergeOvitraps(context, recordSet.ovitraps);
  const readingMatches = await mergeReadings(context, recordSet.ovitrapReadings, ovitrapMatches);
  return [propertyMatches, workDayMatches, visitMatches, ovitrapMatches, readingMatches].flatMap(
    keyMatches => Array.from(keyMatches.values()),
  );
}

/** Merges each set of derived records into `context.merged`, and returns each record's outcome. */
export async function mergeByNaturalKey(
  context: MergeContext,
  recordSets: readonly RecordSet[],
  recordIdsByDevice: MatchContext['recordIdsByDevice'],
): Promise<KeyMatch[]> {
  let keyMatches: KeyMatch[] = [];
  for (const recordSet of recordSets) {
    keyMatches = keyMatches.concat(
      await mergeRecordSet({...context, recordIdsByDevice}, recordSet),
    );
  }
  return keyMatches;
}
