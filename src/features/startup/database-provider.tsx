import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Database } from '../../database/database';
import { DatabaseContext } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { connectDatabase } from '../../services/connect-database';

/** Owns the connection and the query cache. A failed open or migration throws to the boundary. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase } = useDependencies();
  const [database, setDatabase] = useState<Database | null>(null);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const connection = connectDatabase(openDatabase);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A resource that needs cleanup cannot be opened during render.
    setDatabase(connection);
    return () => connection.close();
  }, [openDatabase]);

  if (!database) return null;
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Every write refreshes every query, so no caller decides what is stale.
    mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
    defaultOptions: {
      // A cached result would reopen a form with old values, hence `gcTime: 0`.
      queries: {
        networkMode: 'always',
        retry: false,
        throwOnError: true,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
