import {useTranslation} from 'react-i18next';
import {updateSettings} from '../../../database/repositories/settingsRepository';
import type {Database} from '../../../database/tables';
import type {Timestamp} from '../../../domain/dates';
import {MIME_TYPES} from '../../../services/share/ShareSheet';
import type {AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useServices} from '../../../shared/hooks/useServices';
import {exportBackup} from '../utils/exportBackup';

export type BackupDestination = 'SHARE' | 'DEVICE';

/** Exports a backup. `lastBackupAt` changes only when the file has left the app's cache. */
export function useBackupExport(): AsyncAction<BackupDestination> {
  const {t} = useTranslation();
  const {fileSystem, filePicker, shareSheet} = useServices();
  const {runBulkTask, showToast} = useFeedback();

  async function deliverBackup(
    database: Database,
    destination: BackupDestination,
    now: Timestamp,
  ): Promise<void> {
    const path = await runBulkTask(t('backup.exporting'), reportProgress =>
      exportBackup(database, fileSystem, now, reportProgress),
    );
    const isDelivered =
      destination === 'SHARE'
        ? await shareSheet.shareFiles([path], MIME_TYPES.json)
        : await filePicker.saveFile(path, MIME_TYPES.json);
    if (isDelivered) {
      await updateSettings(database, {lastBackupAt: now});
      showToast({kind: 'success', message: t(`backup.destinations.${destination}.success`)});
    }
  }

  return useDatabaseMutation(deliverBackup, {errorTitle: t('backup.exportErrorTitle')});
}
