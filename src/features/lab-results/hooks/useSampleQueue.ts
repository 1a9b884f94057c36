import {useId, useRef, useState} from 'react';
import {
  countSamplesAwaitingResult,
  listSamples,
  type ListedSample,
  type SampleStatus,
} from '../../../database/repositories/sampleRepository';
import {useDatabasePages, type PagedQuery} from '../../../shared/hooks/useDatabasePages';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';

interface SampleQueue {
  query: PagedQuery<ListedSample>;
  awaitingCount: number | undefined;
  status: SampleStatus;
  searchText: string;
  setStatus(status: SampleStatus): void;
  setSearchText(searchText: string): void;
  /** Keeps a sample in this list after its result changes, so that a mistake can be corrected. */
  retainSample(sampleId: string): void;
}

export function useSampleQueue(): SampleQueue {
  const [status, setStatus] = useState<SampleStatus>('AWAITING');
  const [searchText, setSearchText] = useState('');
  // Not in the query key, because a new key would drop every page but the first.
  const retainedIdsRef = useRef<Record<SampleStatus, string[]>>({AWAITING: [], EXAMINED: []});
  // useId keeps the retained samples out of the cache that the screen reads when it opens again.
  const query = useDatabasePages(['samples', useId(), status, searchText], (database, range) => {
    const retainedSampleIds = retainedIdsRef.current[status];
    return listSamples(database, {status, searchText, retainedSampleIds}, range);
  });
  const countQuery = useDatabaseQuery(['awaitingSampleCount'], countSamplesAwaitingResult);
  return {
    query: {...query, refetch: () => Promise.all([query.refetch(), countQuery.refetch()])},
    awaitingCount: countQuery.data,
    status,
    searchText,
    setStatus,
    setSearchText,
    retainSample: sampleId => retainedIdsRef.current[status].push(sampleId),
  };
}
