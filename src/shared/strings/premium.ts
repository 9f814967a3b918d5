import { formatCount } from './common';

/** After a lapse, a parent can have many more drawings than the free limit. */
const DRAWINGS_KEPT = 'Every drawing stays yours.';

export const premiumStrings = {
  title: 'Premium',
  getPremium: 'Get Premium',
  restore: 'Restore purchases',
  restored: 'Premium is restored.',
  nothingToRestore: 'No Premium purchase was found for this Apple Account.',
  restoreFailed: 'Your purchases couldn’t be restored. Check your connection and try again.',
  purchaseFailed: 'The purchase didn’t go through. Check your connection and try again.',
  purchaseUnconfirmed: 'The App Store hasn’t confirmed Premium yet. Try Restore purchases.',
  productTitles: { yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime' },
};

export const paywallStrings = {
  heading: 'Room for every drawing',
  defaultIntroduction: 'Keep their whole childhood. Premium adds:',
  formatLimitIntroduction: (limit: number) => `Your ${limit} free pages are full. Premium adds:`,
  introductions: {
    additionalArtist: 'Another little artist? Premium adds:',
    readOnlyArtist: 'This sketchbook is read-only. Premium adds:',
    voiceNote: 'Voice notes come with Premium. You get:',
    pdfAlbum: 'PDF albums come with Premium. You get:',
    sync: 'iCloud sync comes with Premium. You get:',
  },
  upgradeIntroduction: 'Pay once, and keep all of this for good:',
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
  loadingPrices: 'Getting prices…',
  unreachableTitle: 'Can’t reach the App Store',
  unreachableMessage: 'Check your connection, then try again to see the plans and prices.',
  purchaseLabels: {
    yearly: (price: string) => `Subscribe for ${price} a year`,
    monthly: (price: string) => `Subscribe for ${price} a month`,
    lifetime: (price: string) => `Buy for ${price}`,
  },
  waitingForStore: 'Waiting for the App Store…',
  pending: 'Waiting for approval. Premium starts as soon as the purchase is approved.',
  renewalTerms:
    'Subscriptions renew until you cancel.\nIf Premium ends, every drawing stays yours.',
  lifetimeTerms: 'One payment. Nothing renews.',
  terms: 'Terms',
  successHeading: 'Welcome to Premium',
  successMessage: 'Thank you! All of this is now yours:',
  cancelSubscription:
    'Your subscription doesn’t end by itself. Cancel it now so you aren’t charged again.',
  manageSubscription: 'Manage subscription',
};

export const premiumSettingsStrings = {
  formatFreeUsage: (usedCount: number, limit: number) =>
    usedCount < limit
      ? `${usedCount} of ${limit} free pages used`
      : `No free pages left. ${DRAWINGS_KEPT}`,
  formatActiveUntil: (date: string) => `Active until ${date}`,
  manage: 'Manage',
  lifetimeStatus: 'Yours for good',
  switchToLifetime: 'Switch to Lifetime',
};

export const accessNoticeStrings = {
  formatRemainingPages: (count: number) => `${formatCount(count, 'free page')} left`,
  full: 'No free pages left',
  fullDetail: DRAWINGS_KEPT,
  readOnly: 'Read-only. The free plan includes one sketchbook.',
};
