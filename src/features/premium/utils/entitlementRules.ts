import { millisecondsInDay } from 'date-fns/constants';
import { maxBy } from 'es-toolkit/array';

import type { Entitlement } from '@/lib/database/schema/local';
import type { StoreEntitlement } from '@/lib/services/billing';

/** An Ask to Buy request expires after 24 hours. StoreKit reports neither that nor a refusal. */
const APPROVAL_TIMEOUT_MS = millisecondsInDay;

/** The stored entitlement, with what follows from the current time. */
export interface PremiumStatus extends Entitlement {
  isActive: boolean;
  /** True if this device had Premium and no longer has it. */
  hasEnded: boolean;
  /** True while the purchase of `pendingProductId` can still be approved. */
  isApprovalPending: boolean;
}

export function getPremiumStatus(entitlement: Entitlement, now: number): PremiumStatus {
  const { premium, productId, expiresAt, pendingProductId, pendingSince } = entitlement;
  const isActive = premium && (expiresAt === null || now < expiresAt);
  const isApproved = isActive && productId === pendingProductId;

  return {
    ...entitlement,
    isActive,
    hasEnded: !isActive && productId !== null,
    isApprovalPending:
      pendingSince !== null && now < pendingSince + APPROVAL_TIMEOUT_MS && !isApproved,
  };
}

/** Returns whether the App Store will charge for a subscription although Lifetime is owned. */
export function hasRedundantSubscription({ isActive, productId, renewal }: PremiumStatus): boolean {
  return isActive && productId === 'lifetime' && renewal !== null && renewal !== 'cancelled';
}

/**
 * Returns the fields of the purchase that lasts longest. StoreKit can omit a valid purchase or its
 * grace period, so `stored` remains a candidate unless its refund or its renewal state is reported.
 * `reported` must not be empty.
 */
export function mergeEntitlements(
  stored: Entitlement,
  reported: StoreEntitlement[],
): Partial<Entitlement> {
  const subscriptions = reported.filter(({ renewal }) => renewal !== null);
  const renewal = maxBy(subscriptions, getEndTime)?.renewal ?? stored.renewal;

  const longest = maxBy(reported, getEndTime)!;
  const isStoredSuperseded = reported.some(
    (purchase) =>
      purchase.productId === stored.productId && (purchase.isRevoked || purchase.renewal !== null),
  );
  if (stored.premium && !isStoredSuperseded && getEndTime(stored) > getEndTime(longest)) {
    return { renewal };
  }

  const { productId, expiresAt, isRevoked } = longest;
  return { premium: !isRevoked, productId, expiresAt, renewal };
}

function getEndTime({ expiresAt }: { expiresAt: number | null }): number {
  return expiresAt ?? Infinity;
}
