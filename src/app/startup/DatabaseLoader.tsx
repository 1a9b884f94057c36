import {useCallback, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {openDatabase} from '../../database/openDatabase';
import type {Database} from '../../database/tables';
import {DatabaseErrorScreen} from '../../features/backup';
import {deleteExports} from '../../services/file-system/exportFiles';
import {FeedbackHost} from '../../shared/components/overlay/FeedbackHost';
import {useServices} from '../../shared/hooks/useServices';
import {DatabaseProviders} from '../providers/DatabaseProviders';
import {LaunchScreen} from './LaunchScreen';

type DatabaseState =
  {status: 'OPENING'} | {status: 'OPEN'; database: Database} | {status: 'FAILED'; error: unknown};

interface DatabaseLoaderProps {
  children: ReactNode;
}

export function DatabaseLoader({children}: DatabaseLoaderProps): ReactElement {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({status: 'OPENING'});

  const loadDatabase = useCallback(async () => {
    setState({status: 'OPENING'});
    // A shared file must outlive its share sheet, so the previous run's exports are deleted here.
    // If that fails, the app still opens and the next start tries again.
    await Promise.allSettled([deleteExports(services.fileSystem)]);
    try {
      setState({status: 'OPEN', database: await openDatabase(services)});
    } catch (error) {
      setState({status: 'FAILED', error});
    }
  }, [services]);

  useEffect(() => {
    loadDatabase();
  }, [loadDatabase]);

  useEffect(
    () => () => {
      if (state.status === 'OPEN') {
        state.database.destroy();
      }
    },
    [state],
  );

  switch (state.status) {
    case 'OPENING':
      return <LaunchScreen />;
    case 'FAILED':
      return (
        <FeedbackHost>
          <DatabaseErrorScreen error={state.error} onRetry={loadDatabase} />
        </FeedbackHost>
      );
    case 'OPEN':
      return <DatabaseProviders database={state.database}>{children}</DatabaseProviders>;
  }
}
