import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../shared/components/ui/ListRow';
import type {BackupDestination} from '../hooks/useBackupExport';

const DESTINATION_ICONS = {SHARE: 'share-social-outline', DEVICE: 'folder-outline'} as const;

interface BackupDestinationRowProps {
  destination: BackupDestination;
  onSelect(destination: BackupDestination): void;
}

export function BackupDestinationRow({
  destination,
  onSelect,
}: BackupDestinationRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={DESTINATION_ICONS[destination]}
      tone="info"
      title={t(`backup.destinations.${destination}.title`)}
      description={t(`backup.destinations.${destination}.description`)}
      onPress={() => onSelect(destination)}
    />
  );
}
