/** In the order in which the Paywall lists them. */
export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The amount in the storefront's currency. */
  price: number;
  /** `price` in the storefront's format. */
  displayPrice: string;
}

/** What the App Store does, or tried to do, at the end of a subscription's period. */
export type Renewal = 'renewing' | 'cancelled' | 'paymentFailed';

export interface StoreEntitlement {
  productId: ProductId;
  /**
   * The end of the paid period or of the grace period, or the time of a refund, in epoch
   * milliseconds. Null for a lifetime purchase that was not refunded.
   */
  expiresAt: number | null;
  isRevoked: boolean;
  /** Null for a lifetime purchase, and if the store did not report it. */
  renewal: Renewal | null;
}

/** A `pending` purchase awaits approval, which `subscribeToEntitlement` reports. */
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

/** The App Store. The first three methods reject if it is unreachable. */
export interface Billing {
  /** Omits the products that the storefront does not sell. */
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  /** Prompts for sign-in, then downloads the account's transactions. */
  restorePurchases(): Promise<'success' | 'cancelled'>;
  /** Lists the last purchase of each product, even an ended one. A valid one can be missing. */
  getEntitlements(): Promise<StoreEntitlement[]>;
  /**
   * Calls `listener` after an approval, renewal, refund or purchase on another device, but not at
   * expiry. Returns the function that unsubscribes it.
   */
  subscribeToEntitlement(listener: () => void): () => void;
}
