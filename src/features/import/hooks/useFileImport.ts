import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyMergePlan} from '../../../database/merge/applyMergePlan';
import type {MergePlan} from '../../../domain/merge/MergePlan';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useServices} from '../../../shared/hooks/useServices';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {loadMergePreview, type MergePreview, type PreviewFile} from '../utils/loadMergePreview';

interface FileImport {
  /** Null until files have been picked. */
  mergePreview: MergePreview | null;
  pickAction: AsyncAction<void>;
  importAction: AsyncAction<MergePlan>;
  setDefaultBlock(file: PreviewFile, defaultBlock: string): Promise<void>;
}

export function useFileImport(): FileImport {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const {filePicker, fileSystem} = useServices();
  const {runBulkTask, showToast} = useFeedback();
  const [mergePreview, setMergePreview] = useState<MergePreview | null>(null);

  const previewAction = useAsyncAction(async (files: PreviewFile[]) => {
    setMergePreview(
      await runBulkTask(t('fileImport.reading', {count: files.length}), reportProgress =>
        loadMergePreview(database, fileSystem, files, reportProgress),
      ),
    );
  }, t('fileImport.readErrorTitle'));

  const pickAction = useAsyncAction(async () => {
    const files = await filePicker.pickFiles();
    if (files.length > 0) {
      await previewAction.runAction(files);
    }
  }, t('fileImport.readErrorTitle'));

  function setDefaultBlock(targetFile: PreviewFile, defaultBlock: string): Promise<void> {
    const files = mergePreview?.files ?? [];
    return previewAction.runAction(
      files.map(file => (file === targetFile ? {...file, defaultBlock} : file)),
    );
  }

  function finishImport({settingsToRestore}: MergePlan): void {
    if (settingsToRestore) {
      // The new settings remount the navigator on Home, in their own language.
      const message = t('backup.restore.success', {lng: settingsToRestore.language});
      showToast({kind: 'success', message});
    } else {
      showToast({kind: 'success', message: t('fileImport.success')});
      navigation.goBack();
    }
  }

  const importAction = useDatabaseMutation(
    (_database, plan: MergePlan) =>
      runBulkTask(t('fileImport.importing'), reportProgress =>
        applyMergePlan(database, plan, reportProgress),
      ),
    {
      errorTitle: t('fileImport.importErrorTitle'),
      onSuccess: (_result, plan) => finishImport(plan),
    },
  );

  return {mergePreview, pickAction, importAction, setDefaultBlock};
}
