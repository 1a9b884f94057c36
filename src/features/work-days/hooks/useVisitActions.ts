import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {moveVisit} from '../../../database/repositories/visitRepository';
import type {Visit, VisitWithProperty} from '../../../domain/records';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';

type MoveTarget = Pick<Visit, 'workDayId'> | Pick<Visit, 'propertyId'>;

interface VisitSelection {
  visit: VisitWithProperty;
  bottomSheet: 'MENU' | 'WORK_DAY_PICKER' | 'PROPERTY_PICKER';
}

export interface VisitActions {
  selection: VisitSelection | null;
  setSelection(selection: VisitSelection | null): void;
  moveVisitTo(visit: Visit, target: MoveTarget): Promise<void>;
}

export function useVisitActions(): VisitActions {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const [selection, setSelection] = useState<VisitSelection | null>(null);
  const errorTitle = t('workDays.visitActions.moveErrorTitle');

  const undoAction = useDatabaseMutation(moveVisit, {errorTitle});
  const moveAction = useDatabaseMutation(
    (database, {visit, target}: {visit: Visit; target: MoveTarget}, now) =>
      moveVisit(database, {visitId: visit.id, ...target}, now),
    {errorTitle, onSuccess: (_result, {visit}) => offerUndo(visit)},
  );

  function offerUndo({id: visitId, workDayId, propertyId}: Visit): void {
    showToast({
      kind: 'success',
      message: t('workDays.visitActions.moved'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => undoAction.runAction({visitId, workDayId, propertyId}),
      },
    });
  }

  return {
    selection,
    setSelection,
    moveVisitTo: (visit, target) => moveAction.runAction({visit, target}),
  };
}
