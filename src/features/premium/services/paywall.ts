import { router } from 'expo-router';

import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';

import { PremiumRequiredError } from '../accessAssertions';
import type { PaywallReason } from '../accessRules';

const pendingResolvers = new Set<(isPremium: boolean) => void>();

/**
 * Opens the Paywall. Resolves when it has closed, to true if Premium is then active. Concurrent
 * calls share one Paywall.
 */
export function requestPremium(reason?: PaywallReason): Promise<boolean> {
  router.navigate({ pathname: '/paywall', params: { reason } });
  return new Promise((resolve) => pendingResolvers.add(resolve));
}

/** Resolves every pending `requestPremium` call. The Paywall calls it when it unmounts. */
export function resolvePremiumRequests(isPremium: boolean): void {
  pendingResolvers.forEach((resolve) => resolve(isPremium));
  pendingResolvers.clear();
}

/** Opens the Paywall for an access rule's error, and shows a toast for any other. */
export function presentError(error: unknown): void {
  if (error instanceof PremiumRequiredError) void requestPremium(error.reason);
  else showToast(getUserMessage(error));
}
