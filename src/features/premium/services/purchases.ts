import { entitlement } from '@/lib/database/schema/local';
import type { Transaction } from '@/lib/database/types';
import type { ProductId, PurchaseOutcome } from '@/lib/services/billing';
import { UserFacingError } from '@/shared/errors';
import { premiumStrings } from '@/shared/strings/premium';

import { type BillingServices, refreshEntitlement } from './entitlement';

export type RestorePurchasesOutcome = 'success' | 'cancelled' | 'noPurchaseFound';

/** Resolves to `success` only after an active entitlement is stored. */
export async function purchasePremium(
  services: BillingServices,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const outcome = await services.billing.purchaseProduct(productId).catch((error: unknown) => {
    throw new UserFacingError(
      `failed to purchase product ${productId}`,
      premiumStrings.purchaseFailed,
      error,
    );
  });

  if (outcome === 'pending') {
    await services.database.write((transaction) => savePendingPurchase(transaction, productId));
  }
  if (outcome === 'success' && !(await refreshEntitlement(services))) {
    throw new UserFacingError(
      `no entitlement is active after the purchase of product ${productId}`,
      premiumStrings.purchaseUnconfirmed,
    );
  }
  return outcome;
}

async function savePendingPurchase(transaction: Transaction, productId: ProductId): Promise<void> {
  await transaction.db
    .update(entitlement)
    .set({ pendingProductId: productId, pendingSince: transaction.now });
  transaction.reportChange({ table: 'entitlement' });
}

/** A failed or cancelled restore leaves the stored entitlement unchanged. */
export async function restorePurchases(
  services: BillingServices,
): Promise<RestorePurchasesOutcome> {
  const outcome = await services.billing.restorePurchases().catch((error: unknown) => {
    throw new UserFacingError(
      'failed to restore purchases',
      premiumStrings.restorePurchasesFailed,
      error,
    );
  });

  if (outcome === 'cancelled') return 'cancelled';
  return (await refreshEntitlement(services)) ? 'success' : 'noPurchaseFound';
}
