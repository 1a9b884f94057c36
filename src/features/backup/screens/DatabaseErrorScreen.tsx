import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DatabaseOpenError} from '../../../database/openDatabase';
import {translateMessage} from '../../../i18n/messages';
import {ScreenFrame} from '../../../shared/components/layout/ScreenFrame';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {getUserMessage} from '../../../shared/utils/errors';
import {useDatabaseRestore} from '../hooks/useDatabaseRestore';

interface DatabaseErrorScreenProps {
  error: unknown;
  /** Opens the database again. */
  onRetry(): void;
}

export function DatabaseErrorScreen({error, onRetry}: DatabaseErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  const {restoreAction, resetAction} = useDatabaseRestore(onRetry);
  const failure = error instanceof DatabaseOpenError ? error.failure : null;
  const message = failure
    ? t(`backup.databaseError.causes.${failure}`)
    : translateMessage(t, getUserMessage(error));
  // The database is intact when `failure` is NEWER_VERSION or null, as after a full disk.
  const canReplace = failure !== null && failure !== 'NEWER_VERSION';
  const isReplacing = restoreAction.isRunning || resetAction.isRunning;

  const footer = (
    <>
      <ActionButton label={t('common.actions.retry')} isDisabled={isReplacing} onPress={onRetry} />
      {canReplace && (
        <>
          <ActionButton
            label={t('setup.restore')}
            variant="secondary"
            isBusy={restoreAction.isRunning}
            isDisabled={resetAction.isRunning}
            onPress={restoreAction.runAction}
          />
          <ActionButton
            label={t('backup.reset.action')}
            variant="text"
            isBusy={resetAction.isRunning}
            isDisabled={restoreAction.isRunning}
            onPress={resetAction.runAction}
          />
        </>
      )}
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <CenteredMessage
        icon={failure === 'KEY_MISSING' ? 'key-outline' : 'alert-circle-outline'}
        tone="danger"
        title={t('backup.databaseError.title')}
        message={message}
      />
    </ScreenFrame>
  );
}
