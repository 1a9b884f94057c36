import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {saveBulletin} from '../../../database/repositories/bulletinRepository';
import {MIME_TYPES} from '../../../services/share/ShareSheet';
import {useAppStores} from '../../../shared/hooks/useAppStores';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useServices} from '../../../shared/hooks/useServices';
import {preparePdf, type PdfRequest} from '../utils/preparePdf';

export interface PdfGeneration {
  /** Never rejects. A call made while `activeRequest` is set is ignored. */
  generatePdf(request: PdfRequest): Promise<void>;
  activeRequest: PdfRequest | null;
}

/** Renders a form and opens the share sheet. A bulletin counts as generated once it is rendered. */
export function usePdfGeneration(): PdfGeneration {
  const {t} = useTranslation();
  const language = useLanguage();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const {clock, shareSheet} = useServices();
  const {pdfQueue} = useAppStores();
  const {showToast} = useFeedback();
  const [lastRequest, setLastRequest] = useState<PdfRequest | null>(null);

  async function generateAndShare(request: PdfRequest): Promise<void> {
    setLastRequest(request);
    const context = {t, language, generatedAt: clock.getTimestamp()};
    const {pdfDocument, bulletin} = await preparePdf(database, request, context);
    const path = await pdfQueue.renderPdf(pdfDocument);
    if (bulletin) {
      await saveBulletin(database, bulletin);
      queryClient.invalidateQueries();
    }
    await shareSheet
      .shareFiles([path], MIME_TYPES.pdf)
      .catch(() => showToast({kind: 'warning', message: t('bulletins.errors.share')}));
  }

  const {runAction, isRunning} = useAsyncAction(generateAndShare, t('bulletins.errors.title'));
  return {generatePdf: runAction, activeRequest: isRunning ? lastRequest : null};
}
