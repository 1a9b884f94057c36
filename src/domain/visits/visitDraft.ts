import type {DraftId} from '../drafts/Draft';
import type {VisitTarget} from './VisitTarget';
import type {VisitFormValues} from './visitSchema';

export function getVisitDraftId(target: VisitTarget): DraftId {
  const draftKey =
    'visitId' in target ? target.visitId : `${target.workDayId}:${target.propertyId}`;
  return {kind: 'VISIT', draftKey};
}

/** Keeps each lab result that was stored after the draft's form opened. */
export function restoreDraftValues(
  draftValues: VisitFormValues,
  storedValues: VisitFormValues,
): VisitFormValues {
  const samples = draftValues.samples.map(sample => {
    const {labResult, resultUpdatedAt} =
      storedValues.samples.find(({sampleId}) => sampleId === sample.sampleId) ?? sample;
    return resultUpdatedAt === sample.resultUpdatedAt
      ? sample
      : {...sample, labResult, resultUpdatedAt};
  });
  return {...draftValues, samples};
}
