import {useTranslation} from 'react-i18next';
import type {PropertyDetail} from '../../../database/repositories/propertyDetailRepository';
import {deleteProperty, setPropertyActive} from '../../../database/repositories/propertyRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {getNewVisitRoute} from '../utils/getNewVisitRoute';

interface PropertyActions {
  startVisit(): void;
  confirmDeletion(): void;
  confirmDeactivation(): void;
  reactivateProperty(): void;
}

export function usePropertyActions({property, currentWorkDay}: PropertyDetail): PropertyActions {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestConfirmation, showToast} = useFeedback();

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

  async function confirmDeletion(): Promise<void> {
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

  async function confirmDeactivation(): Promise<void> {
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
    startVisit: () => navigation.navigate(...getNewVisitRoute(property, currentWorkDay)),
    confirmDeletion,
    confirmDeactivation,
    reactivateProperty: () => activationAction.runAction({propertyId: property.id, isActive: true}),
  };
}
