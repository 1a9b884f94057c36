import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DatabaseOpenError} from '../../../database/openDatabase';
import {translateMessage} from '../../../i18n/messages';
import {ScreenFrame} from '../../../shared/components/layout/ScreenFrame';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {getUserMessage} from '../../../shared/utils/errors';

interface DatabaseErrorScreenProps {
  error: unknown;
  /** Opens the database again. */
  onRetry(): void;
}

export function DatabaseErrorScreen({error, onRetry}: DatabaseErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  const message =
    error instanceof DatabaseOpenError
      ? t(`backup.databaseError.causes.${error.failure}`)
      : translateMessage(t, getUserMessage(error));
  return (
    <ScreenFrame footer={<ActionButton label={t('common.actions.retry')} onPress={onRetry} />}>
      <CenteredMessage
        icon="key-outline"
        tone="danger"
        title={t('backup.databaseError.title')}
        message={message}
      />
    </ScreenFrame>
  );
}
