import type { Query, QueryClient } from '@tanstack/react-query';

/** Calls `listener` whenever a query receives data. */
export function subscribeToResponses(
  queryClient: QueryClient,
  listener: (query: Query) => void,
): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener(event.query);
  });
}
