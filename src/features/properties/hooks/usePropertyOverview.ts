import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {
  loadPropertyOverview,
  type PropertyOverview,
} from '../../../database/repositories/propertyOverviewRepository';
import type {SuggestionMode} from '../../../database/repositories/suggestionRepository';
import type {PropertyFilter} from '../../../domain/properties/propertyList';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useToday} from '../../../shared/hooks/useToday';

const SUGGESTION_MODES: Partial<Record<PropertyFilter, SuggestionMode>> = {
  TO_VISIT: 'UNVISITED',
  TO_RECOVER: 'RECOVERY',
};

export interface OverviewControls {
  /** Changes with each read. Null while the data on screen may be older than the database. */
  dataVersion: number | null;
  filter: PropertyFilter;
  /** Also selects what the bar suggests. */
  selectFilter(filter: PropertyFilter): void;
  leaveRecovery(): void;
}

export function usePropertyOverview(): OverviewControls & {query: QueryState<PropertyOverview>} {
  const today = useToday();
  const [filter, setFilter] = useState<PropertyFilter>('ALL');
  const [mode, setMode] = useState<SuggestionMode>();
  const query = useDatabaseQuery(['propertyOverview', today, mode], database =>
    loadPropertyOverview(database, today, mode),
  );
  const isCurrent = useIsFocused() && !query.isFetching && !query.isStale;

  const selectFilter = useCallback((selectedFilter: PropertyFilter) => {
    setFilter(selectedFilter);
    setMode(SUGGESTION_MODES[selectedFilter]);
  }, []);

  function leaveRecovery(): void {
    setFilter('ALL');
    setMode('UNVISITED');
  }

  return {
    query,
    dataVersion: isCurrent ? query.dataUpdatedAt : null,
    filter,
    selectFilter,
    leaveRecovery,
  };
}
