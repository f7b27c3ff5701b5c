import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from '../services';

// Only changes are reported. Before the first one, a failed request reveals a missing connection.
export const networkService: NetworkService = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
