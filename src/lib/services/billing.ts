export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface StoreEntitlement {
  productId: ProductId;
  /** Epoch milliseconds, including any grace period. Null for a lifetime purchase. */
  expiresAt: number | null;
}

export interface Billing {
  /** Resolves to null if nothing is owned. Rejects if the store is unreachable. */
  getCurrentEntitlement(): Promise<StoreEntitlement | null>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToEntitlement(listener: () => void): () => void;
}
