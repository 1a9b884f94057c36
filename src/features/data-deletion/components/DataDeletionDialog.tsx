import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../shared/components/overlay/Dialog';
import {DataDeletionForm} from './DataDeletionForm';

interface DataDeletionDialogProps {
  message: string;
  /** Shown above the confirmation field. LockScreen omits it: a backup would bypass the PIN. */
  backupOffer?: ReactNode;
  onClose(): void;
}

export function DataDeletionDialog({
  message,
  backupOffer,
  onClose,
}: DataDeletionDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('settings.deletion.title')}
      message={message}
      onDismiss={onClose}
    >
      {backupOffer}
      <DataDeletionForm onCancel={onClose} />
    </Dialog>
  );
}
