import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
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
