import { createSwitches } from '@dev/control-panel/createSwitches';

import type { Connectivity } from '@/lib/services/connectivity';

export const networkSwitches = createSwitches('network', { isAirplaneMode: false });

export function isBrowserOnline(): boolean {
  return navigator.onLine && !networkSwitches.getState().isAirplaneMode;
}

export function createBrowserConnectivity(): Connectivity {
  return {
    isOnline: async () => isBrowserOnline(),
    subscribeToChanges(listener) {
      const abortController = new AbortController();
      const unsubscribe = networkSwitches.subscribe(() => listener());
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(), { signal: abortController.signal });
      }
      return () => {
        abortController.abort();
        unsubscribe();
      };
    },
  };
}
