import {useTranslation} from 'react-i18next';
import {findOvitrapSummary} from '../../../database/repositories/ovitrapListRepository';
import {listOvitrapReadings} from '../../../database/repositories/ovitrapReadingRepository';
import {deleteOvitrap, setOvitrapActive} from '../../../database/repositories/ovitrapRepository';
import type {OvitrapSummary} from '../../../domain/ovitraps/ovitrapSummary';
import type {OvitrapReading} from '../../../domain/records';
import type {QueryState} from '../../../shared/components/ui/QueryContent';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface OvitrapDetailState {
  /** The data is null between the ovitrap's deletion and the screen's removal. */
  query: QueryState<{ovitrap: OvitrapSummary; readings: OvitrapReading[]} | null>;
  isChangingActivation: boolean;
  reactivateOvitrap(): Promise<void>;
  confirmDeactivation(): Promise<void>;
  confirmDeletion(code: string): Promise<void>;
}

export function useOvitrapDetail(ovitrapId: string): OvitrapDetailState {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestConfirmation, showToast} = useFeedback();
  const query = useDatabaseQuery(['ovitrapDetail', ovitrapId], async database => {
    const ovitrap = await findOvitrapSummary(database, ovitrapId);
    return ovitrap && {ovitrap, readings: await listOvitrapReadings(database, ovitrapId)};
  });
  const activationAction = useDatabaseMutation(setOvitrapActive);
  const deleteAction = useDatabaseMutation(deleteOvitrap, {
    onSuccess: () => {
      navigation.goBack();
      showToast({kind: 'success', message: t('ovitraps.detail.deleted')});
    },
  });

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'eye-off-outline',
      tone: 'warning',
      title: t('ovitraps.detail.deactivateTitle'),
      message: t('ovitraps.detail.deactivateMessage'),
      confirmLabel: t('ovitraps.detail.deactivate'),
    });
    if (isConfirmed) {
      await activationAction.runAction({id: ovitrapId, isActive: false});
    }
  }

  async function confirmDeletion(code: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('ovitraps.detail.deleteTitle'),
      message: t('ovitraps.detail.deleteMessage', {code}),
      confirmLabel: t('common.actions.delete'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(ovitrapId);
    }
  }

  return {
    query,
    isChangingActivation: activationAction.isRunning,
    reactivateOvitrap: () => activationAction.runAction({id: ovitrapId, isActive: true}),
    confirmDeactivation,
    confirmDeletion,
  };
}
