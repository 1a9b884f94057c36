import {normalizeText} from '../../shared/utils/text';
import type {Address, Ovitrap, OvitrapReading} from '../records';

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

export const OVITRAP_FILTERS = ['ACTIVE', 'UNREAD', 'INACTIVE'] as const;
export type OvitrapFilter = (typeof OVITRAP_FILTERS)[number];

const FILTER_PREDICATES: Record<OvitrapFilter, (item: OvitrapListItem) => boolean> = {
  ACTIVE: item => item.isActive,
  UNREAD: item => item.isUnread,
  INACTIVE: item => !item.isActive,
};

/** Keeps the items that pass `filter` and contain every word of `searchQuery`. */
export function filterOvitraps(
  items: readonly OvitrapListItem[],
  filter: OvitrapFilter,
  searchQuery = '',
): OvitrapListItem[] {
  const words = normalizeText(searchQuery).split(/[ ,]+/);
  return items
    .filter(FILTER_PREDICATES[filter])
    .filter(item => words.every(word => item.searchText.includes(word)));
}
