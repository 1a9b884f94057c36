import type {EpidemiologicalWeek} from '../../../domain/dates';
import type {AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {usePdfGeneration} from './usePdfGeneration';

/** Prints and shares the ovitrap sheet of a week, and shows its own errors. */
export function useOvitrapSheet(): AsyncAction<EpidemiologicalWeek> {
  const {generatePdf, activeRequest} = usePdfGeneration();
  return {
    runAction: week => generatePdf({kind: 'OVITRAPS', week}),
    isRunning: activeRequest !== null,
  };
}
