import { formatCount } from './common';

export const premiumStrings = {
  title: 'Premium',
  getPremium: 'Get Premium',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  restored: 'Premium is restored.',
  nothingToRestore: 'No Premium purchase was found for this Apple Account.',
  restoreFailed: 'Your purchases couldn’t be restored. Check your connection and try again.',
  purchaseFailed: 'The purchase didn’t go through. Check your connection and try again.',
  purchaseUnconfirmed: 'The App Store hasn’t confirmed Premium yet. Try Restore purchases.',
  productTitles: { yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime' },
  productPeriods: {
    yearly: 'Renews every year',
    monthly: 'Renews every month',
    lifetime: 'Pay once',
  },
};

export const paywallStrings = {
  heading: 'Room for every drawing',
  reasons: {
    additionalArtist: 'Another little artist?',
    readOnlyArtist: 'This sketchbook is read-only for now.',
    voiceNote: 'Keep their voice with the drawing.',
    pdfAlbum: 'Turn the sketchbook into an album.',
    sync: 'See every page on every device.',
  },
  formatLimitReason: (limit: number) => `Your ${limit} free pages are full.`,
  benefitsIntroduction: 'Premium adds:',
  upgradeIntroduction: 'Pay once, and keep all of this for good:',
  benefits: {
    drawings: 'Unlimited drawings',
    artists: 'A sketchbook for each child',
    voiceNotes: 'Voice notes, in their own words',
    sync: 'iCloud sync for your iPhone and iPad',
    albums: 'PDF albums to print or send',
  },
  plans: 'Plans',
  loadingPrices: 'Getting prices…',
  unreachableTitle: 'Can’t reach the App Store',
  unreachableMessage: 'Check your connection, then try again to see the plans and prices.',
  purchaseLabels: {
    yearly: (price: string) => `Subscribe for ${price} a year`,
    monthly: (price: string) => `Subscribe for ${price} a month`,
    lifetime: (price: string) => `Buy for ${price}`,
  },
  purchasing: 'Waiting for the App Store…',
  pending: 'Waiting for approval. Premium starts as soon as the purchase is approved.',
  reassurance: 'If Premium ends, every drawing stays yours.',
  renewalTerms: 'Subscriptions renew automatically until you cancel.',
  terms: 'Terms',
  privacy: 'Privacy',
  successHeading: 'Premium is on',
  successMessage: 'Thank you! There’s room for every drawing now.',
  cancelSubscription:
    'Your subscription doesn’t end by itself. Cancel it now so you aren’t charged again.',
  manageSubscription: 'Manage subscription',
  continue: 'Continue',
};

export const premiumSettingsStrings = {
  formatFreeUsage: (usedCount: number, limit: number) => `${usedCount} of ${limit} free pages used`,
  formatActiveUntil: (date: string) => `Active until ${date}`,
  manage: 'Manage',
  lifetimeStatus: 'Yours for good',
  switchToLifetime: 'Switch to Lifetime',
};

export const accessNoticeStrings = {
  formatRemainingPages: (count: number) => `${formatCount(count, 'free page')} left`,
  full: 'No free pages left',
  readOnly: 'Read-only. The free plan includes one sketchbook.',
};
