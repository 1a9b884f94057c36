import {createContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction, type AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRequiredContext} from '../../../shared/hooks/useRequiredContext';

/** Provided by DatabaseLoader, which owns the connection that the deletion replaces. */
export const DataDeletionContext = createContext<(() => Promise<void>) | null>(null);

/** Unmounts every screen, deletes everything that the app stores, and opens first-run setup. */
export function useDataDeletion(): AsyncAction<void> {
  const {t} = useTranslation();
  const deleteAllData = useRequiredContext(DataDeletionContext, 'DataDeletionContext');
  return useAsyncAction(deleteAllData, t('settings.deletion.errorTitle'));
}
