import { createStore } from 'zustand/vanilla';

import { refreshEntitlement } from '@/features/premium';
import { createStoreBilling } from '@/lib/billing/createStoreBilling';
import type { Database } from '@/lib/database/types';
import type { Billing } from '@/lib/services/billing';

import { FakeStoreKit, INITIAL_STORE_STATE } from './FakeStoreKit';

interface NodeBilling extends Billing {
  storeKit: FakeStoreKit;
}

export function createNodeBilling(getCurrentTime: () => number): NodeBilling {
  const state = createStore(() => INITIAL_STORE_STATE);
  const storeKit = new FakeStoreKit(state, getCurrentTime);
  return { ...createStoreBilling(storeKit), storeKit };
}

/** Grants or refunds lifetime Premium, and resolves when the entitlement is stored. */
export async function setTestPremium(
  services: { billing: NodeBilling; database: Database },
  isPremium: boolean,
): Promise<void> {
  services.billing.storeKit.setOwnedProduct(isPremium ? 'lifetime' : null);
  await refreshEntitlement(services);
}
