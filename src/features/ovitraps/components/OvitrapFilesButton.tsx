import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {getEpidemiologicalWeek} from '../../../domain/dates';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {ChoiceBottomSheet} from '../../../shared/components/overlay/ChoiceBottomSheet';
import {AppText} from '../../../shared/components/ui/AppText';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {colors, sizes, spacing} from '../../../theme';
import {useOvitrapBulletin} from '../../bulletins';
import {useReadingExport} from '../../export';
import {useWeekOptions} from '../hooks/useWeekOptions';

/** The header button that opens the import and export menu. */
export function OvitrapFilesButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exportAction = useReadingExport();
  const generateAction = useOvitrapBulletin();
  const [openMenu, setOpenMenu] = useState<'FILES' | 'WEEKS' | null>(null);
  const weeksQuery = useWeekOptions(openMenu !== null);

  function closeMenu(): void {
    setOpenMenu(null);
  }

  function closeMenuAndRun(action: () => void): void {
    closeMenu();
    action();
  }

  if (generateAction.isRunning) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('ovitraps.files.title')}
        onPress={() => setOpenMenu('FILES')}
      />
      {openMenu === 'FILES' && (
        <BottomSheet title={t('ovitraps.files.title')} onClose={closeMenu}>
          <ScrollView contentContainerStyle={styles.menu}>
            <ListRow
              icon="download-outline"
              tone="info"
              title={t('ovitraps.files.importReadings')}
              description={t('ovitraps.files.importDescription')}
              onPress={() => closeMenuAndRun(() => navigation.navigate('Import'))}
            />
            {weeksQuery.data?.length === 0 ? (
              <AppText variant="detail" color={colors.secondaryText} style={styles.hint}>
                {t('ovitraps.files.nothingToExport')}
              </AppText>
            ) : (
              <>
                <ListRow
                  icon="list-outline"
                  tone="success"
                  title={t('fileExport.exportCsv')}
                  description={t('ovitraps.files.csvDescription')}
                  onPress={() => closeMenuAndRun(() => exportAction.runAction('csv'))}
                />
                <ListRow
                  icon="grid-outline"
                  tone="success"
                  title={t('fileExport.exportXlsx')}
                  description={t('ovitraps.files.xlsxDescription')}
                  onPress={() => closeMenuAndRun(() => exportAction.runAction('xlsx'))}
                />
                <ListRow
                  icon="document-text-outline"
                  tone="warning"
                  title={t('ovitraps.files.weeklyBulletin')}
                  description={t('ovitraps.files.weeklyBulletinDescription')}
                  onPress={() => setOpenMenu('WEEKS')}
                />
              </>
            )}
          </ScrollView>
        </BottomSheet>
      )}
      {openMenu === 'WEEKS' && (
        <ChoiceBottomSheet
          label={t('ovitraps.files.weeklyBulletin')}
          options={weeksQuery.data ?? []}
          value={null}
          onChange={startDate => generateAction.runAction(getEpidemiologicalWeek(startDate))}
          onClose={closeMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {width: sizes.touchHeight},
  menu: {paddingBottom: spacing.md},
  hint: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
