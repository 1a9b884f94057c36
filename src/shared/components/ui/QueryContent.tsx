import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {translateMessage} from '../../../i18n/messages';
import {getUserMessage} from '../../utils/errors';
import {ActionButton} from './ActionButton';
import {CenteredMessage} from './CenteredMessage';
import {LoadingSkeleton} from './LoadingSkeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading state, its error state with a retry, or its data. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>): ReactNode {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <CenteredMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.loadTitle')}
        message={translateMessage(t, getUserMessage(query.error))}
      >
        <ActionButton
          label={t('common.actions.retry')}
          icon="refresh"
          variant="secondary"
          onPress={query.refetch}
        />
      </CenteredMessage>
    );
  }
  return query.data === undefined ? <LoadingSkeleton /> : children(query.data);
}
