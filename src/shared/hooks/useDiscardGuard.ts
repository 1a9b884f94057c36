import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from './useFeedback';

/** Asks before a screen with unsaved input closes. Call `disableGuard` after a successful save. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): {disableGuard(): void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useFeedback();
  const isDisabledRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      icon: 'create-outline',
      tone: 'warning',
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.actions.discard'),
      cancelLabel: t('common.discardChanges.keepEditing'),
    });
  }

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
