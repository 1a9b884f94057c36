import type {ReactNode} from 'react';
import {QueryContent, type QueryState} from '../ui/QueryContent';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface QueryScreenProps<Data> {
  /** The header title of the loading and error states. */
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen. */
  children(data: Data): ReactNode;
}

/** For a screen whose header and footer also depend on the loaded data, such as a form. */
export function QueryScreen<Data>({title, query, children}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && !query.error) {
    return children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
