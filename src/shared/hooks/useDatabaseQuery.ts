import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useId} from 'react';
import type {Database} from '../../database/tables';
import {useDatabase} from './useDatabase';

/**
 * Reads data for a screen, and again after each write. A covered screen waits until it is focused.
 * When `queryKey` changes, the previous data stays until the new data arrives.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  {isEnabled = true}: {isEnabled?: boolean} = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    enabled: isEnabled,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Reads data once per mount and never from the cache, as the initial values of a form require. */
export function useSnapshotQuery<Data>(
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => readData(database),
    staleTime: 'static',
    gcTime: 0,
  });
}
