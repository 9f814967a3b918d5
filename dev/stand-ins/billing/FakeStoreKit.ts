import type {
  StoreBillingModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@modules/store-billing';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { unionBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { StoreApi } from 'zustand/vanilla';

import { STORE_IDENTIFIERS } from '@/lib/billing/createStoreBilling';
import type { ProductId, PurchaseOutcome } from '@/lib/services/billing';

/**
 * The first three are the result of a purchase. `unreachable` leaves only the cached transactions,
 * and `expired` reports every subscription as ended, a new one included.
 */
export const STORE_OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'unreachable',
  'expired',
] as const;

const GRACE_PERIOD_DAY_COUNT = 16;

const RENEWING = { willAutoRenew: true, isInBillingRetry: false };
const CANCELLED = { willAutoRenew: false, isInBillingRetry: false };

const CATALOG = [
  { identifier: STORE_IDENTIFIERS.lifetime, price: 49.99, monthCount: null },
  { identifier: STORE_IDENTIFIERS.monthly, price: 2.99, monthCount: 1 },
  { identifier: STORE_IDENTIFIERS.yearly, price: 19.99, monthCount: 12 },
];

interface FakeStoreState {
  outcome: (typeof STORE_OUTCOMES)[number];
  /** Suspends every request until it is false again. */
  isPaused: boolean;
  /** Reports no transaction, as StoreKit does when it cannot load or verify them. */
  omitsTransactions: boolean;
  /** This device's last transaction of each product. */
  transactions: StoreKitTransaction[];
  /** The account's transactions that reach this device only through `syncTransactions`. */
  unsyncedTransactions: StoreKitTransaction[];
  pendingIdentifier: string | null;
}

export const INITIAL_STORE_STATE: FakeStoreState = {
  outcome: 'success',
  isPaused: false,
  omitsTransactions: false,
  transactions: [],
  unsyncedTransactions: [],
  pendingIdentifier: null,
};

/** Replaces modules/store-billing in the preview and in Jest. */
export class FakeStoreKit implements StoreBillingModule {
  readonly state: StoreApi<FakeStoreState>;
  private readonly getCurrentTime: () => number;
  private readonly listeners = new Set<() => void>();

  constructor(state: StoreApi<FakeStoreState>, getCurrentTime: () => number) {
    this.state = state;
    this.getCurrentTime = getCurrentTime;
    state.subscribe(({ outcome }, previousState) => {
      if (outcome !== previousState.outcome) this.notifyListeners();
    });
  }

  async getProducts(identifiers: string[]): Promise<StoreKitProduct[]> {
    await this.waitForServer();
    return CATALOG.filter(({ identifier }) => identifiers.includes(identifier)).map(
      ({ identifier, price }) => ({ identifier, price, displayPrice: `$${price}` }),
    );
  }

  async purchaseProduct(identifier: string): Promise<PurchaseOutcome> {
    const { outcome } = await this.waitForServer();
    if (outcome === 'cancelled') return 'cancelled';
    if (outcome === 'pending') {
      this.state.setState({ pendingIdentifier: identifier });
      return 'pending';
    }
    this.saveTransactions([this.createTransaction(identifier)]);
    return 'success';
  }

  async syncTransactions(): Promise<'success' | 'cancelled'> {
    const { outcome, unsyncedTransactions } = await this.waitForServer();
    if (outcome === 'cancelled') return 'cancelled';
    this.saveTransactions(unsyncedTransactions);
    this.state.setState({ unsyncedTransactions: [] });
    return 'success';
  }

  async getLatestTransactions(identifiers: string[]): Promise<StoreKitTransaction[]> {
    const { outcome, omitsTransactions } = await this.waitWhilePaused();
    if (omitsTransactions) return [];
    return this.listTransactions()
      .filter(({ productIdentifier }) => identifiers.includes(productIdentifier))
      .map((transaction) =>
        outcome === 'unreachable' ? omit(transaction, ['renewalInfo']) : transaction,
      );
  }

