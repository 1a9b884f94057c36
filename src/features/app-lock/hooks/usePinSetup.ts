import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {savePin} from '../../../database/repositories/pinRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useSettings} from '../../../shared/hooks/useSettings';
import type {PinAction} from '../../../shared/navigation/routes';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

type PinStep =
  {name: 'CURRENT'} | {name: 'NEW'; hasMismatch: boolean} | {name: 'CONFIRMATION'; newPin: string};

interface PinSetup {
  step: PinStep;
  isSaving: boolean;
  finishVerification(): void;
  /** Takes the new PIN, and then its confirmation. */
  submitPin(pin: string): void;
}

const NEW_PIN_STEP: PinStep = {name: 'NEW', hasMismatch: false};

export function usePinSetup(action: PinAction): PinSetup {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {pinHash} = useSettings();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<PinStep>(pinHash ? {name: 'CURRENT'} : NEW_PIN_STEP);

  const saveAction = useDatabaseMutation(savePin, {
    onSuccess: () => {
      showToast({kind: 'success', message: t(`appLock.results.${action}`)});
      navigation.goBack();
    },
  });

  function finishVerification(): void {
    if (action === 'REMOVE') {
      saveAction.runAction(null);
    } else {
      setStep(NEW_PIN_STEP);
    }
  }

  function submitPin(pin: string): void {
    if (step.name !== 'CONFIRMATION') {
      setStep({name: 'CONFIRMATION', newPin: pin});
    } else if (pin === step.newPin) {
      saveAction.runAction(pin);
    } else {
      setStep({name: 'NEW', hasMismatch: true});
    }
  }

  return {step, isSaving: saveAction.isRunning, finishVerification, submitPin};
}
