/** In the order in which the Paywall lists them. */
export const PRODUCT_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The price in the storefront's currency and format. */
  displayPrice: string;
}

export interface StoreEntitlement {
  productId: ProductId;
  /** Epoch milliseconds, including any grace period. Null for a lifetime purchase. */
  expiresAt: number | null;
}

/** A `pending` purchase awaits approval, which `subscribeToEntitlement` reports. */
export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

/** The App Store. Every asynchronous method rejects if the store is unreachable. */
export interface Billing {
  /** Omits the products that the storefront does not sell. */
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  /** Prompts for sign-in, then downloads the account's transactions. */
  restorePurchases(): Promise<'success' | 'cancelled'>;
  /** Resolves to null if nothing is owned. */
  getCurrentEntitlement(): Promise<StoreEntitlement | null>;
  /**
   * Calls `listener` after an approval, renewal, refund or purchase on another device, but not at
   * expiry. Returns the function that unsubscribes it.
   */
  subscribeToEntitlement(listener: () => void): () => void;
}
