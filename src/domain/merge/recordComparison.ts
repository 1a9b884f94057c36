import type {MergeableRecord} from '../records';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON-like values, whatever the order of their keys. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) {
    return true;
  }
  if (!isObject(left) || !isObject(right)) {
    return false;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => isDeepEqual(left[key], right[key]))
  );
}

export function isLive(record: MergeableRecord | undefined): boolean {
  return record?.deletedAt === null;
}

/** Whether the user would see no difference between two versions of a record. */
export function hasSameContent(left: MergeableRecord, right: MergeableRecord): boolean {
  if (left === right || (!isLive(left) && !isLive(right))) {
    return true;
  }
  return isDeepEqual(left, {...right, updatedAt: left.updatedAt});
}
