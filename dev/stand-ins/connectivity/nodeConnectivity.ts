import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/lib/services/connectivity';

interface NodeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createNodeConnectivity(): NodeConnectivity {
  const network = createStore(() => ({ isOnline: true }));

  return {
    isOnline: async () => network.getState().isOnline,
    subscribeToChanges: (listener) => network.subscribe(() => listener()),
    setOnline: (isOnline) => network.setState({ isOnline }),
  };
}
