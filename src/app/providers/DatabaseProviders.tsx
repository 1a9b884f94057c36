import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import type {Database} from '../../database/tables';
import {DatabaseContext} from '../../shared/hooks/useDatabase';

interface DatabaseProvidersProps {
  database: Database;
  children: ReactNode;
}

/** The data is local and changes only through the app's writes, which invalidate the queries. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false, staleTime: Infinity}},
  });
}

export function DatabaseProviders({database, children}: DatabaseProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
