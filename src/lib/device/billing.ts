import { requireStoreBillingModule } from '@modules/store-billing';

import { createStoreBilling } from '@/lib/billing/createStoreBilling';
import type { Billing } from '@/lib/services/billing';

export function createBilling(): Billing {
  return createStoreBilling(requireStoreBillingModule());
}
