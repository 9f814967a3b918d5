import { setImmediate } from 'node:timers/promises';

import { createTestServices } from '@dev/testing/createTestServices';

import { readPremiumStatus, refreshEntitlement } from './entitlement';

async function createOwner(productId = 'monthly') {
  const services = createTestServices();
  const { storeKit } = services.billing;
  storeKit.setOwnedProduct(productId);
  await refreshEntitlement(services);
  const { expiresAt } = await services.database.read(readPremiumStatus);
  return { services, storeKit, expiresAt };
}

afterEach(() => jest.useRealTimers());

test.each([
  [-1, true],
  [0, false],
])('%d ms after expiresAt, without a refresh, isActive is %s', async (offsetMs, isActive) => {
  const { services, expiresAt } = await createOwner();

  services.clock.now = expiresAt + offsetMs;

  expect(await services.database.read(readPremiumStatus)).toMatchObject({ isActive });
});

describe('Premium continues', () => {
  test.each(['monthly', 'lifetime'])('when the reply omits the %s purchase', async (productId) => {
    const { services, storeKit } = await createOwner(productId);
    storeKit.state.setState({ omitsTransactions: true });

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('when the reply omits Lifetime and lists an expired subscription', async () => {
    const { services, storeKit } = await createOwner('lifetime');
    storeKit.state.setState({ transactions: [], outcome: 'expired' });
    await services.billing.purchaseProduct('monthly');

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('while the store is unreachable', async () => {
    const { services, storeKit } = await createOwner();
    storeKit.state.setState({ outcome: 'unreachable' });

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('during a grace period', async () => {
    const { services, storeKit } = await createOwner();
    storeKit.startGracePeriod();

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('when an offline reply omits the grace period', async () => {
    const { services, storeKit } = await createOwner();
    storeKit.startGracePeriod();
    await refreshEntitlement(services);
    storeKit.state.setState({ outcome: 'unreachable' });

    expect(await refreshEntitlement(services)).toBe(true);
  });

  test('through a subscription when Lifetime is refunded', async () => {
    const { services, storeKit } = await createOwner('lifetime');
    storeKit.refundPurchases();
    await services.billing.purchaseProduct('monthly');

    await refreshEntitlement(services);

    expect(await services.database.read(readPremiumStatus)).toMatchObject({
      isActive: true,
      productId: 'monthly',
    });
  });
});

describe('Premium ends', () => {
  test('at expiresAt when the reply is empty', async () => {
    const { services, storeKit, expiresAt } = await createOwner();
    storeKit.state.setState({ omitsTransactions: true });
    services.clock.now = expiresAt;

    expect(await refreshEntitlement(services)).toBe(false);
  });

  test('when the store reports an expiry', async () => {
    const { services, storeKit } = await createOwner();
    storeKit.state.setState({ outcome: 'expired' });

    expect(await refreshEntitlement(services)).toBe(false);
  });

  test.each(['monthly', 'lifetime'])('when the %s purchase is refunded', async (productId) => {
    const { services, storeKit } = await createOwner(productId);
    storeKit.refundPurchases();

    expect(await refreshEntitlement(services)).toBe(false);
  });

  test('10 s into a store request that never completes', async () => {
    const { services, storeKit, expiresAt } = await createOwner();
    storeKit.state.setState({ isPaused: true });
    services.clock.now = expiresAt;
    jest.useFakeTimers();

    const refresh = refreshEntitlement(services);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await refresh).toBe(false);
  });
});

test('a slow earlier response does not overwrite a later one', async () => {
  const { services } = await createOwner();
  const expired = { productId: 'monthly', expiresAt: 0, isRevoked: false, renewal: 'cancelled' };
  jest.spyOn(services.billing, 'getEntitlements').mockReturnValueOnce(setImmediate([expired]));

  await Promise.all([refreshEntitlement(services), refreshEntitlement(services)]);

  expect(await services.database.read(readPremiumStatus)).toMatchObject({ isActive: true });
});
