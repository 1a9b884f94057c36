import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../shared/components/overlay/Dialog';
import {useDataDeletion} from '../hooks/useDataDeletion';
import {DataDeletionForm} from './DataDeletionForm';

interface DataDeletionDialogProps {
  message: string;
  /** Shown above the confirmation field. The lock passes none, as a backup would bypass the PIN. */
  backupOffer?: ReactNode;
  onDeleted?(): void;
  onClose(): void;
}

export function DataDeletionDialog({
  message,
  backupOffer,
  onDeleted,
  onClose,
}: DataDeletionDialogProps): ReactElement {
  const {t} = useTranslation();
  const {runAction: deleteAllData, isRunning: isDeleting} = useDataDeletion(onDeleted);

  function dismissDialog(): void {
    if (!isDeleting) {
      onClose();
    }
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('settings.deletion.title')}
      message={message}
      onDismiss={dismissDialog}
    >
      {!isDeleting && backupOffer}
      <DataDeletionForm isDeleting={isDeleting} onConfirm={deleteAllData} onCancel={onClose} />
    </Dialog>
  );
}
