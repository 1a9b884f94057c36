import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {useBackupExport} from '../hooks/useBackupExport';
import {BackupDestinationRow} from './BackupDestinationRow';
import {BackupStatusRow} from './BackupStatusRow';

export function BackupSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exportAction = useBackupExport();
  return (
    <RowGroup title={t('backup.sectionTitle')}>
      <BackupStatusRow />
      <BackupDestinationRow destination="SHARE" onSelect={exportAction.runAction} />
      <BackupDestinationRow destination="DEVICE" onSelect={exportAction.runAction} />
      <ListRow
        icon="download-outline"
        tone="lab"
        title={t('backup.importLink.title')}
        description={t('backup.importLink.description')}
        onPress={() => navigation.navigate('Import')}
      />
    </RowGroup>
  );
}
