import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {Banner} from '../../../shared/components/ui/Banner';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useBackupExport, type BackupDestination} from '../hooks/useBackupExport';
import {useIsBackupOverdue} from '../hooks/useIsBackupOverdue';
import {REMINDER_AGE_DAYS} from '../utils/isBackupOverdue';
import {BackupDestinationRow} from './BackupDestinationRow';

/** Renders nothing unless a backup is overdue. */
export function BackupReminder(): ReactElement | null {
  const {t} = useTranslation();
  const isOverdue = useIsBackupOverdue();
  const exportAction = useBackupExport();
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  if (!isOverdue) {
    return null;
  }

  function startExport(destination: BackupDestination): void {
    setIsChoosingDestination(false);
    exportAction.runAction(destination);
  }

  return (
    <>
      <Banner
        icon="archive-outline"
        tone="warning"
        message={t('backup.reminder.message', {dayCount: REMINDER_AGE_DAYS})}
        onPress={() => setIsChoosingDestination(true)}
      />
      {isChoosingDestination && (
        <BottomSheet
          title={t('backup.reminder.title')}
          subtitle={t('backup.reminder.subtitle')}
          onClose={() => setIsChoosingDestination(false)}
        >
          <ScrollView>
            <RowGroup>
              <BackupDestinationRow destination="SHARE" onSelect={startExport} />
              <BackupDestinationRow destination="DEVICE" onSelect={startExport} />
            </RowGroup>
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}
