import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useServices} from '../../../shared/hooks/useServices';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useToday} from '../../../shared/hooks/useToday';
import {isBackupOverdue} from '../utils/isBackupOverdue';

/** False while the query is loading or after it fails. */
export function useIsBackupOverdue(): boolean {
  const {clock} = useServices();
  const {lastBackupAt} = useSettings();
  const query = useDatabaseQuery(['isBackupOverdue', lastBackupAt, useToday()], database =>
    isBackupOverdue(database, lastBackupAt, clock.getTimestamp()),
  );
  return query.data ?? false;
}
