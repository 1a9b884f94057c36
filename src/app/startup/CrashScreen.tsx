import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../shared/components/layout/ScreenFrame';
import {ActionButton} from '../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../shared/components/ui/CenteredMessage';

interface CrashScreenProps {
  onRetry(): void;
}

export function CrashScreen({onRetry}: CrashScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame footer={<ActionButton label={t('common.actions.retry')} onPress={onRetry} />}>
      <CenteredMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
      />
    </ScreenFrame>
  );
}
