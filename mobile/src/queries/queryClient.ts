import { QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_NAMES } from './cachePersistence';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once instead of pausing, so each screen can say why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
    },
  });
  for (const name of PERSISTED_QUERY_NAMES) {
    queryClient.setQueryDefaults([name], { gcTime: Infinity });
  }
  return queryClient;
}
