import type {
  StoreBillingModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@modules/store-billing';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type { StoreApi } from 'zustand/vanilla';

import { STORE_IDENTIFIERS } from '@/lib/billing/createStoreBilling';
import type { ProductId, PurchaseOutcome } from '@/lib/services/billing';

/**
 * The first three are the result of a purchase. `unreachable` rejects every request, and `expired`
 * reports every subscription as ended, a new one included.
 */
export const STORE_OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'unreachable',
  'expired',
] as const;

const GRACE_PERIOD_DAY_COUNT = 16;

const CATALOG = [
  { identifier: STORE_IDENTIFIERS.lifetime, displayPrice: '$49.99', monthCount: null },
  { identifier: STORE_IDENTIFIERS.monthly, displayPrice: '$2.99', monthCount: 1 },
  { identifier: STORE_IDENTIFIERS.yearly, displayPrice: '$19.99', monthCount: 12 },
];

interface FakeStoreState {
  outcome: (typeof STORE_OUTCOMES)[number];
  /** Suspends every request until it is false again. */
  isPaused: boolean;
  /** The transactions that this device has. */
  transactions: StoreKitTransaction[];
  /** The account's transactions that reach this device only through `syncTransactions`. */
  unsyncedTransactions: StoreKitTransaction[];
  pendingIdentifier: string | null;
  gracePeriodEnd: number | null;
}

export const INITIAL_STORE_STATE: FakeStoreState = {
  outcome: 'success',
  isPaused: false,
  transactions: [],
  unsyncedTransactions: [],
  pendingIdentifier: null,
  gracePeriodEnd: null,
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
    await this.waitForResponse();
    return CATALOG.filter(({ identifier }) => identifiers.includes(identifier));
  }

  async purchaseProduct(identifier: string): Promise<PurchaseOutcome> {
    const { outcome } = await this.waitForResponse();
    if (outcome === 'cancelled') return 'cancelled';
    if (outcome === 'pending') {
      this.state.setState({ pendingIdentifier: identifier });
      return 'pending';
    }
    this.addTransaction(identifier);
    return 'success';
  }

  async syncTransactions(): Promise<'success' | 'cancelled'> {
    const { outcome, transactions, unsyncedTransactions } = await this.waitForResponse();
    if (outcome === 'cancelled') return 'cancelled';
    this.state.setState({
      transactions: [...transactions, ...unsyncedTransactions],
      unsyncedTransactions: [],
    });
    return 'success';
  }

  async getEntitledTransactions(): Promise<StoreKitTransaction[]> {
    await this.waitForResponse();
    return this.listEntitledTransactions();
  }

  async getGracePeriodEnd(): Promise<number | null> {
    return (await this.waitForResponse()).gracePeriodEnd;
  }

  addListener(_eventName: 'onTransactionUpdate', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  // The remaining public methods are for tests and the control panel.

  listEntitledTransactions(): StoreKitTransaction[] {
    const { outcome, transactions, gracePeriodEnd } = this.state.getState();
    const now = this.getCurrentTime();
    return transactions.filter(
      ({ expiresAt }) =>
        expiresAt === undefined || (outcome !== 'expired' && now < (gracePeriodEnd ?? expiresAt)),
    );
  }

  /** Resets the store to a reachable one whose account owns only `productId`, or nothing. */
  setOwnedProduct(productId: ProductId | null): void {
    const transactions = productId ? [this.createTransaction(STORE_IDENTIFIERS[productId])] : [];
    this.state.setState({ ...INITIAL_STORE_STATE, transactions });
    this.notifyListeners();
  }

  addRestorablePurchase(productId: ProductId): void {
    const transaction = this.createTransaction(STORE_IDENTIFIERS[productId]);
    this.state.setState({ unsyncedTransactions: [transaction] });
  }

  approvePendingPurchase(): void {
    const { pendingIdentifier } = this.state.getState();
    if (pendingIdentifier === null) throw new Error('no purchase is pending');
    this.addTransaction(pendingIdentifier);
    this.notifyListeners();
  }

  /** Ends the subscription's paid period now, as a failed renewal does. */
  startGracePeriod(): void {
    const subscription = this.listEntitledTransactions().find(({ expiresAt }) => expiresAt);
    if (!subscription) throw new Error('no subscription is active');
    const now = this.getCurrentTime();
    this.state.setState(({ transactions }) => ({
      transactions: transactions.map((transaction) =>
        transaction === subscription ? { ...transaction, expiresAt: now } : transaction,
      ),
      gracePeriodEnd: addDays(now, GRACE_PERIOD_DAY_COUNT).getTime(),
    }));
    this.notifyListeners();
  }

  refundPurchases(): void {
    this.state.setState({ transactions: [], gracePeriodEnd: null });
    this.notifyListeners();
  }

  private async waitForResponse(): Promise<FakeStoreState> {
    while (this.state.getState().isPaused) await this.waitForStateChange();
    if (this.state.getState().outcome === 'unreachable') throw new Error('store is unreachable');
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
    return { productIdentifier, expiresAt };
  }

  private addTransaction(productIdentifier: string): void {
    this.state.setState(({ transactions }) => ({
      transactions: [...transactions, this.createTransaction(productIdentifier)],
      pendingIdentifier: null,
      gracePeriodEnd: null,
    }));
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
