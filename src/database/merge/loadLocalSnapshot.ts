import {getAddressKey} from '../../domain/addresses';
import type {ImportSource} from '../../domain/merge/ImportSource';
import type {LocalSnapshot} from '../../domain/merge/MergeContext';
import {getVisitDayKey, isUneditedDerivedRecord} from '../../domain/merge/naturalKeys';
import {isLive} from '../../domain/merge/recordComparison';
import {createRecordMaps} from '../../domain/merge/recordMaps';
import {createYieldingLoop, type YieldingLoop} from '../../domain/merge/yieldingLoop';
import type {MergeableRecord, RecordSet} from '../../domain/records';
import {groupBy, indexById, splitIntoBatches} from '../../shared/utils/collections';
import type {ProgressReporter} from '../../shared/utils/progress';
import {normalizeText} from '../../shared/utils/text';
import {findPropertiesByIds} from '../records/propertyRecords';
import {findVisitsByIds} from '../records/visitRecords';
import {findWorkDaysByIds} from '../records/workDayRecords';
import {findSettings} from '../repositories/settingsRepository';
import type {Database} from '../tables';
import {
  findWorkDaysByAgentAndDate,
  findLiveOvitrapIds,
  findLivePropertyKeys,
  findOvitrapsBy,
  findReadingIds,
  findReadingsByIds,
  findVisitIdsBy,
} from './mergeQueries';

const KEYS_PER_QUERY = 250;

interface LoadContext extends LocalSnapshot {
  database: Database;
  /** The exported and derived records of all the files. */
  incoming: RecordSet;
  yieldToUi(): Promise<void>;
  forEachItem: YieldingLoop;
}

function listIds(records: readonly MergeableRecord[]): string[] {
  return records.map(({id}) => id);
}

async function readInBatches<Key, Item>(
  {database, yieldToUi}: LoadContext,
  keys: Iterable<Key>,
  readBatch: (database: Database, batch: Key[]) => Promise<Item[]>,
): Promise<Item[]> {
  const pages: Item[][] = [];
  for (const batch of splitIntoBatches(Array.from(keys), KEYS_PER_QUERY)) {
    pages.push(await readBatch(database, batch));
    await yieldToUi();
  }
  return pages.flat();
}

/** Adds the records with `ids` that `records` does not hold yet, in the order of `ids`. */
async function loadByIds<Item extends MergeableRecord>(
  {database, yieldToUi}: LoadContext,
  records: Map<string, Item>,
  ids: readonly string[],
  findByIds: (database: Database, ids: string[]) => Promise<Item[]>,
): Promise<void> {
  for (const batch of splitIntoBatches(ids, KEYS_PER_QUERY)) {
    const missingIds = batch.filter(id => !records.has(id));
    const foundRecords = indexById(
      missingIds.length > 0 ? await findByIds(database, missingIds) : [],
    );
    for (const id of missingIds) {
      const record = foundRecords.get(id);
      if (record) {
        records.set(id, record);
      }
    }
    await yieldToUi();
  }
}

async function loadProperties(context: LoadContext): Promise<void> {
  const {incoming, records, fullyLoadedIds, forEachItem} = context;
  const addressKeys = new Set<string>();
  const replacementKeys = new Set<string>();
  await forEachItem(incoming.properties, property => {
    const addressKey = getAddressKey(property);
    addressKeys.add(addressKey);
    if (!isUneditedDerivedRecord(property)) {
      replacementKeys.add(addressKey);
    }
  });
  const sameAddressProperties = await readInBatches(context, addressKeys, findLivePropertyKeys);
  await forEachItem(sameAddressProperties, property => {
    if (isUneditedDerivedRecord(property) && replacementKeys.has(property.addressKey)) {
      fullyLoadedIds.add(property.id);
    }
  });
  const ids = listIds(sameAddressProperties).concat(listIds(incoming.properties));
  await loadByIds(context, records.properties, ids, findPropertiesByIds);
}

async function loadWorkDays(context: LoadContext): Promise<void> {
  const {incoming, records, fullyLoadedIds} = context;
  const sameKeyWorkDays = await readInBatches(
    context,
    incoming.workDays,
    async (database, batch) => {
      const keys = new Set(batch.map(getVisitDayKey));
      const workDays = await findWorkDaysByAgentAndDate(database, batch);
      return workDays.filter(workDay => keys.has(getVisitDayKey(workDay)));
    },
  );
  sameKeyWorkDays.forEach(workDay => records.workDays.set(workDay.id, workDay));
  await loadByIds(context, records.workDays, listIds(incoming.workDays), findWorkDaysByIds);
  records.workDays.forEach(({id}) => fullyLoadedIds.add(id));
}

async function loadVisits(context: LoadContext): Promise<void> {
  const {incoming, records, fullyLoadedIds} = context;
  await loadByIds(context, records.visits, listIds(incoming.visits), findVisitsByIds);
  for (const column of ['workDayId', 'propertyId'] as const) {
    const dependentIds = await readInBatches(context, fullyLoadedIds, (database, parentIds) =>
      findVisitIdsBy(database, column, parentIds),
    );
    await loadByIds(context, records.visits, dependentIds, findVisitsByIds);
  }
}

