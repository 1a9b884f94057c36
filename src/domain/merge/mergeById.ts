import type {Ovitrap, RecordSet, Visit} from '../records';
import {mergeLabResults} from './labResults';
import type {MergeContext} from './MergeContext';
import {isSuffixedCode} from './ovitrapCodes';
import {hasSameContent} from './recordComparison';
import {TABLE_NAMES, type TableName, type TableRecord} from './recordMaps';

interface VersionRules<Item> {
  /** Returns `later` with the parts of `earlier` that have their own timestamp. */
  combineVersions?(later: Item, earlier: Item): Item;
  /** Whether keeping `kept` loses nothing of `incoming`. */
  isEquivalent?(kept: Item, incoming: Item): boolean;
}

function isSameVisitIgnoringResults(kept: Visit, incoming: Visit): boolean {
  return hasSameContent(kept, mergeLabResults(incoming, kept));
}

function isSameOvitrapIgnoringSuffix(kept: Ovitrap, incoming: Ovitrap): boolean {
  const code = isSuffixedCode(kept.code, incoming.code) ? kept.code : incoming.code;
  const renamedIncoming: Ovitrap = {...incoming, code};
  return hasSameContent(kept, renamedIncoming);
}

const VERSION_RULES: {[Name in TableName]: VersionRules<TableRecord<Name>>} = {
  properties: {},
  workDays: {},
  visits: {combineVersions: mergeLabResults, isEquivalent: isSameVisitIgnoringResults},
  ovitraps: {isEquivalent: isSameOvitrapIgnoringSuffix},
  ovitrapReadings: {},
};

/**
 * Keeps the later version of each record, tombstones included. A tie keeps the current one.
 * Returns the ids for which `recordSets` hold a different version that was not kept.
 */
export async function mergeById(
  {merged, forEachItem}: MergeContext,
  recordSets: readonly RecordSet[],
): Promise<Set<string>> {
  const conflictingIds = new Set<string>();

  function mergeTable<Name extends TableName>(
    tableName: Name,
    incomingRecords: ReadonlyArray<TableRecord<Name>>,
  ): Promise<void> {
    const rules: VersionRules<TableRecord<Name>> = VERSION_RULES[tableName];
    const {combineVersions = later => later, isEquivalent = hasSameContent} = rules;
    const records: Map<string, TableRecord<Name>> = merged[tableName];
    return forEachItem(incomingRecords, incoming => {
      const current = records.get(incoming.id);
      if (!current) {
        records.set(incoming.id, incoming);
      } else if (incoming.updatedAt > current.updatedAt) {
        records.set(incoming.id, combineVersions(incoming, current));
      } else {
        const kept = combineVersions(current, incoming);
        records.set(incoming.id, kept);
        if (!isEquivalent(kept, incoming)) {
          conflictingIds.add(incoming.id);
        }
      }
    });
  }

  for (const recordSet of recordSets) {
    for (const tableName of TABLE_NAMES) {
      await mergeTable(tableName, recordSet[tableName]);
    }
  }
  return conflictingIds;
}
