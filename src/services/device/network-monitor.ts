import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { NetworkMonitor } from './device.types';

// Not `isConnected`: Android reports false for any transport that expo-network does not recognize.
const hasConnection = (state: NetworkState) => state.type !== NetworkStateType.NONE;

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