function loadOvitrapsByIds(context: LoadContext, ids: readonly string[]): Promise<void> {
  return loadByIds(context, context.records.ovitraps, ids, (database, batch) =>
    findOvitrapsBy(database, 'id', batch),
  );
}

async function loadOvitraps(context: LoadContext): Promise<void> {
  const {incoming, records, fullyLoadedIds} = context;
  const dependents = await readInBatches(context, fullyLoadedIds, (database, parentIds) =>
    findOvitrapsBy(database, 'propertyId', parentIds),
  );
  dependents.forEach(ovitrap => records.ovitraps.set(ovitrap.id, ovitrap));
  if (incoming.ovitraps.length > 0) {
    // A suffixed code must differ from every code in use.
    const liveIds = await findLiveOvitrapIds(context.database);
    await loadOvitrapsByIds(context, liveIds.concat(listIds(incoming.ovitraps)));
  }
}

async function loadReadings(context: LoadContext): Promise<void> {
  const {incoming, records, fullyLoadedIds} = context;
  const incomingByCode = groupBy(incoming.ovitraps, ({code}) => normalizeText(code));
  const sameCodeIds: string[] = [];
  for (const ovitrap of records.ovitraps.values()) {
    const sameCodeOvitraps = incomingByCode.get(normalizeText(ovitrap.code)) ?? [];
    const hasReplacement = !sameCodeOvitraps.every(isUneditedDerivedRecord);
    if (isUneditedDerivedRecord(ovitrap) && hasReplacement) {
      fullyLoadedIds.add(ovitrap.id);
    } else if (sameCodeOvitraps.some(({id}) => id !== ovitrap.id)) {
      sameCodeIds.push(ovitrap.id);
    }
  }
  const dates = [...new Set(incoming.ovitrapReadings.map(({collectedOn}) => collectedOn))];
  const readingIds = listIds(incoming.ovitrapReadings).concat(
    await readInBatches(context, fullyLoadedIds, findReadingIds),
    await readInBatches(context, sameCodeIds, (database, ids) =>
      findReadingIds(database, ids, dates),
    ),
  );
  await loadByIds(context, records.ovitrapReadings, readingIds, findReadingsByIds);
}

async function loadParents(context: LoadContext): Promise<void> {
  const {records} = context;
  const ovitrapIds = Array.from(records.ovitrapReadings.values(), ({ovitrapId}) => ovitrapId);
  await loadOvitrapsByIds(context, ovitrapIds);
  const workDayIds = Array.from(records.visits.values(), ({workDayId}) => workDayId);
  await loadByIds(context, records.workDays, workDayIds, findWorkDaysByIds);
  const propertyIds = [...records.visits.values(), ...records.ovitraps.values()]
    .map(({propertyId}) => propertyId)
    .filter(propertyId => propertyId !== null);
  await loadByIds(context, records.properties, propertyIds, findPropertiesByIds);
}

/** A step adds a parent to `fullyLoadedIds`, and the later steps load its dependents. */
const LOAD_STEPS = [
  loadProperties,
  loadWorkDays,
  loadVisits,
  loadOvitraps,
  loadReadings,
  loadParents,
];

function concatenateRecords(sources: readonly ImportSource[]): RecordSet {
  const recordSets = sources.flatMap(source => [source.exportedRecords, source.derivedRecords]);
  return {
    properties: recordSets.flatMap(({properties}) => properties),
    workDays: recordSets.flatMap(({workDays}) => workDays),
    visits: recordSets.flatMap(({visits}) => visits),
    ovitraps: recordSets.flatMap(({ovitraps}) => ovitraps),
    ovitrapReadings: recordSets.flatMap(({ovitrapReadings}) => ovitrapReadings),
  };
}

/**
 * Reads the local records that share an id or a natural key with `sources`, and the dependents of
 * those that the merge may delete or replace. The time depends on the size of `sources`.
 */
export async function loadLocalSnapshot(
  database: Database,
  sources: readonly ImportSource[],
  reportProgress: ProgressReporter,
): Promise<LocalSnapshot> {
  const incoming = concatenateRecords(sources);
  const parents = [...incoming.properties, ...incoming.workDays, ...incoming.ovitraps];
  const snapshot: LocalSnapshot = {
    records: createRecordMaps(),
    fullyLoadedIds: new Set(listIds(parents.filter(parent => !isLive(parent)))),
    settings: await findSettings(database),
  };
  for (const [stepIndex, runStep] of LOAD_STEPS.entries()) {
    const yieldToUi = (): Promise<void> => reportProgress(stepIndex / LOAD_STEPS.length);
    const forEachItem = createYieldingLoop(yieldToUi);
    await runStep({...snapshot, database, incoming, yieldToUi, forEachItem});
  }
  return snapshot;
}
