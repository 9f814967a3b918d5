import type { Connectivity } from '@/lib/services/connectivity';

export function createBrowserConnectivity(): Connectivity {
  return {}; // PLACEHOLDER
}
