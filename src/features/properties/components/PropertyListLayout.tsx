import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyOverview} from '../../../database/repositories/propertyOverviewRepository';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {CurrentLocationPill} from '../../../shared/components/location/CurrentLocationPill';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {SearchField} from '../../../shared/components/ui/SearchField';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';
import {usePropertyList} from '../hooks/usePropertyList';
import type {OverviewControls} from '../hooks/usePropertyOverview';
import {EmptyListMessage} from './EmptyListMessage';
import {NewPropertyButton} from './NewPropertyButton';
import {NextPropertyBar} from './NextPropertyBar';
import {OpenWorkDayButton} from './OpenWorkDayButton';
import {PropertyFilterChips} from './PropertyFilterChips';
import {PropertyList} from './PropertyList';

interface PropertyListLayoutProps extends OverviewControls {
  overview: PropertyOverview;
}

export function PropertyListLayout({
  overview,
  dataVersion,
  filter,
  selectFilter,
  leaveRecovery,
}: PropertyListLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {suggestion, latestWorkDay, recoveryCount} = overview;
  const {search, query, setSearchText} = usePropertyList(overview, filter);
  const needsLocation = suggestion !== null && suggestion.kind !== 'EMPTY';
  const locationWatch = useLocationWatch(needsLocation);
  // Under search results, the bar's buttons would seem to act on the property that was found.
  const isSearching = search.searchText.trim() !== '';
  const suggestedPropertyId = suggestion?.kind === 'REGISTERED' ? suggestion.property.id : null;
  const scrollTargetId =
    suggestion?.kind === 'PREDICTED' ? suggestion.previousPropertyId : suggestedPropertyId;

  const header = (
    <ScreenHeader
      title={t('properties.list.title')}
      actions={
        <>
          {needsLocation && <CurrentLocationPill onPress={locationWatch.refreshLocation} />}
          <NewPropertyButton />
        </>
      }
    >
      <SearchField
        placeholder={t('properties.list.search')}
        value={search.searchText}
        onChange={setSearchText}
      />
      <PropertyFilterChips value={filter} recoveryCount={recoveryCount} onChange={selectFilter} />
    </ScreenHeader>
  );
  const footer =
    suggestion && latestWorkDay ? (
      <NextPropertyBar
        latestVisitId={overview.latestVisitId}
        suggestion={suggestion}
        workDay={latestWorkDay}
        dataVersion={dataVersion}
        locationWatch={locationWatch}
        onLeaveRecovery={leaveRecovery}
        canLeaveRecovery={filter !== 'TO_RECOVER'}
      />
    ) : (
      <OpenWorkDayButton />
    );

  return (
    <Screen header={header} footer={!isSearching && footer}>
      <QueryContent query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyListMessage
              searchText={search.searchText.trim()}
              filter={filter}
              onShowAll={() => selectFilter('ALL')}
            />
          ) : (
            <PropertyList
              items={items}
              search={search}
              suggestedPropertyId={suggestedPropertyId}
              scrollTargetId={isSearching ? null : scrollTargetId}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
