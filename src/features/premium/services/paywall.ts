import { router } from 'expo-router';

import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';

import { PremiumRequiredError } from '../accessAssertions';
import type { PaywallReason } from '../accessRules';

/** Opens the Paywall. Resolves when it has closed, to true if Premium is then active. */
export async function requestPremium(reason?: PaywallReason): Promise<boolean> {
  router.push({ pathname: '/paywall', params: { reason } });
  return false; // PLACEHOLDER
}

/** Opens the Paywall for an access rule's error, and shows a toast for any other. */
export function presentError(error: unknown): void {
  if (error instanceof PremiumRequiredError) void requestPremium(error.reason);
  else showToast(getUserMessage(error));
}
