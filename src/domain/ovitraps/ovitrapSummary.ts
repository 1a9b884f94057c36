import type {Address, Ovitrap, OvitrapReading} from '../records';
import {splitSearchWords} from '../splitSearchWords';

export type ReadingResult = Pick<OvitrapReading, 'collectedOn' | 'eggCount' | 'status'>;

export interface OvitrapSummary extends Pick<
  Ovitrap,
  'id' | 'code' | 'propertyId' | 'latitude' | 'longitude' | 'isActive'
> {
  address: Address | null;
  latestReading: ReadingResult | null;
}

export interface OvitrapListItem extends OvitrapSummary {
  /** Whether it is active and has no reading in the current week. */
  isUnread: boolean;
  /** The normalised code and address. */
  searchText: string;
}

export const OVITRAP_FILTERS = ['ACTIVE', 'UNREAD', 'DEACTIVATED'] as const;
export type OvitrapFilter = (typeof OVITRAP_FILTERS)[number];

export function groupByFilter(
  items: readonly OvitrapListItem[],
): Record<OvitrapFilter, OvitrapListItem[]> {
  return {
    ACTIVE: items.filter(item => item.isActive),
    UNREAD: items.filter(item => item.isUnread),
    DEACTIVATED: items.filter(item => !item.isActive),
  };
}

/** Keeps the items that contain every word of `searchText`. */
export function searchOvitraps(
  items: readonly OvitrapListItem[],
  searchText: string,
): OvitrapListItem[] {
  const words = splitSearchWords(searchText);
  return items.filter(item => words.every(word => item.searchText.includes(word)));
}
