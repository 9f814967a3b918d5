import { createSwitches } from '@dev/control-panel/createSwitches';

import { refreshEntitlement } from '@/features/premium';
import { createStoreBilling } from '@/lib/billing/createStoreBilling';
import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/types';

import { FakeStoreKit, INITIAL_STORE_STATE } from './FakeStoreKit';

export const previewStoreKit = new FakeStoreKit(
  createSwitches('billing', INITIAL_STORE_STATE),
  () => Date.now(),
);

export function createBrowserBilling(): Billing {
  return createStoreBilling(previewStoreKit);
}

/** Starts or ends a yearly subscription, and resolves when the app has stored the entitlement. */
export async function setPreviewPremium(services: Services, isPremium: boolean): Promise<void> {
  previewStoreKit.setOwnedProduct(isPremium ? 'yearly' : null);
  await refreshEntitlement(services);
}
