import { saveEntitlement } from '@/features/premium';
import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/types';

export function createNodeBilling(): Billing {
  return { getCurrentEntitlement: async () => null, subscribeToEntitlement: () => () => {} }; // PLACEHOLDER
}

/** Grants or ends Premium, and resolves when the entitlement is stored. */
export function setTestPremium(services: Services, isPremium: boolean): Promise<void> {
  return saveEntitlement(
    services.database,
    isPremium ? { productId: 'lifetime', expiresAt: null } : null,
  );
}
