import {useDeferredValue, useMemo, useState} from 'react';
import {listOvitraps} from '../../../database/repositories/ovitrapListRepository';
import {
  groupByFilter,
  searchOvitraps,
  type OvitrapFilter,
  type OvitrapListItem,
} from '../../../domain/ovitraps/ovitrapSummary';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useToday} from '../../../shared/hooks/useToday';

export interface OvitrapListState {
  query: QueryState<OvitrapListItem[]>;
  searchText: string;
  setSearchText(searchText: string): void;
  filter: OvitrapFilter;
  setFilter(filter: OvitrapFilter): void;
  /** What each filter holds before the search narrows it. */
  itemsByFilter: Record<OvitrapFilter, OvitrapListItem[]>;
  visibleItems: OvitrapListItem[];
}

export function useOvitrapList(isEnabled: boolean): OvitrapListState {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<OvitrapFilter>('ACTIVE');
  const deferredSearchText = useDeferredValue(searchText);
  const query = useDatabaseQuery(['ovitraps', today], database => listOvitraps(database, today), {
    isEnabled,
  });
  const itemsByFilter = useMemo(() => groupByFilter(query.data ?? []), [query.data]);
  const visibleItems = useMemo(
    () => searchOvitraps(itemsByFilter[filter], deferredSearchText),
    [deferredSearchText, filter, itemsByFilter],
  );
  return {query, searchText, setSearchText, filter, setFilter, itemsByFilter, visibleItems};
}
