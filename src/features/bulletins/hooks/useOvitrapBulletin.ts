import type {EpidemiologicalWeek} from '../../../domain/dates';
import type {AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {usePdfGeneration} from './usePdfGeneration';

/** Generates and shares the ovitrap bulletin of a week, and shows its own errors. */
export function useOvitrapBulletin(): AsyncAction<EpidemiologicalWeek> {
  const {generatePdf, activeRequest} = usePdfGeneration();
  return {
    runAction: week => generatePdf({kind: 'OVITRAPS', week}),
    isRunning: activeRequest !== null,
  };
}
