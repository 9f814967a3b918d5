import { router } from 'expo-router';

import type { Database } from '@/lib/database/types';

import type { PaywallReason } from '../utils/accessRules';
import { readPremiumStatus } from './entitlement';

const pendingResolvers: ((isPremium: boolean) => void)[] = [];

/**
 * Opens the Paywall. Resolves when it has closed, to true if Premium is then active. Concurrent
 * calls share one Paywall.
 */
export function requestPremium(reason?: PaywallReason): Promise<boolean> {
  router.navigate({ pathname: '/paywall', params: { reason } });
  return new Promise((resolve) => pendingResolvers.push(resolve));
}

/** Resolves every pending `requestPremium` call. The Paywall calls it when it unmounts. */
export async function resolvePremiumRequests(database: Database): Promise<void> {
  const resolvers = pendingResolvers.splice(0);
  const status = await database.read(readPremiumStatus).catch(() => null);
  resolvers.forEach((resolve) => resolve(status?.isActive ?? false));
}
