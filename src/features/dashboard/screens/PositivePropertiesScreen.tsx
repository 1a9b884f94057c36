import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listPositiveProperties} from '../../../database/indicators/listPositiveProperties';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {Divider} from '../../../shared/components/ui/Divider';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {useDatabasePages} from '../../../shared/hooks/useDatabasePages';
import type {RouteProps} from '../../../shared/navigation/routes';
import {joinDetails} from '../../../shared/utils/text';
import {getPositivePropertyKey, PositivePropertyRow} from '../components/PositivePropertyRow';
import {useFilterLabels} from '../hooks/useFilterLabels';

export function PositivePropertiesScreen({route}: RouteProps<'PositiveProperties'>): ReactElement {
  const {t} = useTranslation();
  const {filter} = route.params;
  const filterText = joinDetails(Object.values(useFilterLabels(filter)));
  const query = useDatabasePages(['positiveProperties', filter], (database, range) =>
    listPositiveProperties(database, filter, range),
  );
  return (
    <Screen
      background={query.data?.length ? 'surface' : 'background'}
      header={
        <ScreenHeader title={t('dashboard.counts.positivePropertyCount')} subtitle={filterText} />
      }
    >
      <QueryContent query={query}>
        {positiveProperties =>
          positiveProperties.length === 0 ? (
            <CenteredMessage
              icon="shield-checkmark-outline"
              tone="success"
              title={t('dashboard.positives.emptyTitle')}
              message={t('dashboard.positives.emptyMessage')}
            />
          ) : (
            <VirtualList
              data={positiveProperties}
              keyExtractor={getPositivePropertyKey}
              renderItem={({item}) => <PositivePropertyRow positiveProperty={item} />}
              ItemSeparatorComponent={Divider}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
