import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyOverview} from '../../../database/repositories/propertyOverviewRepository';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {SearchField} from '../../../shared/components/ui/SearchField';
import type {OverviewControls} from '../hooks/usePropertyOverview';
import {useSearchText} from '../hooks/useSearchText';
import {NewPropertyButton} from './NewPropertyButton';
import {NextPropertyBar} from './NextPropertyBar';
import {OpenWorkDayButton} from './OpenWorkDayButton';
import {PropertyFilterChips} from './PropertyFilterChips';
import {PropertyResults} from './PropertyResults';
import {WatchedLocationPill} from './WatchedLocationPill';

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
  const [searchText, setSearchText] = useSearchText(overview.latestVisitId);
  const needsLocation = suggestion !== null && suggestion.kind !== 'EMPTY';
  // Under search results, the bar's buttons would seem to act on the property that was found.
  const isSearching = searchText.trim() !== '';

  const header = (
    <ScreenHeader
      title={t('properties.list.title')}
      actions={
        <>
          {needsLocation && <WatchedLocationPill />}
          <NewPropertyButton />
        </>
      }
    >
      <SearchField
        placeholder={t('properties.list.search')}
        value={searchText}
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
        onLeaveRecovery={leaveRecovery}
        canLeaveRecovery={filter !== 'TO_RECOVER'}
      />
    ) : (
      <OpenWorkDayButton />
    );

  return (
    <Screen header={header} footer={!isSearching && footer}>
      <PropertyResults
        overview={overview}
        searchText={searchText.trim()}
        filter={filter}
        onFilterChange={selectFilter}
      />
    </Screen>
  );
}
