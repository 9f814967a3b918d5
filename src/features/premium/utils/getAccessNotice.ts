import { accessNoticeStrings } from '@/shared/strings/premium';

import {
  type Access,
  canEditArtist,
  getRemainingDrawingCount,
  type PaywallReason,
} from '../accessRules';

const MAX_NOTICE_REMAINING_COUNT = 5;

interface Notice {
  message: string;
  detail?: string;
  /** The rule that already blocks the user, if any. */
  reason?: PaywallReason;
}

/** Returns the notice for the sketchbook of `artistId`, or null if it needs none. */
export function getAccessNotice(access: Access, artistId: string): Notice | null {
  if (!canEditArtist(access, artistId)) {
    return { message: accessNoticeStrings.readOnly, reason: 'readOnlyArtist' };
  }

  const remainingCount = getRemainingDrawingCount(access);
  if (remainingCount > MAX_NOTICE_REMAINING_COUNT) return null;
  if (remainingCount === 0) {
    const { full, fullDetail } = accessNoticeStrings;
    return { message: full, detail: fullDetail, reason: 'drawingLimit' };
  }
  return { message: accessNoticeStrings.formatRemainingPages(remainingCount) };
}
