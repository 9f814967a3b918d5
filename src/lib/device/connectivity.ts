import type { Connectivity } from '@/lib/services/connectivity';

export function createConnectivity(): Connectivity {
  return {}; // PLACEHOLDER
}
