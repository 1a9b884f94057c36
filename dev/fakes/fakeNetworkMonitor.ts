import {createStore} from 'zustand/vanilla';
import type {NetworkMonitor} from '../../src/services/network/NetworkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setIsConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const connectionStore = createStore<boolean>(() => true);
  return {
    setIsConnected: connectionStore.setState,
    watchConnection(onChange) {
      onChange(connectionStore.getState());
      return connectionStore.subscribe(isConnected => onChange(isConnected));
    },
  };
}
