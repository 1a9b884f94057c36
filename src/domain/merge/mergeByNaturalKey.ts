import {getRequired} from '../../shared/utils/collections';
import {normalizeText} from '../../shared/utils/text';
import {getAddressKey} from '../addresses';
import {deriveReadingId} from '../ovitraps/readingId';
import type {Ovitrap, OvitrapReading, Property, RecordSet, Visit, WorkDay} from '../records';
import {getWorkDayKey} from '../work-days/workDayKey';
import {findFieldDifferences} from './fieldDifferences';
import {fillProperty, fillReading, fillVisit, fillWorkDay} from './fillMissingValues';
import {matchRows} from './matchRows';
import type {MergeContext} from './MergeContext';
import {getVisitDayKey} from './naturalKeys';
import {isLive} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

const VALUE_FILLERS: {
  [Name in TableName]: (record: TableRecord<Name>, row: TableRecord<Name>) => TableRecord<Name>;
} = {
  properties: fillProperty,
  workDays: fillWorkDay,
  visits: fillVisit,
  ovitraps: ovitrap => ovitrap,
  ovitrapReadings: fillReading,
};

/** Records that the row with `rowId` is now the record with `recordId`. */
function redirectRow(
  context: MergeContext,
  tableName: TableName,
  rowId: string,
  recordId: string,
): void {
  if (context.importedIds.has(rowId)) {
    context.importedIds.add(recordId);
  }
  const storedRow = context.local.records[tableName].get(rowId);
  if (storedRow && rowId !== recordId) {
    context.replacedRows.set(recordId, storedRow);
  }
}

/** Adds `row` as a new record, or fills `record` from it. A deleted record stays deleted. */
function mergeRow<Name extends TableName>(
  context: MergeContext,
  tableName: Name,
  row: TableRecord<Name>,
  record: TableRecord<Name> | undefined,
): void {
  const records: Map<string, TableRecord<Name>> = context.merged[tableName];
  if (!record) {
    records.set(row.id, row);
    return;
  }
  redirectRow(context, tableName, row.id, record.id);
  if (!isLive(record)) {
    context.conflictingIds.add(record.id);
    return;
  }
  const mergedRecord = VALUE_FILLERS[tableName](record, row);
  records.set(record.id, mergedRecord);
  const differences = findFieldDifferences(tableName, {record, row, mergedRecord});
  if (differences.length > 0) {
    context.notices.push({kind: 'DIFFERENT_VALUES', tableName, recordId: record.id, differences});
  }
}

async function mergePropertyRows(
  context: MergeContext,
  rows: readonly Property[],
): Promise<Map<string, Property>> {
  // An address that was registered by mistake and deleted can still come from a list.
  const matches = await matchRows(context, rows, context.merged.properties, property =>
    isLive(property) ? getAddressKey(property) : null,
  );
  await context.forEachItem(rows, row => mergeRow(context, 'properties', row, matches.get(row.id)));
  return matches;
}

async function mergeWorkDayRows(
  context: MergeContext,
  rows: readonly WorkDay[],
): Promise<Map<string, WorkDay>> {
  const matches = await matchRows(context, rows, context.merged.workDays, getWorkDayKey);
  await context.forEachItem(rows, row => {
    const workDay = matches.get(row.id);
    const municipality =
      row.municipality || (workDay ?? context.local.settings)?.municipality || '';
    mergeRow(context, 'workDays', {...row, municipality}, workDay);
  });
  return matches;
}

function createKeyCache<Item>(
  records: ReadonlyMap<string, Item>,
  getKey: (record: Item) => string,
): (id: string) => string {
  const keysById = new Map<string, string>();
  return id => {
    const key = keysById.get(id) ?? getKey(getRequired(records, id));
    keysById.set(id, key);
    return key;
  };
}

/** The references of `rows` are ids in `context.merged`. */
async function mergeVisitRows(context: MergeContext, rows: readonly Visit[]): Promise<void> {
  const getCachedDayKey = createKeyCache(context.merged.workDays, getVisitDayKey);
  const getCachedAddressKey = createKeyCache(context.merged.properties, getAddressKey);
  const matches = await matchRows(
    context,
    rows,
    context.merged.visits,
    ({workDayId, propertyId, entryTime}) =>
      `${getCachedDayKey(workDayId)}\n${getCachedAddressKey(propertyId)}\n${entryTime}`,
  );
  await context.forEachItem(rows, row => mergeRow(context, 'visits', row, matches.get(row.id)));
}

/** Removes each of `addedWorkDays` whose rows all matched the visits of another work day. */
function removeEmptiedWorkDays(
  {merged}: MergeContext,
  addedWorkDays: readonly WorkDay[],
  visitRows: readonly Visit[],
): void {
  const idsWithRows = new Set(visitRows.map(({workDayId}) => workDayId));
  const idsWithVisits = new Set(Array.from(merged.visits.values(), ({workDayId}) => workDayId));
  for (const {id} of addedWorkDays) {
    if (idsWithRows.has(id) && !idsWithVisits.has(id)) {
      merged.workDays.delete(id);
    }
  }
}

/** The code comes before the id, because a spreadsheet names a trap by its present code. */
async function mergeOvitrapRows(
  context: MergeContext,
  rows: readonly Ovitrap[],
): Promise<Map<string, Ovitrap>> {
  const {ovitraps} = context.merged;
  // Local traps come first in the map. Reversing lets them win a code that a file also brings.
  const liveOvitraps = [...ovitraps.values()].filter(isLive).reverse();
  const ovitrapsByCode = new Map(liveOvitraps.map(trap => [normalizeText(trap.code), trap]));
  const matches = new Map<string, Ovitrap>();
  await context.forEachItem(rows, row => {
    const ovitrap = ovitrapsByCode.get(normalizeText(row.code)) ?? ovitraps.get(row.id);
    matches.set(row.id, ovitrap ?? row);
    mergeRow(context, 'ovitraps', row, ovitrap);
  });
  return matches;
}

/** A reading's id is derived from its trap and date, so that id is also its natural key. */
function mergeReadingRow(context: MergeContext, row: OvitrapReading, ovitrapId: string): void {
  const id = ovitrapId === row.ovitrapId ? row.id : deriveReadingId(ovitrapId, row.collectedOn);
  const reading = context.merged.ovitrapReadings.get(id);
  redirectRow(context, 'ovitrapReadings', row.id, id);
  mergeRow(context, 'ovitrapReadings', {...row, id, ovitrapId}, reading);
}

/** Merges spreadsheet rows, parents first, so that dependents refer to the matched records. */
export async function mergeByNaturalKey(context: MergeContext, rows: RecordSet): Promise<void> {
  const properties = await mergePropertyRows(context, rows.properties);
  const workDays = await mergeWorkDayRows(context, rows.workDays);
  const visitRows: Visit[] = [];
  await context.forEachItem(rows.visits, row =>
    visitRows.push({
      ...row,
      propertyId: properties.get(row.propertyId)?.id ?? row.propertyId,
      workDayId: workDays.get(row.workDayId)?.id ?? row.workDayId,
    }),
  );
  await mergeVisitRows(context, visitRows);
  const addedWorkDays = rows.workDays.filter(({id}) => !workDays.has(id));
  removeEmptiedWorkDays(context, addedWorkDays, visitRows);

  const ovitraps = await mergeOvitrapRows(context, rows.ovitraps);
  await context.forEachItem(rows.ovitrapReadings, row =>
    mergeReadingRow(context, row, getRequired(ovitraps, row.ovitrapId).id),
  );
}
