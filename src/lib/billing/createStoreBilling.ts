import type {
  StoreBillingModule,
  StoreKitRenewalInfo,
  StoreKitTransaction,
} from '@modules/store-billing';

import {
  type Billing,
  PRODUCT_IDS,
  type ProductId,
  type Renewal,
  type StoreEntitlement,
} from '@/lib/services/billing';

/** The identifiers in App Store Connect and in modules/store-billing/Products.storekit. */
export const STORE_IDENTIFIERS: Record<ProductId, string> = {
  yearly: 'app.cornersun.premium.yearly',
  monthly: 'app.cornersun.premium.monthly',
  lifetime: 'app.cornersun.premium.lifetime',
};

/** Implements `Billing` on `storeKit`, which is the native module or its fake. */
export function createStoreBilling(storeKit: StoreBillingModule): Billing {
  return {
    async getProducts() {
      const storeProducts = await storeKit.getProducts(Object.values(STORE_IDENTIFIERS));
      return PRODUCT_IDS.flatMap((id) =>
        storeProducts
          .filter(({ identifier }) => identifier === STORE_IDENTIFIERS[id])
          .map(({ price, displayPrice }) => ({ id, price, displayPrice })),
      );
    },

    purchaseProduct: (productId) => storeKit.purchaseProduct(STORE_IDENTIFIERS[productId]),

    restorePurchases: () => storeKit.syncTransactions(),

    async getEntitlements() {
      const transactions = await storeKit.getLatestTransactions(Object.values(STORE_IDENTIFIERS));
      return PRODUCT_IDS.flatMap((id) =>
        transactions
          .filter(({ productIdentifier }) => productIdentifier === STORE_IDENTIFIERS[id])
          .map((transaction) => toEntitlement(id, transaction)),
      );
    },

    subscribeToEntitlement(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}

function toEntitlement(
  productId: ProductId,
  { expiresAt, revokedAt, renewalInfo }: StoreKitTransaction,
): StoreEntitlement {
  const gracePeriodExpiresAt = renewalInfo?.isInBillingRetry
    ? renewalInfo.gracePeriodExpiresAt
    : undefined;
  return {
    productId,
    expiresAt: revokedAt ?? gracePeriodExpiresAt ?? expiresAt ?? null,
    isRevoked: revokedAt !== undefined,
    renewal: renewalInfo ? toRenewal(renewalInfo) : null,
  };
}

function toRenewal({ willAutoRenew, isInBillingRetry }: StoreKitRenewalInfo): Renewal {
  if (!willAutoRenew) return 'cancelled';
  return isInBillingRetry ? 'paymentFailed' : 'renewing';
}
