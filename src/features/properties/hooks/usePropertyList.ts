import {useState} from 'react';
import {
  searchProperties,
  type PropertySearch,
} from '../../../database/repositories/propertyListRepository';
import type {PropertyOverview} from '../../../database/repositories/propertyOverviewRepository';
import type {PropertyFilter, PropertyListItem} from '../../../domain/properties/propertyList';
import {useDatabasePages, type PagedQuery} from '../../../shared/hooks/useDatabasePages';

interface PropertyListState {
  search: PropertySearch;
  query: PagedQuery<PropertyListItem>;
  setSearchText(searchText: string): void;
}

export function usePropertyList(
  overview: PropertyOverview,
  filter: PropertyFilter,
): PropertyListState {
  const {today, latestWorkDay, latestVisitId, currentBlock} = overview;
  const [input, setInput] = useState({searchText: '', latestVisitId});
  // A search ends when a visit is saved, so that the next suggestion shows.
  if (input.latestVisitId !== latestVisitId) {
    setInput({searchText: '', latestVisitId});
  }

  const search = {searchText: input.searchText, filter, today, latestWorkDay, currentBlock};
  const query = useDatabasePages(['properties', search], (database, range) =>
    searchProperties(database, search, range),
  );
  return {search, query, setSearchText: searchText => setInput({searchText, latestVisitId})};
}
