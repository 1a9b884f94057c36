import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {BackupOffer, DataDeletionDialog} from '../../data-deletion';

export function DataDeletionSection(): ReactElement {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.action')}
          description={t('settings.deletion.description')}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <DataDeletionDialog
          message={t('settings.deletion.message')}
          backupOffer={<BackupOffer />}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
