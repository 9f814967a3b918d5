import { formatCount } from './common';

const NO_FREE_PAGES = 'No free pages left';

function formatAllDrawings(artistName: string | null): string {
  return artistName === null ? 'every drawing' : `all that ${artistName} draws`;
}

export const premiumStrings = {
  title: 'Premium',
  getPremium: 'Get Premium',
  restorePurchases: 'Restore purchases',
  purchasesRestored: 'Premium is restored.',
  noPurchaseFound: 'No Premium purchase was found for this Apple Account.',
  restorePurchasesFailed:
    'Your purchases couldn’t be restored. Check your connection and try again.',
  purchaseFailed: 'The purchase didn’t go through. Check your connection and try again.',
  purchaseUnconfirmed: 'The App Store hasn’t confirmed Premium yet. Try Restore purchases.',
  paymentFailed: 'Your Premium payment failed',
  updatePayment: 'Update',
  drawingsKept: 'Every drawing stays yours.',
  formatSharedUsage: (usage: string) => `${usage}, across all sketchbooks`,
  productTitles: { yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime' },
};

export const paywallStrings = {
  formatHeading: (name: string | null) => `Room for ${formatAllDrawings(name)}`,
  formatLimitIntroduction: (limit: number) => `Your ${limit} free pages are full.`,
  formatSharedLimitIntroduction: (limit: number) =>
    `Together, your sketchbooks fill the ${limit} free pages.`,
  introductions: {
    additionalArtist: 'More sketchbooks come with Premium.',
    readOnlyArtist: 'This sketchbook is read-only without Premium.',
    voiceNote: 'Voice notes come with Premium.',
    pdfAlbum: 'PDF albums come with Premium.',
    sync: 'iCloud sync comes with Premium.',
  },
  upgradeIntroduction: 'Pay once, and keep Premium for good.',
  benefits: {
    drawings: 'Unlimited drawings',
    artists: 'A sketchbook for each child',
    voiceNotes: 'Voice notes, in their own words',
    sync: 'iCloud sync for your iPhone and iPad',
    albums: 'PDF albums to print or send',
  },
  plans: 'Plans',
  productPeriods: {
    yearly: 'Renews every year',
    monthly: 'Renews every month',
    lifetime: 'Pay once',
  },
  formatSaving: (percent: number) => `Save ${percent}%`,
  loadingPrices: 'Getting prices…',
  unreachableTitle: 'Can’t reach the App Store',
  unreachableMessage: 'Check your connection, then try again to see the plans and prices.',
  purchaseLabels: {
    yearly: (price: string) => `Subscribe for ${price} a year`,
    monthly: (price: string) => `Subscribe for ${price} a month`,
    lifetime: (price: string) => `Buy for ${price}`,
  },
  waitingForStore: 'Waiting for the App Store…',
  pending: 'Waiting for approval. Your plan starts as soon as the purchase is approved.',
  renewalTerms:
    'Subscriptions renew until you cancel.\nIf Premium ends, every drawing stays yours.',
  lifetimeTerms: 'One payment. Nothing renews.',
  upgradeTerms: 'Buying Lifetime doesn’t cancel a subscription.',
  terms: 'Terms',
  successHeading: 'Welcome to Premium',
  formatSuccessMessage: (name: string | null) =>
    `Thank you!\nThere’s room for ${formatAllDrawings(name)}.`,
  cancelSubscription:
    'Your subscription doesn’t end by itself. Cancel it now so you aren’t charged again.',
  manageSubscription: 'Manage subscription',
};

const formatActiveUntil = (date: string): string => `Active until ${date}`;

export const premiumStatusStrings = {
  formatFreeUsage: (usedCount: number, limit: number) =>
    usedCount < limit ? `${usedCount} of ${limit} free pages used` : NO_FREE_PAGES,
  periodEnds: {
    renewing: (date: string) => `Renews on ${date}`,
    cancelled: (date: string) => `Ends on ${date}`,
    paymentFailed: formatActiveUntil,
    unknown: formatActiveUntil,
  },
  manage: 'Manage',
  lifetime: 'Yours for good',
  switchToLifetime: 'Switch to Lifetime',
  formatEnded: (date: string) => `Premium ended on ${date}`,
  payToKeep: 'Update your payment method to keep Premium.',
  payToResume: 'Premium has ended. Update your payment method to get it back.',
  approvalPending: {
    title: 'Waiting for approval',
    subtitle: 'Your plan starts as soon as the purchase is approved.',
  },
  redundantSubscription: {
    title: 'Your subscription still renews',
    subtitle: 'Cancel it so you aren’t charged again.',
  },
  renewalUnconfirmed: {
    title: 'Premium is paused',
    subtitle: 'The App Store hasn’t confirmed your renewal. Go online, then restore purchases.',
  },
};

export const accessNoticeStrings = {
  formatRemainingPages: (count: number) =>
    count > 0 ? `${formatCount(count, 'free page')} left` : NO_FREE_PAGES,
  premiumEnded: 'Premium ended. Nothing is lost.',
  readOnly: 'Read-only. Only one sketchbook is free.',
};
