import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import noop from 'lodash/noop';

import type { NetworkService } from '../services';

function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const networkService: NetworkService = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isOnline(state));
    });
    // Android emits no event for an app that starts without a connection.
    getNetworkStateAsync().then((state) => {
      if (needsInitialState) listener(isOnline(state));
    }, noop);

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
