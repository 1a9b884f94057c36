import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  resolveProperty,
  saveQuickVisit,
  type PropertyTarget,
  type ResolvedProperty,
} from '../../../database/repositories/quickVisitRepository';
import {findPreviousVisitSavedAt} from '../../../database/repositories/visitQueries';
import {setBlockCompletion} from '../../../database/repositories/workDayRepository';
import type {PendingStatus} from '../../../domain/codes';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useLocationWatch} from '../../../shared/hooks/useLocationWatch';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {useSavedVisitToast} from '../../visits';
import {useIsSettled} from './useIsSettled';

interface QuickVisitRequest {
  target: PropertyTarget;
  pendingStatus: PendingStatus;
}

export interface SuggestionActions {
  /**
   * False during a write, and until the suggestion on screen is current and has settled. The
   * second tap of a double tap, here or on the previous screen, therefore records nothing.
   */
  isEnabled: boolean;
  recordVisit(request: QuickVisitRequest): void;
  openVisitForm(target: PropertyTarget): void;
  completeBlock(block: string): void;
}

export function useSuggestionActions(
  workDayId: string,
  dataVersion: number | null,
): SuggestionActions {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useFeedback();
  const {showSavedVisitToast} = useSavedVisitToast();
  // WatchedLocationPill runs the watch.
  const {readLocation, warnIfUnlocated} = useLocationWatch(false);

  const recordAction = useDatabaseMutation(
    async (database, request: QuickVisitRequest, now) => {
      const location = readLocation(await findPreviousVisitSavedAt(database, now));
      return saveQuickVisit(database, {...request, workDayId, location}, now);
    },
    {
      onSuccess: ({visit, property, propertyChange}) => {
        Keyboard.dismiss();
        showSavedVisitToast({visitId: visit.id, property, propertyChange});
        warnIfUnlocated(visit);
      },
    },
  );

  function navigateToVisitForm({property, propertyChange}: ResolvedProperty): void {
    Keyboard.dismiss();
    navigation.navigate('VisitForm', {propertyId: property.id, workDayId, propertyChange});
  }

  const registerAction = useDatabaseMutation(
    async (database, target: PropertyTarget, now) => {
      const location = readLocation(await findPreviousVisitSavedAt(database, now));
      return resolveProperty(database, {target, location}, now);
    },
    {onSuccess: navigateToVisitForm},
  );

  const reopenAction = useDatabaseMutation(setBlockCompletion);
  const completeAction = useDatabaseMutation(setBlockCompletion, {
    onSuccess: (_result, {block}) =>
      showToast({
        kind: 'success',
        message: t('properties.bar.blockSaved', {block}),
        action: {
          label: t('common.actions.undo'),
          onPress: () => reopenAction.runAction({workDayId, block, isCompleted: false}),
        },
      }),
  });

  const isWriting = recordAction.isRunning || registerAction.isRunning || completeAction.isRunning;
  return {
    isEnabled: useIsSettled(dataVersion) && !isWriting,
    recordVisit: recordAction.runAction,
    openVisitForm: target =>
      'property' in target ? navigateToVisitForm(target) : registerAction.runAction(target),
    completeBlock: block => completeAction.runAction({workDayId, block, isCompleted: true}),
  };
}
