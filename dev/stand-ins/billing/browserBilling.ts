import { createSwitches } from '@dev/control-panel/createSwitches';

import { saveEntitlement } from '@/features/premium';
import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/types';

export const billingSwitches = createSwitches('billing', { isPremium: false });

export function createBrowserBilling(): Billing {
  return {
    getCurrentEntitlement: async () =>
      billingSwitches.getState().isPremium ? { productId: 'lifetime', expiresAt: null } : null,
    subscribeToEntitlement: (listener) => billingSwitches.subscribe(listener),
  };
}

/** Grants or ends Premium, and resolves when the app has stored the entitlement. */
export async function setPreviewPremium(services: Services, isPremium: boolean): Promise<void> {
  billingSwitches.setState({ isPremium });
  await saveEntitlement(services.database, await services.billing.getCurrentEntitlement());
}
