import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {translateMessage} from '../../i18n/messages';
import {CancellationError, getUserMessage} from '../utils/errors';
import {useFeedback} from './useFeedback';

export interface AsyncAction<Input> {
  /** Never rejects. A call made while the previous one is running is ignored. */
  runAction(input: Input): Promise<void>;
  isRunning: boolean;
}

/** Runs one user action at a time, and reports its failure in a dialog titled `errorTitle`. */
export function useAsyncAction<Input = void>(
  operation: (input: Input) => Promise<unknown>,
  errorTitle: string,
): AsyncAction<Input> {
  const {t} = useTranslation();
  const {requestConfirmation} = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render, which is too late to stop a second tap in this frame.
  const isRunningRef = useRef(false);

  async function runAction(input: Input): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation(input);
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        requestConfirmation({
          icon: 'alert-circle-outline',
          tone: 'danger',
          title: errorTitle,
          message: translateMessage(t, getUserMessage(error)),
          confirmLabel: t('common.actions.ok'),
          cancelLabel: null,
        });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
