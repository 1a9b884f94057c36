import {useState} from 'react';

/** The text is cleared when `latestVisitId` changes, so that the next suggestion shows after a save. */
export function useSearchText(
  latestVisitId: string | null,
): [string, (searchText: string) => void] {
  const [input, setInput] = useState({searchText: '', latestVisitId});
  if (input.latestVisitId !== latestVisitId) {
    setInput({searchText: '', latestVisitId});
  }
  return [input.searchText, searchText => setInput({searchText, latestVisitId})];
}
