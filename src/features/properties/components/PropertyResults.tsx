import {memo, type ReactElement} from 'react';
import {searchProperties} from '../../../database/repositories/propertyListRepository';
import type {PropertyOverview} from '../../../database/repositories/propertyOverviewRepository';
import type {PropertyFilter} from '../../../domain/properties/propertyList';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {useDatabasePages} from '../../../shared/hooks/useDatabasePages';
import {EmptyListMessage} from './EmptyListMessage';
import {PropertyList} from './PropertyList';

interface PropertyResultsProps {
  overview: PropertyOverview;
  searchText: string;
  filter: PropertyFilter;
  onFilterChange(filter: PropertyFilter): void;
}

/** Reads its own pages, so that a new page does not render the header and the bar. */
export const PropertyResults = memo(
  ({overview, searchText, filter, onFilterChange}: PropertyResultsProps): ReactElement => {
    const {today, latestWorkDay, currentBlock, suggestion} = overview;
    const search = {searchText, filter, today, latestWorkDay, currentBlock};
    const query = useDatabasePages(['properties', search], (database, range) =>
      searchProperties(database, search, range),
    );
    const suggestedPropertyId = suggestion?.kind === 'REGISTERED' ? suggestion.property.id : null;
    const scrollTargetId =
      suggestion?.kind === 'PREDICTED' ? suggestion.previousPropertyId : suggestedPropertyId;
    return (
      <QueryContent query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyListMessage
              searchText={searchText}
              filter={filter}
              onShowAll={() => onFilterChange('ALL')}
            />
          ) : (
            <PropertyList
              items={items}
              search={search}
              suggestedPropertyId={suggestedPropertyId}
              scrollTargetId={searchText === '' ? scrollTargetId : null}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryContent>
    );
  },
);
