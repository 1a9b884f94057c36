import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from './useFeedback';

interface DiscardGuard {
  /** Shows the discard confirmation, for input that closes without navigation. */
  confirmDiscard(): Promise<boolean>;
  /** Lets the screen close after a successful save. */
  disableGuard(): void;
}

/** Asks before a screen with unsaved input closes. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): DiscardGuard {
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
    confirmDiscard,
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
