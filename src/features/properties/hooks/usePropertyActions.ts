import {useTranslation} from 'react-i18next';
import {deleteProperty, setPropertyActive} from '../../../database/repositories/propertyRepository';
import {findCurrentWorkDay} from '../../../database/repositories/workDayRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import {toLocalDate} from '../../../domain/dates';
import type {Property} from '../../../domain/records';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDatabase} from '../../../shared/hooks/useDatabase';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useServices} from '../../../shared/hooks/useServices';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {getNewVisitRoute} from '../utils/getNewVisitRoute';

interface PropertyActions {
  startVisit(): void;
  requestDeletion(): void;
  requestDeactivation(): void;
  reactivateProperty(): void;
}

export function usePropertyActions(property: Property): PropertyActions {
  const {t} = useTranslation();
  const {clock} = useServices();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const {requestConfirmation, showToast} = useFeedback();

  const visitAction = useAsyncAction(async () => {
    const workDay = await findCurrentWorkDay(database, toLocalDate(clock.getTimestamp()));
    navigation.navigate(...getNewVisitRoute(property, workDay));
  }, t('common.errors.loadTitle'));

  const deleteAction = useDatabaseMutation(deleteProperty, {
    onSuccess: () => {
      navigation.goBack();
      showToast({kind: 'success', message: t('properties.removal.deleted')});
    },
  });

  const activationAction = useDatabaseMutation(setPropertyActive, {
    onSuccess: ({isActive}) =>
      showToast({
        kind: 'success',
        message: t(isActive ? 'properties.removal.reactivated' : 'properties.removal.deactivated'),
      }),
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('properties.removal.deleteTitle'),
      message: t('properties.removal.deleteMessage', {address: formatStreetAddress(property)}),
      confirmLabel: t('common.actions.delete'),
    });
    if (isConfirmed) {
      await deleteAction.runAction(property.id);
    }
  }

  async function requestDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'eye-off-outline',
      tone: 'warning',
      title: t('properties.removal.blockedTitle'),
      message: t('properties.removal.blockedMessage'),
      confirmLabel: t('properties.removal.deactivate'),
    });
    if (isConfirmed) {
      await activationAction.runAction({propertyId: property.id, isActive: false});
    }
  }

  return {
    startVisit: visitAction.runAction,
    requestDeletion,
    requestDeactivation,
    reactivateProperty: () => activationAction.runAction({propertyId: property.id, isActive: true}),
  };
}
