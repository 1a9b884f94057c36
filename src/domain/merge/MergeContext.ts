import type {Settings} from '../records';
import type {RecordMaps} from './recordMaps';
import type {YieldingLoop} from './yieldingLoop';

/** The part of the database that a merge can affect, with the parents of each record. */
export interface LocalSnapshot {
  records: RecordMaps;
  /** The ids of the properties, work days and ovitraps whose dependents are all in `records`. */
  fullyLoadedIds: Set<string>;
  settings: Settings | null;
}

/** The input of each merge stage. A stage modifies only `merged`, and returns what it decided. */
export interface MergeContext {
  local: LocalSnapshot;
  /** Starts as a copy of `local.records` and ends as the result. */
  merged: RecordMaps;
  forEachItem: YieldingLoop;
}
