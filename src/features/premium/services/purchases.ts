import type { ProductId, PurchaseOutcome } from '@/lib/services/billing';
import { UserFacingError } from '@/shared/errors';
import { premiumStrings } from '@/shared/strings/premium';

import { type BillingServices, refreshEntitlement } from './entitlement';

export type RestoreOutcome = 'success' | 'cancelled' | 'nothingToRestore';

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

  if (outcome === 'success' && !(await refreshEntitlement(services))) {
    throw new UserFacingError(
      `no entitlement is active after the purchase of product ${productId}`,
      premiumStrings.purchaseUnconfirmed,
    );
  }
  return outcome;
}

/** A failed or cancelled restore leaves the stored entitlement unchanged. */
export async function restorePremium(services: BillingServices): Promise<RestoreOutcome> {
  const outcome = await services.billing.restorePurchases().catch((error: unknown) => {
    throw new UserFacingError('failed to restore purchases', premiumStrings.restoreFailed, error);
  });

  if (outcome === 'cancelled') return 'cancelled';
  return (await refreshEntitlement(services)) ? 'success' : 'nothingToRestore';
}
