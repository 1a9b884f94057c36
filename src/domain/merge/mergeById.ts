import type {Ovitrap, RecordSet, Visit} from '../records';
import {mergeLabResults} from './labResults';
import type {MergeContext} from './MergeContext';
import {isSuffixedCode} from './ovitrapCodes';
import {hasSameContent} from './recordComparison';
import type {TableName, TableRecord} from './recordMaps';

interface VersionRules<Item> {
  /** Returns `winner` with the parts of `loser` that merge on their own. */
  combineVersions?(winner: Item, loser: Item): Item;
  isEquivalent?(current: Item, incoming: Item): boolean;
}

const VISIT_RULES: VersionRules<Visit> = {
  combineVersions: mergeLabResults,
  isEquivalent: (current, incoming) => hasSameContent(current, mergeLabResults(incoming, current)),
};

const OVITRAP_RULES: VersionRules<Ovitrap> = {
  isEquivalent: (current, incoming) => {
    const code = isSuffixedCode(current.code, incoming.code) ? current.code : incoming.code;
    const renamedIncoming: Ovitrap = {...incoming, code};
    return hasSameContent(current, renamedIncoming);
  },
};

function mergeTable<Name extends TableName>(
  context: MergeContext,
  tableName: Name,
  incomingRecords: ReadonlyArray<TableRecord<Name>>,
  rules: VersionRules<TableRecord<Name>> = {},
): Promise<void> {
  const {combineVersions = winner => winner, isEquivalent = hasSameContent} = rules;
  const records: Map<string, TableRecord<Name>> = context.merged[tableName];
  return context.forEachItem(incomingRecords, incoming => {
    const current = records.get(incoming.id);
    context.importedIds.add(incoming.id);
    if (!current) {
      records.set(incoming.id, incoming);
    } else if (incoming.updatedAt > current.updatedAt) {
      records.set(incoming.id, combineVersions(incoming, current));
    } else {
      const keptRecord = combineVersions(current, incoming);
      records.set(incoming.id, keptRecord);
      if (!isEquivalent(keptRecord, incoming)) {
        context.conflictingIds.add(incoming.id);
      }
    }
  });
}

/** Keeps the later version of each record, tombstones included. A tie keeps the current one. */
export async function mergeById(context: MergeContext, recordSet: RecordSet): Promise<void> {
  await mergeTable(context, 'properties', recordSet.properties);
  await mergeTable(context, 'workDays', recordSet.workDays);
  await mergeTable(context, 'visits', recordSet.visits, VISIT_RULES);
  await mergeTable(context, 'ovitraps', recordSet.ovitraps, OVITRAP_RULES);
  await mergeTable(context, 'ovitrapReadings', recordSet.ovitrapReadings);
}
