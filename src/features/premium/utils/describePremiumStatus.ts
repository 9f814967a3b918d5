import { compact } from 'es-toolkit/array';

import { premiumStatusStrings, premiumStrings } from '@/shared/strings/premium';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { type Access, FREE_DRAWING_LIMIT } from './accessRules';
import type { StorePage } from '../services/links';
import { hasRedundantSubscription, type PremiumStatus } from './entitlementRules';

export interface StatusRow {
  title: string;
  subtitle?: string;
  badge?: 'owned' | 'waiting';
  isWarning?: boolean;
  /** What a tap opens. */
  destination?: 'paywall' | StorePage;
  actionLabel?: string;
}

const MANAGE_ACTION = {
  destination: 'subscriptions',
  actionLabel: premiumStatusStrings.manage,
} as const;

/** Returns the rows of the Premium section in Settings. */
export function describePremiumStatus(status: PremiumStatus, access: Access): StatusRow[] {
  return compact([
    describeProblem(status),
    ...describePlan(status, access),
    status.isApprovalPending && { ...premiumStatusStrings.approvalPending, badge: 'waiting' },
  ]);
}

function describePlan(status: PremiumStatus, access: Access): StatusRow[] {
  const { isActive, productId, expiresAt, renewal } = status;
  if (!isActive || productId === null) {
    const usage = premiumStatusStrings.formatFreeUsage(access.usedDrawingCount, FREE_DRAWING_LIMIT);
    const subtitle = access.artistCount > 1 ? premiumStrings.formatSharedUsage(usage) : usage;
    return [{ title: premiumStrings.getPremium, subtitle, destination: 'paywall' }];
  }

  const title = premiumStrings.productTitles[productId];
  if (expiresAt === null)
    return [{ title, subtitle: premiumStatusStrings.lifetime, badge: 'owned' }];

  const formatPeriodEnd = premiumStatusStrings.periodEnds[renewal ?? 'unknown'];
  return [
    { title, subtitle: formatPeriodEnd(formatDay(expiresAt)), ...MANAGE_ACTION },
    { title: premiumStatusStrings.switchToLifetime, destination: 'paywall' },
  ];
}

function describeProblem(status: PremiumStatus): StatusRow | null {
  if (hasRedundantSubscription(status)) {
    return { ...premiumStatusStrings.redundantSubscription, isWarning: true, ...MANAGE_ACTION };
  }
  if (status.renewal === 'paymentFailed') {
    return {
      title: premiumStrings.paymentFailed,
      subtitle: status.isActive ? premiumStatusStrings.payToKeep : premiumStatusStrings.payToResume,
      isWarning: true,
      destination: 'paymentMethods',
      actionLabel: premiumStrings.updatePayment,
    };
  }
  if (!status.hasEnded || status.expiresAt === null) return null;
  if (status.premium && status.renewal === 'renewing') {
    return { ...premiumStatusStrings.renewalUnconfirmed, badge: 'waiting' };
  }
  return {
    title: premiumStatusStrings.formatEnded(formatDay(status.expiresAt)),
    subtitle: premiumStrings.drawingsKept,
  };
}

function formatDay(time: number): string {
  return formatCalendarDate(toCalendarDate(time));
}
