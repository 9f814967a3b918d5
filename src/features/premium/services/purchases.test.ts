import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import { readPremiumStatus, refreshEntitlement } from './entitlement';
import { purchasePremium, restorePurchases } from './purchases';

let services: TestServices;
let storeKit: TestServices['billing']['storeKit'];

beforeEach(() => {
  services = createTestServices();
  storeKit = services.billing.storeKit;
});

async function readActiveProductId() {
  const { isActive, productId } = await services.database.read(readPremiumStatus);
  return isActive ? productId : null;
}

describe('purchasePremium', () => {
  test.each(['monthly', 'yearly', 'lifetime'] as const)(
    'stores the %s entitlement',
    async (productId) => {
      expect(await purchasePremium(services, productId)).toBe('success');
      expect(await readActiveProductId()).toBe(productId);
    },
  );

  test.each(['cancelled', 'pending'] as const)(
    'grants nothing for a %s purchase',
    async (outcome) => {
      storeKit.state.setState({ outcome });

      expect(await purchasePremium(services, 'yearly')).toBe(outcome);
      expect(await readActiveProductId()).toBeNull();
    },
  );

  test('a pending purchase grants Premium at the refresh after its approval', async () => {
    storeKit.state.setState({ outcome: 'pending' });
    await purchasePremium(services, 'yearly');

    storeKit.approvePendingPurchase();

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('rejects with a user message if the store is unreachable', async () => {
    storeKit.state.setState({ outcome: 'unreachable' });

    await expect(purchasePremium(services, 'yearly')).rejects.toMatchObject({
      userMessage: 'The purchase didn’t go through. Check your connection and try again.',
    });
  });

  test('rejects a purchase whose transaction has already expired', async () => {
    storeKit.state.setState({ outcome: 'expired' });

    await expect(purchasePremium(services, 'yearly')).rejects.toThrow('no entitlement is active');
  });
});

describe('restorePurchases', () => {
  test('stores a purchase from another device', async () => {
    storeKit.addRestorablePurchase('lifetime');

    expect(await restorePurchases(services)).toBe('success');
    expect(await readActiveProductId()).toBe('lifetime');
  });

  test('reports an account that has no purchase', async () => {
    expect(await restorePurchases(services)).toBe('noPurchaseFound');
  });

  test('keeps Premium if the store is unreachable', async () => {
    await setTestPremium(services, true);
    storeKit.state.setState({ outcome: 'unreachable' });

    await expect(restorePurchases(services)).rejects.toThrow('failed to restore purchases');
    expect(await readActiveProductId()).toBe('lifetime');
  });

  test('keeps Premium if the sign-in is cancelled', async () => {
    await setTestPremium(services, true);
    storeKit.state.setState({ outcome: 'cancelled', transactions: [] });

    expect(await restorePurchases(services)).toBe('cancelled');
    expect(await readActiveProductId()).toBe('lifetime');
  });
});
