import {useTranslation} from 'react-i18next';
import {replaceUnreadableDatabase} from '../../../database/openDatabase';
import type {ImportSource} from '../../../domain/merge/ImportSource';
import {isLive} from '../../../domain/merge/recordComparison';
import {readBackup} from '../../../formats/backup/readBackup';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useServices} from '../../../shared/hooks/useServices';
import {UserFacingError} from '../../../shared/utils/errors';
import {describeSource, readPickedText} from '../../import';
import {restoreDatabase} from '../utils/restoreDatabase';

interface DatabaseRestore {
  restoreAction: AsyncAction<void>;
  resetAction: AsyncAction<void>;
}

/** The actions that replace an unreadable database. `onReplaced` runs once a new one may exist. */
export function useDatabaseRestore(onReplaced: () => void): DatabaseRestore {
  const {t} = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const {requestConfirmation, runBulkTask, showToast} = useFeedback();

  /** Resolves null when the picker is cancelled. */
  async function pickBackup(): Promise<ImportSource | null> {
    const files = await services.filePicker.pickFiles();
    if (files.length === 0) {
      return null;
    }
    if (files.length > 1) {
      throw new UserFacingError(`Expected 1 file, received ${files.length}`, {
        key: 'backup.restore.chooseOne',
      });
    }
    return runBulkTask(t('fileImport.reading', {count: 1}), async reportProgress =>
      readBackup(await readPickedText(services.fileSystem, files[0]), reportProgress),
    );
  }

  function confirmRestore(backup: ImportSource): Promise<boolean> {
    const count = backup.exportedRecords.visits.filter(isLive).length;
    const summary = `${t('terms.visitCount', {count})}\n${describeSource(backup, t, language)}`;
    return requestConfirmation({
      icon: 'archive-outline',
      tone: 'info',
      title: t('backup.restore.confirmTitle', {agentName: backup.agentName}),
      message: t('backup.restore.confirmMessage', {summary}),
      confirmLabel: t('backup.restore.confirm'),
    });
  }

  const restoreAction = useAsyncAction(async () => {
    const backup = await pickBackup();
    if (backup && (await confirmRestore(backup))) {
      // After a failure the new database is empty, and first-run setup offers the restore again.
      await runBulkTask(t('backup.restore.restoring'), reportProgress =>
        restoreDatabase(services, backup, reportProgress),
      ).finally(onReplaced);
      const message = t('backup.restore.success', {lng: backup.settings?.language});
      showToast({kind: 'success', message});
    }
  }, t('backup.restore.errorTitle'));

  const resetAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'warning-outline',
      tone: 'danger',
      title: t('backup.reset.title'),
      message: t('backup.reset.message'),
      confirmLabel: t('backup.reset.confirm'),
    });
    if (isConfirmed) {
      const database = await replaceUnreadableDatabase(services);
      await database.destroy();
      onReplaced();
    }
  }, t('backup.reset.errorTitle'));

  return {restoreAction, resetAction};
}
