import {useCallback, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {openDatabase, recreateDatabase} from '../../database/openDatabase';
import type {Database} from '../../database/tables';
import {DatabaseErrorScreen} from '../../features/backup';
import {DataDeletionContext} from '../../features/data-deletion';
import {deleteExports} from '../../services/file-system/exportFiles';
import {FeedbackHost} from '../../shared/components/overlay/FeedbackHost';
import {useAppStores} from '../../shared/hooks/useAppStores';
import {useServices} from '../../shared/hooks/useServices';
import {generateId} from '../../shared/utils/ids';
import {DatabaseProviders} from '../providers/DatabaseProviders';
import {LaunchScreen} from './LaunchScreen';

type DatabaseState =
  | {status: 'OPENING'}
  | {status: 'OPEN'; database: Database; connectionId: string}
  | {status: 'FAILED'; error: unknown};

interface DatabaseLoaderProps {
  children: ReactNode;
}

export function DatabaseLoader({children}: DatabaseLoaderProps): ReactElement {
  const services = useServices();
  const {dialogStore, toastStore} = useAppStores();
  const [state, setState] = useState<DatabaseState>({status: 'OPENING'});

  const loadDatabase = useCallback(
    async (connectDatabase = openDatabase) => {
      setState({status: 'OPENING'});
      // A shared file must outlive its share sheet, so the previous run's exports are deleted here.
      // If that fails, the app still opens and the next start tries again.
      await Promise.allSettled([deleteExports(services.fileSystem)]);
      try {
        const database = await connectDatabase(services);
        setState({status: 'OPEN', database, connectionId: generateId()});
      } catch (error) {
        setState({status: 'FAILED', error});
      }
    },
    [services],
  );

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

  function deleteAllData(database: Database): Promise<void> {
    dialogStore.getState().resolveConfirmation(false);
    toastStore.setState({toasts: []});
    return loadDatabase(() => recreateDatabase(services, database));
  }

  switch (state.status) {
    case 'OPENING':
      return <LaunchScreen />;
    case 'FAILED':
      return (
        <FeedbackHost>
          <DatabaseErrorScreen error={state.error} onRetry={() => loadDatabase()} />
        </FeedbackHost>
      );
    case 'OPEN':
      // The key discards the screens and the query cache of a deleted database.
      return (
        <DataDeletionContext key={state.connectionId} value={() => deleteAllData(state.database)}>
          <DatabaseProviders database={state.database}>{children}</DatabaseProviders>
        </DataDeletionContext>
      );
  }
}
