import {compareText} from '../../shared/utils/text';
import type {Timestamp} from '../dates';
import type {MergeableRecord} from '../records';
import type {MergeContext} from './MergeContext';
import {isDerivedId} from './naturalKeys';
import {isLive} from './recordComparison';

type Candidate = MergeableRecord & {createdAt?: Timestamp};

export interface MatchContext extends MergeContext {
  /** The record ids that each device holds: this one, and the one that exported each file. */
  recordIdsByDevice: ReadonlyArray<ReadonlySet<string>>;
}

/** Orders live before deleted, then generated ids before derived ids, then by `createdAt`. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(isLive(right)) - Number(isLive(left)) ||
    Number(isDerivedId(left.id)) - Number(isDerivedId(right.id)) ||
    (left.createdAt ?? 0) - (right.createdAt ?? 0) ||
    compareText(left.id, right.id)
  );
}

interface CandidateFilter {
  /** Filters with equal names accept the same candidates. */
  name: string;
  isAccepted(candidate: Candidate): boolean;
}

/** A derived record that the user deleted as a duplicate matches the record that the user kept. */
const LIVE_FILTER: CandidateFilter = {name: 'live', isAccepted: isLive};

/** Two records that one device holds are different records, even with equal natural keys. */
function createOtherDeviceFilter(
  {recordIdsByDevice}: MatchContext,
  derivedId: string,
): CandidateFilter {
  return {
    name: recordIdsByDevice.map(ids => ids.has(derivedId)).join(),
    isAccepted: candidate =>
      !recordIdsByDevice.some(ids => ids.has(derivedId) && ids.has(candidate.id)),
  };
}

/**
 * Returns a function that takes the first unused candidate of `key` that `filter` accepts.
 * Thousands of `s/n` properties can share a key, so each key is filtered once for each filter name.
 */
function createCandidatePool<Item extends Candidate>(
  candidatesByKey: ReadonlyMap<string | null, Item[]>,
): (key: string | null, filter: CandidateFilter) => Item | undefined {
  const stacks = new Map<string, Item[]>();
  const usedIds = new Set<string>();
  return (key, filter) => {
    const candidates = candidatesByKey.get(key);
    if (!candidates) {
      return undefined;
    }
    const stackKey = `${filter.name}\n${key}`;
    const stack =
      stacks.get(stackKey) ??
      candidates.filter(filter.isAccepted).sort(compareCandidates).reverse();
    stacks.set(stackKey, stack);
    for (let candidate = stack.pop(); candidate; candidate = stack.pop()) {
      if (!usedIds.has(candidate.id)) {
        usedIds.add(candidate.id);
        return candidate;
      }
    }
    return undefined;
  };
}

/**
 * Pairs `derivedRecords` with `records` one to one, and returns each match by its derived id.
 * Derived records with equal keys (`s/n` addresses) pair in order. A null key matches nothing.
 */
export async function matchByNaturalKey<Item extends Candidate>(
  context: MatchContext,
  derivedRecords: readonly Item[],
  records: ReadonlyMap<string, Item>,
  getKey: (record: Item) => string | null,
): Promise<Map<string, Item>> {
  // An equal id has priority, because the user may have edited the natural key of that record.
  const matches = new Map<string, Item>();
  const recordsWithoutLiveMatch: Item[] = [];
  await context.forEachItem(derivedRecords, derived => {
    const record = records.get(derived.id);
    if (record) {
      matches.set(derived.id, record);
    }
    if (!isLive(record)) {
      recordsWithoutLiveMatch.push(derived);
    }
  });
  if (recordsWithoutLiveMatch.length === 0 || matches.size === records.size) {
    return matches;
  }

  const candidatesByKey = new Map<string, Item[]>();
  await context.forEachItem(records.values(), record => {
    const key = matches.has(record.id) ? null : getKey(record);
    if (key !== null) {
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(record);
      candidatesByKey.set(key, candidates);
    }
  });

  const takeCandidate = createCandidatePool(candidatesByKey);
  await context.forEachItem(recordsWithoutLiveMatch, derived => {
    const hasTombstone = matches.has(derived.id);
    const filter = hasTombstone ? LIVE_FILTER : createOtherDeviceFilter(context, derived.id);
    const candidate = takeCandidate(getKey(derived), filter);
    if (candidate) {
      matches.set(derived.id, candidate);
    }
  });
  return matches;
}
