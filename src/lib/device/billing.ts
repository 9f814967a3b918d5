import type { Billing } from '@/lib/services/billing';

export function createBilling(): Billing {
  throw new Error('PLACEHOLDER');
}
