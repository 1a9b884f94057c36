import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {verifyPin} from '../../../database/repositories/pinRepository';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {usePinDelay} from '../hooks/usePinDelay';
import {PinEntry} from './PinEntry';

interface PinVerificationProps {
  prompt: string;
  onVerified(): void;
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Asks for the stored PIN, and disables the keypad during the delay after repeated failures. */
export function PinVerification({prompt, onVerified}: PinVerificationProps): ReactElement {
  const {t} = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const remainingSeconds = usePinDelay();
  const verifyAction = useDatabaseMutation(verifyPin, {
    errorTitle: t('appLock.errors.verificationTitle'),
    onSuccess: isCorrect => (isCorrect ? onVerified() : setHasFailed(true)),
  });

  const isDelayed = remainingSeconds > 0;
  const countdown = formatCountdown(remainingSeconds);
  const errorText = t(isDelayed ? 'appLock.errors.tooManyAttempts' : 'appLock.errors.wrongPin');
  return (
    <PinEntry
      prompt={prompt}
      hint={isDelayed ? t('appLock.retryCountdown', {countdown}) : undefined}
      errorText={isDelayed || hasFailed ? errorText : undefined}
      isDisabled={isDelayed}
      isBusy={verifyAction.isRunning}
      onSubmit={verifyAction.runAction}
    />
  );
}
