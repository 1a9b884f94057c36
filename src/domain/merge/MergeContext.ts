import type {MergeableRecord, Settings} from '../records';
import type {MergeNotice} from './MergePlan';
import type {RecordMaps} from './recordMaps';

/** The part of the database that a merge can affect, with the parents of each record. */
export interface LocalSnapshot {
  records: RecordMaps;
  /** The properties, work days and ovitraps whose dependents are all in `records`. */
  fullyLoadedIds: Set<string>;
  settings: Settings | null;
}

/** The working state that the steps of one merge share. */
export interface MergeContext {
  local: LocalSnapshot;
  /** Starts as a copy of the local records and ends as the result. */
  merged: RecordMaps;
  /** The ids in `merged` that a record or row of the files resolves to. */
  importedIds: Set<string>;
  /** The ids for which a file holds a different version that lost. */
  conflictingIds: Set<string>;
  /** Each replaced local row, by the id of the record that replaces it. */
  replacedRows: Map<string, MergeableRecord>;
  /** The record ids of the database and of each file that has ids. */
  originIdSets: Array<Set<string>>;
  notices: MergeNotice[];
  /** Calls `processItem` for each item in order, and yields to the UI between batches. */
  forEachItem<Item>(items: Iterable<Item>, processItem: (item: Item) => void): Promise<void>;
}
