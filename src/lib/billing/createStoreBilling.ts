import type { StoreBillingModule } from '@modules/store-billing';
import { maxBy } from 'es-toolkit/array';

import {
  type Billing,
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '@/lib/services/billing';

/** The identifiers in App Store Connect and in modules/store-billing/Products.storekit. */
export const STORE_IDENTIFIERS: Record<ProductId, string> = {
  yearly: 'app.cornersun.premium.yearly',
  monthly: 'app.cornersun.premium.monthly',
  lifetime: 'app.cornersun.premium.lifetime',
};

/** Implements `Billing` on `storeKit`, which is the native module or its fake. */
export function createStoreBilling(
  storeKit: StoreBillingModule,
  getCurrentTime: () => number,
): Billing {
  return {
    async getProducts() {
      const storeProducts = await storeKit.getProducts(Object.values(STORE_IDENTIFIERS));
      return PRODUCT_IDS.flatMap((id) =>
        storeProducts
          .filter(({ identifier }) => identifier === STORE_IDENTIFIERS[id])
          .map(({ displayPrice }) => ({ id, displayPrice })),
      );
    },

    purchaseProduct: (productId) => storeKit.purchaseProduct(STORE_IDENTIFIERS[productId]),

    restorePurchases: () => storeKit.syncTransactions(),

    async getCurrentEntitlement() {
      const entitlement = await findLongestEntitlement(storeKit);
      if (!entitlement?.expiresAt || entitlement.expiresAt > getCurrentTime()) return entitlement;

      // StoreKit lists a subscription past its expiration date only during a grace period.
      const { productId, expiresAt } = entitlement;
      const gracePeriodEnd = await storeKit.getGracePeriodEnd(STORE_IDENTIFIERS[productId]);
      return { productId, expiresAt: gracePeriodEnd ?? expiresAt };
    },

    subscribeToEntitlement(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}

async function findLongestEntitlement(
  storeKit: StoreBillingModule,
): Promise<StoreEntitlement | null> {
  const transactions = await storeKit.getEntitledTransactions();
  const entitlements = PRODUCT_IDS.flatMap((productId) =>
    transactions
      .filter(({ productIdentifier }) => productIdentifier === STORE_IDENTIFIERS[productId])
      .map(({ expiresAt }) => ({ productId, expiresAt: expiresAt ?? null })),
  );
  return maxBy(entitlements, ({ expiresAt }) => expiresAt ?? Infinity) ?? null;
}
