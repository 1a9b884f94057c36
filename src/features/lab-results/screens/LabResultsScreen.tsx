import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {SearchField} from '../../../shared/components/ui/SearchField';
import {SegmentedControl} from '../../../shared/components/ui/SegmentedControl';
import {spacing} from '../../../theme';
import {SampleList} from '../components/SampleList';
import {useSampleQueue} from '../hooks/useSampleQueue';

export function LabResultsScreen(): ReactElement {
  const {t} = useTranslation();
  const {query, awaitingCount, status, searchText, setStatus, setSearchText, retainSample} =
    useSampleQueue();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const awaitingLabel = t('labResults.awaiting', {count: awaitingCount ?? 0});

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  const header = (
    <ScreenHeader
      title={t('labResults.title')}
      actions={
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={t(isSearchOpen ? 'labResults.search.close' : 'labResults.search.open')}
          onPress={toggleSearch}
        />
      }
    >
      <View style={styles.controls}>
        {isSearchOpen && (
          <SearchField
            placeholder={t('labResults.search.placeholder')}
            value={searchText}
            onChange={setSearchText}
            hasAutoFocus
          />
        )}
        <SegmentedControl
          label={t('labResults.status')}
          options={[
            {value: 'AWAITING', label: awaitingLabel},
            {value: 'EXAMINED', label: t('labResults.examined')},
          ]}
          value={status}
          onChange={setStatus}
        />
      </View>
    </ScreenHeader>
  );
  const emptyMessage = searchText ? (
    <CenteredMessage
      icon="search"
      tone="neutral"
      title={t('labResults.noMatch.title')}
      message={t(`labResults.noMatch.${status}`)}
    >
      <ActionButton
        variant="secondary"
        label={t('labResults.noMatch.showAll')}
        onPress={toggleSearch}
      />
    </CenteredMessage>
  ) : (
    <CenteredMessage
      icon="flask-outline"
      tone="lab"
      title={t(`labResults.empty.${status}.title`)}
      message={t(`labResults.empty.${status}.message`)}
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {samples =>
          samples.length === 0 ? (
            emptyMessage
          ) : (
            <SampleList
              samples={samples}
              filterKey={`${status}:${searchText}`}
              onEndReached={query.loadNextPage}
              onResultChange={retainSample}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm, paddingBottom: spacing.xs},
});
