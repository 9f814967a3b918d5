import { accessNoticeStrings, premiumStrings } from '@/shared/strings/premium';

import {
  type Access,
  canEditArtist,
  getRemainingDrawingCount,
  type PaywallReason,
} from './accessRules';
import type { PremiumStatus } from './entitlementRules';

const MAX_NOTICE_REMAINING_COUNT = 5;

interface Notice {
  message: string;
  detail?: string;
  /** The rule that already blocks the user, if any. */
  reason?: PaywallReason;
}

/** Returns the notice for the sketchbook of `artistId`, or null if it needs none. */
export function getAccessNotice(
  access: Access,
  status: PremiumStatus,
  artistId: string,
): Notice | null {
  if (access.isPremium) {
    const isInGracePeriod = status.renewal === 'paymentFailed' && status.productId !== 'lifetime';
    return isInGracePeriod ? { message: premiumStrings.paymentFailed } : null;
  }

  const lapseDetail = describeLapse(status);
  if (!canEditArtist(access, artistId)) {
    return { message: accessNoticeStrings.readOnly, detail: lapseDetail, reason: 'readOnlyArtist' };
  }

  const remainingCount = getRemainingDrawingCount(access);
  if (remainingCount > MAX_NOTICE_REMAINING_COUNT) return null;

  const usage = accessNoticeStrings.formatRemainingPages(remainingCount);
  const message = access.artistCount > 1 ? premiumStrings.formatSharedUsage(usage) : usage;
  return remainingCount > 0
    ? { message, detail: lapseDetail }
    : { message, detail: lapseDetail ?? premiumStrings.drawingsKept, reason: 'drawingLimit' };
}

function describeLapse({ hasEnded, renewal }: PremiumStatus): string | undefined {
  if (renewal === 'paymentFailed') return premiumStrings.paymentFailed;
  return hasEnded ? accessNoticeStrings.premiumEnded : undefined;
}
