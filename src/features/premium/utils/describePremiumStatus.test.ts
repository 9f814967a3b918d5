import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { millisecondsInDay } from 'date-fns/constants';

import { readPremiumStatus, refreshEntitlement } from '../services/entitlement';
import { purchasePremium } from '../services/purchases';
import { describePremiumStatus } from './describePremiumStatus';

const FREE_ROW = { title: 'Get Premium', subtitle: '12 of 30 free pages used' };

let services: TestServices;
let storeKit: TestServices['billing']['storeKit'];

beforeEach(() => {
  services = createTestServices();
  storeKit = services.billing.storeKit;
});

async function readRows(artistCount = 1) {
  await refreshEntitlement(services);
  const status = await services.database.read(readPremiumStatus);
  return describePremiumStatus(status, { usedDrawingCount: 12, artistCount });
}

function advanceDays(dayCount: number) {
  services.clock.now += dayCount * millisecondsInDay;
}

test('the free plan shows its usage', async () => {
  expect(await readRows()).toMatchObject([FREE_ROW]);
});

test('the usage of several artists says that it counts all sketchbooks', async () => {
  expect(await readRows(2)).toMatchObject([
    { subtitle: '12 of 30 free pages used, across all sketchbooks' },
  ]);
});

describe('a purchase that needs approval', () => {
  beforeEach(async () => {
    storeKit.state.setState({ outcome: 'pending' });
    await purchasePremium(services, 'lifetime');
  });

  test('is shown as waiting', async () => {
    expect(await readRows()).toMatchObject([FREE_ROW, { title: 'Waiting for approval' }]);
  });

  test('stops waiting when it is approved', async () => {
    storeKit.approvePendingPurchase();

    expect(await readRows()).toMatchObject([{ title: 'Lifetime' }]);
  });

  test('stops waiting when the request expires after a day', async () => {
    advanceDays(1);

    expect(await readRows()).toMatchObject([FREE_ROW]);
  });
});

describe('a monthly subscription', () => {
  beforeEach(() => purchasePremium(services, 'monthly'));

  test('shows its renewal date', async () => {
    expect((await readRows())[0].subtitle).toBe('Renews on Jul 15, 2025');
  });

  test('shows its end date once it is cancelled', async () => {
    storeKit.cancelSubscription();

    expect((await readRows())[0].subtitle).toBe('Ends on Jul 15, 2025');
  });

  test('says when it ended', async () => {
    storeKit.cancelSubscription();
    advanceDays(45);

    expect(await readRows()).toMatchObject([{ title: 'Premium ended on Jul 15, 2025' }, FREE_ROW]);
  });

  test('is not called ended while the store cannot confirm its renewal', async () => {
    storeKit.state.setState({ outcome: 'unreachable' });
    advanceDays(45);

    expect((await readRows())[0].title).toBe('Premium is paused');
  });

  test.each([
    [0, 'Update your payment method to keep Premium.'],
    [20, 'Premium has ended. Update your payment method to get it back.'],
  ])('links to the payment methods %d days after a failed payment', async (dayCount, subtitle) => {
    storeKit.startGracePeriod();
    advanceDays(dayCount);

    expect((await readRows())[0]).toMatchObject({ subtitle, destination: 'paymentMethods' });
  });

  test('keeps its Manage link after a switch to Lifetime', async () => {
    await purchasePremium(services, 'lifetime');

    expect(await readRows()).toMatchObject([
      { title: 'Your subscription still renews', destination: 'subscriptions' },
      { title: 'Lifetime' },
    ]);
  });

  test('is hidden beside Lifetime once it is cancelled', async () => {
    await purchasePremium(services, 'lifetime');
    storeKit.cancelSubscription();

    expect(await readRows()).toMatchObject([{ title: 'Lifetime' }]);
  });
});
