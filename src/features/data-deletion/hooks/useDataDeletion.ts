import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {compactDatabase, deleteAllRows} from '../../../database/deleteAllRows';
import {deleteExports} from '../../../services/file-system/exportFiles';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useServices} from '../../../shared/hooks/useServices';

/** Deletes everything that the app stores, which returns it to first-run setup. */
export function useDataDeletion(onDeleted?: () => void): AsyncAction<void> {
  const {t} = useTranslation();
  const {databaseDriver, fileSystem} = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function deleteAllData(): Promise<void> {
    // The files go first: once the rows are gone, no screen offers to try again.
    await deleteExports(fileSystem);
    await databaseDriver.deleteArchivedFiles();
    await deleteAllRows(database);
    try {
      await compactDatabase(database);
    } finally {
      onDeleted?.();
      // Unlike an invalidation, a reset also discards the cached records.
      await queryClient.resetQueries();
    }
  }

  return useAsyncAction(deleteAllData, t('settings.deletion.errorTitle'));
}
