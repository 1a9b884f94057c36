import {useIsFocused} from '@react-navigation/native';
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

interface PropertyOverviewState {
  query: QueryState<PropertyOverview>;
  /** Changes with each read. Null while the data on screen may be older than the database. */
  dataVersion: number | null;
}

export function usePropertyOverview(filter: PropertyFilter): PropertyOverviewState {
  const today = useToday();
  const mode = SUGGESTION_MODES[filter];
  const query = useDatabaseQuery(['propertyOverview', today, mode], database =>
    loadPropertyOverview(database, today, mode),
  );
  const isCurrent = useIsFocused() && !query.isFetching && !query.isStale;
  return {query, dataVersion: isCurrent ? query.dataUpdatedAt : null};
}
