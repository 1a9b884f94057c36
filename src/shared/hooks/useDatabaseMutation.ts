import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Database} from '../../database/tables';
import type {Timestamp} from '../../domain/dates';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';
import {useDatabase} from './useDatabase';
import {useServices} from './useServices';

interface MutationOptions<Input, Result> {
  onSuccess?(result: Result, input: Input): void;
  errorTitle?: string;
}

/** Runs a repository write, then refreshes the queries. `isRunning` covers both. */
export function useDatabaseMutation<Input = void, Result = void>(
  writeData: (database: Database, input: Input, now: Timestamp) => Promise<Result>,
  {onSuccess, errorTitle}: MutationOptions<Input, Result> = {},
): AsyncAction<Input> {
  const {t} = useTranslation();
  const {clock} = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function writeAndRefresh(input: Input): Promise<void> {
    const result = await writeData(database, input, clock.getTimestamp());
    const refetch = queryClient.invalidateQueries();
    onSuccess?.(result, input);
    await refetch;
  }

  return useAsyncAction(writeAndRefresh, errorTitle ?? t('common.errors.saveTitle'));
}
