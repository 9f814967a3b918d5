import { setImmediate } from 'node:timers/promises';

import { createTestServices } from '@dev/testing/createTestServices';

import { findActiveEntitlement, refreshEntitlement } from './entitlement';

async function createSubscriber() {
  const services = createTestServices();
  const { storeKit } = services.billing;
  storeKit.setOwnedProduct('monthly');
  await refreshEntitlement(services);
  const entitlement = (await services.database.read(findActiveEntitlement))!;
  return { services, storeKit, entitlement };
}

test('the entitlement ends at expiresAt without a refresh', async () => {
  const { services, entitlement } = await createSubscriber();

  services.clock.now = entitlement.expiresAt! - 1;
  expect(await services.database.read(findActiveEntitlement)).toEqual(entitlement);
  services.clock.now = entitlement.expiresAt!;
  expect(await services.database.read(findActiveEntitlement)).toBeNull();
});

test('an unreachable store leaves the last verified entitlement unchanged', async () => {
  const { services, storeKit, entitlement } = await createSubscriber();
  storeKit.state.setState({ outcome: 'unreachable' });

  await refreshEntitlement(services);

  expect(await services.database.read(findActiveEntitlement)).toEqual(entitlement);
});

test('an unreachable store does not extend Premium past expiresAt', async () => {
  const { services, storeKit, entitlement } = await createSubscriber();
  storeKit.state.setState({ outcome: 'unreachable' });
  services.clock.now = entitlement.expiresAt!;

  expect(await refreshEntitlement(services)).toBe(false);
});

test('an expired subscription ends Premium', async () => {
  const { services, storeKit } = await createSubscriber();
  storeKit.state.setState({ outcome: 'expired' });

  expect(await refreshEntitlement(services)).toBe(false);
});

test('a refund ends Premium before expiresAt', async () => {
  const { services, storeKit } = await createSubscriber();
  storeKit.refundPurchases();

  expect(await refreshEntitlement(services)).toBe(false);
});

test('Premium continues during a grace period', async () => {
  const { services, storeKit } = await createSubscriber();
  storeKit.startGracePeriod();

  expect(await refreshEntitlement(services)).toBe(true);
});

test('a slow earlier response does not overwrite a later one', async () => {
  const { services } = await createSubscriber();
  jest.spyOn(services.billing, 'getCurrentEntitlement').mockReturnValueOnce(setImmediate(null));

  await Promise.all([refreshEntitlement(services), refreshEntitlement(services)]);

  expect(await services.database.read(findActiveEntitlement)).toMatchObject({
    productId: 'monthly',
  });
});
