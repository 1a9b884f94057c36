import {useState} from 'react';
import {useStore} from 'zustand';
import {loadBreakdowns, type Breakdowns} from '../../../database/indicators/loadBreakdowns';
import {
  loadFilterOptions,
  type FilterOptions,
} from '../../../database/indicators/loadFilterOptions';
import {loadIndicators} from '../../../database/repositories/indicatorRepository';
import type {Indicators} from '../../../domain/indicators/computeIndicators';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {createFilterStore, type FilterState} from '../utils/filterStore';

interface Dashboard extends FilterState {
  isFiltered: boolean;
  filterOptions: FilterOptions | undefined;
  indicatorsQuery: QueryState<Indicators>;
  /** Whether `indicatorsQuery` still holds the figures of the previous filter. */
  isUpdating: boolean;
  breakdownsQuery: QueryState<Breakdowns>;
}

export function useDashboard(): Dashboard {
  const [filterStore] = useState(createFilterStore);
  const filterState = useStore(filterStore);
  const {filter} = filterState;

  const indicatorsQuery = useDatabaseQuery(['dashboard', 'indicators', filter], database =>
    loadIndicators(database, filter),
  );
  // The database runs one statement at a time, so the other reads wait for the headline figures.
  const afterHeadline = {isEnabled: indicatorsQuery.isSuccess && !indicatorsQuery.isFetching};
  const optionsQuery = useDatabaseQuery(['dashboard', 'options'], loadFilterOptions, afterHeadline);
  const breakdownsQuery = useDatabaseQuery(
    ['dashboard', 'breakdowns', filter],
    database => loadBreakdowns(database, filter),
    afterHeadline,
  );

  return {
    ...filterState,
    isFiltered: Object.values(filter).some(Boolean),
    filterOptions: optionsQuery.data,
    indicatorsQuery,
    isUpdating: indicatorsQuery.isPlaceholderData,
    breakdownsQuery: {
      // The cards of the previous filter must not stand under the new headline figures.
      data: breakdownsQuery.isPlaceholderData ? undefined : breakdownsQuery.data,
      error: breakdownsQuery.error,
      refetch: breakdownsQuery.refetch,
    },
  };
}
