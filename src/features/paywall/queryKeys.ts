export const paywallQueryKeys = {
  products: ['paywall', 'products'],
  showcase: ['paywall', 'showcase'],
} as const;
