import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {AppText} from '../../../shared/components/ui/AppText';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSettings} from '../../../shared/hooks/useSettings';
import {colors, spacing} from '../../../theme';
import {useBackupExport} from '../../backup';

/** A backup button and the last backup's date, for the data deletion and PIN setup dialogs. */
export function BackupOffer(): ReactElement {
  const {t} = useTranslation();
  const {lastBackupAt} = useSettings();
  const language = useLanguage();
  const exportAction = useBackupExport();
  return (
    <View style={styles.offer}>
      <ActionButton
        label={t('settings.backUpFirst')}
        icon="share-outline"
        variant="secondary"
        isBusy={exportAction.isRunning}
        onPress={() => exportAction.runAction('SHARE')}
      />
      <AppText variant="caption" color={colors.secondaryText} style={styles.status}>
        {lastBackupAt === null
          ? t('backup.status.none')
          : `${t('backup.status.last')}: ${formatLocalizedDate(lastBackupAt, 'numericWithTime', language)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {gap: spacing.xs},
  status: {textAlign: 'center'},
});
