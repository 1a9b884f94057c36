import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type {PageRange} from '../../database/PageRange';
import type {Database} from '../../database/tables';
import type {QueryState} from '../components/ui/QueryContent';
import {useDatabase} from './useDatabase';

const PAGE_SIZE = 40;

export interface PagedQuery<Item> extends QueryState<Item[]> {
  /** Pass to a list's `onEndReached`. */
  loadNextPage(): void;
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** Like useDatabaseQuery, for a list that is read one page at a time. */
export function useDatabasePages<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, range: PageRange) => Promise<Item[]>,
): PagedQuery<Item> {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => readPage(database, {offset: pageParam, limit: PAGE_SIZE}),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) {
      query.fetchNextPage({cancelRefetch: false});
    }
  }

  return {data: query.data, error: query.error, refetch: query.refetch, loadNextPage};
}
