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
  optionsQuery: QueryState<FilterOptions>;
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
  // The database runs one statement at a time, so the other reads wait for `indicatorsQuery`.
  const optionsQuery = useDatabaseQuery(['dashboard', 'options'], loadFilterOptions, {
    isEnabled: !indicatorsQuery.isFetching,
  });
  const breakdownsQuery = useDatabaseQuery(
    ['dashboard', 'breakdowns', filter],
    database => loadBreakdowns(database, filter),
    {isEnabled: indicatorsQuery.isSuccess && !indicatorsQuery.isFetching},
  );
  const {data: indicators, isPlaceholderData: isUpdating} = indicatorsQuery;

  return {
    ...filterState,
    isFiltered: Object.values(filter).some(Boolean),
    optionsQuery,
    indicatorsQuery: {
      // The previous filter's empty result would report that the new `filter` matches no visit.
      data: isUpdating && indicators?.visitCount === 0 ? undefined : indicators,
      error: indicatorsQuery.error,
      refetch: indicatorsQuery.refetch,
    },
    isUpdating,
    breakdownsQuery: {
      // The previous filter's breakdowns must not render with the new filter's `indicators`.
      data: breakdownsQuery.isPlaceholderData ? undefined : breakdownsQuery.data,
      error: breakdownsQuery.error,
      refetch: breakdownsQuery.refetch,
    },
  };
}