  addListener(_eventName: 'onTransactionUpdate', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  // The remaining public methods are for tests and the control panel.

  hasActivePurchase(): boolean {
    return this.listTransactions().some((transaction) => this.isActive(transaction));
  }

  /** Resets the store to a reachable one, ends every purchase, and then adds `productId`. */
  setOwnedProduct(productId: ProductId | null): void {
    const transactions = this.listTransactions().map((transaction) =>
      this.endPurchase(transaction),
    );
    this.state.setState({ ...INITIAL_STORE_STATE, transactions });
    if (productId) this.saveTransactions([this.createTransaction(STORE_IDENTIFIERS[productId])]);
    this.notifyListeners();
  }

  addRestorablePurchase(productId: ProductId): void {
    const transaction = this.createTransaction(STORE_IDENTIFIERS[productId]);
    this.state.setState({ unsyncedTransactions: [transaction] });
  }

  approvePendingPurchase(): void {
    const { pendingIdentifier } = this.state.getState();
    if (pendingIdentifier === null) throw new Error('no purchase is pending');
    this.saveTransactions([this.createTransaction(pendingIdentifier)]);
    this.state.setState({ pendingIdentifier: null });
    this.notifyListeners();
  }

  /** Turns renewal off. This creates no transaction, so StoreKit sends no event. */
  cancelSubscription(): void {
    this.saveTransactions([{ ...this.getActiveSubscription(), renewalInfo: CANCELLED }]);
  }

  /** Ends the subscription's paid period now, as a failed renewal does. StoreKit sends no event. */
  startGracePeriod(): void {
    const now = this.getCurrentTime();
    const gracePeriodExpiresAt = addDays(now, GRACE_PERIOD_DAY_COUNT).getTime();
    const renewalInfo = { willAutoRenew: true, isInBillingRetry: true, gracePeriodExpiresAt };
    this.saveTransactions([{ ...this.getActiveSubscription(), expiresAt: now, renewalInfo }]);
  }

  refundPurchases(): void {
    const revokedAt = this.getCurrentTime();
    this.saveTransactions(
      this.listTransactions().map((transaction) => ({ ...transaction, revokedAt })),
    );
    this.notifyListeners();
  }

  private async waitForServer(): Promise<FakeStoreState> {
    const state = await this.waitWhilePaused();
    if (state.outcome === 'unreachable') throw new Error('store is unreachable');
    return state;
  }

  private async waitWhilePaused(): Promise<FakeStoreState> {
    while (this.state.getState().isPaused) await this.waitForStateChange();
    return this.state.getState();
  }

  private waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private createTransaction(productIdentifier: string): StoreKitTransaction {
    const product = CATALOG.find(({ identifier }) => identifier === productIdentifier);
    if (!product) throw new Error(`no product has identifier ${productIdentifier}`);
    if (product.monthCount === null) return { productIdentifier };
    const expiresAt = addMonths(this.getCurrentTime(), product.monthCount).getTime();
    return { productIdentifier, expiresAt, renewalInfo: RENEWING };
  }

  private listTransactions(): StoreKitTransaction[] {
    const { outcome, transactions } = this.state.getState();
    return transactions.map((transaction) =>
      outcome === 'expired' && transaction.expiresAt ? this.endPurchase(transaction) : transaction,
    );
  }

  private saveTransactions(newTransactions: StoreKitTransaction[]): void {
    this.state.setState(({ transactions }) => ({
      transactions: unionBy(
        newTransactions,
        transactions,
        ({ productIdentifier }) => productIdentifier,
      ),
    }));
  }

  private getActiveSubscription(): StoreKitTransaction {
    const subscription = this.listTransactions().find(
      (transaction) => transaction.expiresAt && this.isActive(transaction),
    );
    if (!subscription) throw new Error('no subscription is active');
    return subscription;
  }

  private isActive({ expiresAt = Infinity, revokedAt }: StoreKitTransaction): boolean {
    return revokedAt === undefined && this.getCurrentTime() < expiresAt;
  }

  /** Returns a subscription as expired, and a lifetime purchase as refunded. */
  private endPurchase(transaction: StoreKitTransaction): StoreKitTransaction {
    const now = this.getCurrentTime();
    return transaction.expiresAt
      ? { ...transaction, expiresAt: Math.min(transaction.expiresAt, now), renewalInfo: CANCELLED }
      : { ...transaction, revokedAt: now };
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
