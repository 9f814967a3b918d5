import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from '@/lib/services/connectivity';

export function createConnectivity(): Connectivity {
  return {
    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    subscribeToChanges(listener) {
      const subscription = addNetworkStateListener(() => listener());
      return () => subscription.remove();
    },
  };
}
