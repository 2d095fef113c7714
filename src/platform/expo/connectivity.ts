import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  const onlineStore = createStore<boolean>(() => true);

  // `isInternetReachable` can stay false on a network that reaches the server, so it is ignored.
  function updateState({ isConnected }: NetworkState): void {
    onlineStore.setState(isConnected !== false);
  }

  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
