import {useTranslation} from 'react-i18next';
import {toLocalDate} from '../../../domain/dates';
import {MIME_TYPES} from '../../../services/share/ShareSheet';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useServices} from '../../../shared/hooks/useServices';
import {useSettings} from '../../../shared/hooks/useSettings';
import type {ExportContext, SpreadsheetFormat} from '../utils/ExportContext';

/** Runs `exportFiles` behind the progress dialog, then shares the files or says that there are none. */
export function useSpreadsheetExport(
  subject: 'visits' | 'readings',
  exportFiles: (context: ExportContext, format: SpreadsheetFormat) => Promise<string[]>,
): AsyncAction<SpreadsheetFormat> {
  const {t} = useTranslation();
  const database = useDatabase();
  const settings = useSettings();
  const {clock, fileSystem, shareSheet} = useServices();
  const {requestConfirmation, runBulkTask, showToast} = useFeedback();

  async function exportAndShare(format: SpreadsheetFormat): Promise<void> {
    const today = toLocalDate(clock.getTimestamp());
    const paths = await runBulkTask(t(`fileExport.progress.${format}`), reportProgress =>
      exportFiles({database, fileSystem, settings, today, reportProgress}, format),
    );
    if (paths.length === 0) {
      await requestConfirmation({
        icon: 'document-outline',
        tone: 'info',
        title: t(`fileExport.empty.${subject}.title`),
        message: t(`fileExport.empty.${subject}.message`),
        confirmLabel: t('common.actions.ok'),
        cancelLabel: null,
      });
    } else if (await shareSheet.shareFiles(paths, MIME_TYPES[format])) {
      showToast({kind: 'success', message: t('fileExport.exported', {count: paths.length})});
    }
  }

  return useAsyncAction(exportAndShare, t('fileExport.errorTitle'));
}
