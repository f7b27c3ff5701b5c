import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';

/** Lets queries refetch when the connection returns or the app enters the foreground. */
export function useConnectivityEvents(): void {
  const { network } = useServices();

  useEffect(() => {
    const unsubscribe = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [network]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** One outage fails several queries, so a Retry button refetches all that are in use and failed. */
export function useRetryFailedQueries(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.status === 'error' || !onlineManager.isOnline(),
    });
  }, [queryClient]);
}
