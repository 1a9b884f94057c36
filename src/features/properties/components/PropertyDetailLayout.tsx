import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PropertyDetail} from '../../../database/repositories/propertyDetailRepository';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Banner} from '../../../shared/components/ui/Banner';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {spacing} from '../../../theme';
import {usePropertyActions} from '../hooks/usePropertyActions';
import {PropertySummaryCard} from './PropertySummaryCard';
import {VisitHistoryCard} from './VisitHistoryCard';

interface PropertyDetailLayoutProps {
  detail: PropertyDetail;
}

export const PropertyDetailLayout = memo(({detail}: PropertyDetailLayoutProps): ReactElement => {
  const {property, history, canDelete, isDue} = detail;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = usePropertyActions(detail);

  const headerActions = (
    <>
      {(canDelete || property.isActive) && (
        <IconButton
          icon="trash-outline"
          label={t('properties.removal.delete')}
          onPress={canDelete ? actions.confirmDeletion : actions.confirmDeactivation}
        />
      )}
      <IconButton
        icon="create-outline"
        label={t('properties.form.editTitle')}
        onPress={() => navigation.navigate('PropertyForm', {propertyId: property.id})}
      />
    </>
  );
  const footer = property.isActive ? (
    <ActionButton label={t('properties.detail.newVisit')} icon="add" onPress={actions.startVisit} />
  ) : (
    <ActionButton
      label={t('properties.removal.reactivate')}
      icon="eye-outline"
      onPress={actions.reactivateProperty}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('properties.detail.title')} actions={headerActions} />}
      footer={footer}
    >
      <VirtualList
        data={history}
        keyExtractor={visit => visit.id}
        renderItem={({item}) => <VisitHistoryCard visit={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.summary}>
            {!property.isActive && (
              <Banner
                icon="eye-off-outline"
                tone="warning"
                message={t('properties.detail.deactivatedNotice')}
              />
            )}
            {isDue && (
              <Banner icon="alarm" tone="info" message={t('properties.detail.dueNotice')} />
            )}
            <PropertySummaryCard property={property} />
            <SectionHeading title={t('properties.detail.history')} />
          </View>
        }
        ListEmptyComponent={
          <RowGroup>
            <ListRow
              icon="time-outline"
              title={t('properties.detail.noVisits')}
              description={t('properties.detail.noVisitsHint')}
            />
          </RowGroup>
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  summary: {gap: spacing.lg, marginBottom: spacing.sm},
});
