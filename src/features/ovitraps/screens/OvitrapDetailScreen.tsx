import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OvitrapReading} from '../../../domain/records';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {VirtualList} from '../../../shared/components/layout/VirtualList';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import type {RouteProps} from '../../../shared/navigation/routes';
import {spacing} from '../../../theme';
import {OvitrapOverview} from '../components/detail/OvitrapOverview';
import {ReadingRow} from '../components/detail/ReadingRow';
import {ReadingBottomSheet} from '../components/reading/ReadingBottomSheet';
import {useOvitrapDetail} from '../hooks/useOvitrapDetail';

export function OvitrapDetailScreen({
  navigation,
  route,
}: RouteProps<'OvitrapDetail'>): ReactElement {
  const {t} = useTranslation();
  const {ovitrapId} = route.params;
  const detail = useOvitrapDetail(ovitrapId);
  const [readingEntry, setReadingEntry] = useState<{reading?: OvitrapReading} | null>(null);
  const ovitrap = detail.query.data?.ovitrap;

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('ovitraps.form.editTitle')}
      onPress={() => navigation.navigate('OvitrapForm', {ovitrapId})}
    />
  );
  const mainButton = ovitrap?.isActive ? (
    <ActionButton
      label={t('ovitraps.recordReading')}
      icon="add"
      onPress={() => setReadingEntry({})}
    />
  ) : (
    <ActionButton
      label={t('ovitraps.detail.reactivate')}
      isBusy={detail.isChangingActivation}
      onPress={detail.reactivateOvitrap}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={ovitrap?.code ?? t('ovitraps.detail.title')}
          actions={ovitrap && editButton}
        />
      }
      footer={ovitrap && mainButton}
    >
      <QueryContent query={detail.query}>
        {data =>
          data && (
            <VirtualList
              data={data.readings}
              keyExtractor={reading => reading.id}
              contentContainerStyle={styles.content}
              renderItem={({item}) => (
                <ReadingRow reading={item} onPress={() => setReadingEntry({reading: item})} />
              )}
              ListHeaderComponent={<OvitrapOverview {...data} />}
              ListFooterComponent={
                <View style={styles.secondaryActions}>
                  {data.ovitrap.isActive && (
                    <ActionButton
                      label={t('ovitraps.detail.deactivateOvitrap')}
                      icon="eye-off-outline"
                      variant="secondary"
                      isBusy={detail.isChangingActivation}
                      onPress={detail.confirmDeactivation}
                    />
                  )}
                  {data.readings.length === 0 && (
                    <ActionButton
                      label={t('ovitraps.detail.deleteOvitrap')}
                      icon="trash-outline"
                      variant="destructive"
                      onPress={() => detail.confirmDeletion(data.ovitrap.code)}
                    />
                  )}
                </View>
              }
            />
          )
        }
      </QueryContent>
      {ovitrap && readingEntry && (
        <ReadingBottomSheet
          ovitrap={ovitrap}
          reading={readingEntry.reading}
          onClose={() => setReadingEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  secondaryActions: {gap: spacing.sm, paddingTop: spacing.sm},
});
