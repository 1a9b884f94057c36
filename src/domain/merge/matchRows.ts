import {compareText} from '../../shared/utils/text';
import type {Timestamp} from '../dates';
import type {MergeableRecord} from '../records';
import type {MergeContext} from './MergeContext';
import {isDerivedId} from './naturalKeys';
import {isLive} from './recordComparison';

type Candidate = MergeableRecord & {createdAt?: Timestamp};

/** Two records that one phone holds side by side are different, whatever their natural keys. */
function hasCommonOrigin(context: MergeContext, leftId: string, rightId: string): boolean {
  return context.originIdSets.some(ids => ids.has(leftId) && ids.has(rightId));
}

/**
 * Orders the records of one key: live before deleted, then in the order of their registration.
 * A derived id comes after the others, since it already stands for a row of its own.
 */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(isLive(right)) - Number(isLive(left)) ||
    Number(isDerivedId(left.id)) - Number(isDerivedId(right.id)) ||
    (left.createdAt ?? 0) - (right.createdAt ?? 0) ||
    compareText(left.id, right.id)
  );
}

/**
 * Pairs each row with at most one of `records`, and each record with at most one row, so that rows
 * with one key (`s/n` addresses) pair in order. A row's own id comes first, because its record may
 * have been edited to another key. Returns the records by row id. A null key matches nothing.
 */
export async function matchRows<Item extends Candidate>(
  context: MergeContext,
  rows: readonly Item[],
  records: ReadonlyMap<string, Item>,
  getKey: (record: Item) => string | null,
): Promise<Map<string, Item>> {
  const matchesByRowId = new Map<string, Item>();
  await context.forEachItem(rows, ({id}) => {
    const record = records.get(id);
    if (record) {
      matchesByRowId.set(id, record);
    }
  });
  const remainingRows = rows.filter(({id}) => !isLive(matchesByRowId.get(id)));
  if (remainingRows.length === 0 || records.size === matchesByRowId.size) {
    return matchesByRowId;
  }

  const candidatesByKey = new Map<string | null, Item[]>();
  await context.forEachItem(records.values(), record => {
    const key = matchesByRowId.has(record.id) ? null : getKey(record);
    if (key !== null) {
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(record);
      candidatesByKey.set(key, candidates);
    }
  });
  await context.forEachItem(candidatesByKey.values(), group => group.sort(compareCandidates));

  await context.forEachItem(remainingRows, row => {
    const candidates = candidatesByKey.get(getKey(row)) ?? [];
    // A row whose own record was deleted as a duplicate belongs to the record that was kept.
    const isDeletedRow = matchesByRowId.has(row.id);
    const matchIndex = candidates.findIndex(candidate =>
      isDeletedRow ? isLive(candidate) : !hasCommonOrigin(context, row.id, candidate.id),
    );
    if (matchIndex >= 0) {
      matchesByRowId.set(row.id, candidates.splice(matchIndex, 1)[0]);
    }
  });
  return matchesByRowId;
}
