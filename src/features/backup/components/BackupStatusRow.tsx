import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toLocalTime} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useIsBackupOverdue} from '../hooks/useIsBackupOverdue';

export function BackupStatusRow(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {lastBackupAt} = useSettings();
  const isOverdue = useIsBackupOverdue();
  if (lastBackupAt === null) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="warning"
        title={t('backup.status.none')}
        description={t('backup.status.noneDescription')}
      />
    );
  }
  return (
    <ListRow
      icon={isOverdue ? 'alert-circle-outline' : 'shield-checkmark-outline'}
      tone={isOverdue ? 'warning' : 'success'}
      title={t(isOverdue ? 'backup.status.overdue' : 'backup.status.last')}
      description={t('common.dateAtTime', {
        date: formatLocalizedDate(lastBackupAt, 'dayMonthYear', language),
        time: toLocalTime(lastBackupAt),
      })}
    />
  );
}
