import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findMatchingProperties} from '../../../database/repositories/propertyListRepository';
import {findLatestWorkDay} from '../../../database/repositories/workDayRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import type {Property, WorkDay} from '../../../domain/records';
import {spacing} from '../../../theme';
import {useDatabasePages} from '../../hooks/useDatabasePages';
import {useToday} from '../../hooks/useToday';
import {joinDetails} from '../../utils/text';
import {VirtualList} from '../layout/VirtualList';
import {ActionButton} from '../ui/ActionButton';
import {CenteredMessage} from '../ui/CenteredMessage';
import {Divider} from '../ui/Divider';
import {ListRow} from '../ui/ListRow';
import {QueryContent} from '../ui/QueryContent';
import {SearchField} from '../ui/SearchField';
import {PROPERTY_TYPE_ICONS} from './propertyTypeIcons';

interface PropertyPickerListProps {
  workDay?: WorkDay;
  onSelect(property: Property): void;
  onRegister?(searchText: string): void;
}

export function PropertyPickerList({
  workDay,
  onSelect,
  onRegister,
}: PropertyPickerListProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const query = useDatabasePages(
    ['propertyPicker', searchText, today, workDay?.id],
    async (database, range) => {
      const latestWorkDay = workDay ?? (await findLatestWorkDay(database, today));
      return findMatchingProperties(
        database,
        {searchText, filter: 'ALL', today, latestWorkDay, currentBlock: null},
        range,
      );
    },
  );

  function renderProperty({item: property}: {item: Property}): ReactElement {
    return (
      <ListRow
        icon={PROPERTY_TYPE_ICONS[property.type]}
        title={formatStreetAddress(property)}
        description={joinDetails([
          property.neighbourhood,
          t('terms.namedBlock', {block: property.block}),
        ])}
        onPress={() => onSelect(property)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('properties.list.search')}
          value={searchText}
          onChange={setSearchText}
        />
        {onRegister && (
          <ActionButton
            label={t('properties.list.register')}
            icon="add"
            variant="secondary"
            onPress={() => onRegister(searchText)}
          />
        )}
      </View>
      <QueryContent query={query}>
        {properties =>
          properties.length === 0 ? (
            <CenteredMessage
              icon="search"
              title={t('properties.empty.NO_MATCH.title')}
              message={t('properties.picker.emptyMessage')}
            />
          ) : (
            <VirtualList
              data={properties}
              keyExtractor={property => property.id}
              renderItem={renderProperty}
              ItemSeparatorComponent={Divider}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  search: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
