import type { Connectivity } from '@/lib/services/connectivity';

export function createNodeConnectivity(): Connectivity {
  return {}; // PLACEHOLDER
}
