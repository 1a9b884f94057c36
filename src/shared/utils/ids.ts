import {parse, v5, v7} from 'uuid';

/** Part of the file formats: with another namespace, phones would derive different ids. */
const ID_NAMESPACE = parse('5d0c7f0e-6b1a-4c59-9a53-7e2f8b41d6c3');

/** Returns a time-ordered UUID, so that new rows are appended to each primary key index. */
export function generateId(): string {
  return v7();
}

/** Returns the same UUID for the same `naturalKey` on every phone. */
export function deriveId(naturalKey: string): string {
  return v5(naturalKey, ID_NAMESPACE);
}
