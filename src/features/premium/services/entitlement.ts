import { Mutex } from 'async-mutex';

import { type Entitlement, entitlement } from '@/lib/database/schema/local';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { isEntitlementActive } from '../accessRules';

export type BillingServices = Pick<Services, 'billing' | 'database'>;

// Without it, a slow response from before a purchase could overwrite the response after it.
const refreshMutex = new Mutex();

/** Returns the stored entitlement, or null if there is none or it has expired. */
export async function findActiveEntitlement({ db, now }: ReadContext): Promise<Entitlement | null> {
  const [row] = await db.select().from(entitlement);
  return isEntitlementActive(row, now) ? row : null;
}

/**
 * Stores the store's current entitlement, or keeps the last verified one if the store is
 * unreachable. Resolves to whether Premium is active, and rejects only if the database fails.
 */
export function refreshEntitlement({ billing, database }: BillingServices): Promise<boolean> {
  return refreshMutex.runExclusive(async () => {
    const [response] = await Promise.allSettled([billing.getCurrentEntitlement()]);

    return database.write(async (transaction) => {
      if (response.status === 'fulfilled') {
        await transaction.db.update(entitlement).set({
          premium: response.value !== null,
          productId: response.value?.productId ?? null,
          expiresAt: response.value?.expiresAt ?? null,
          lastVerifiedAt: transaction.now,
        });
      }
      // An unchanged row is reported too, because its `expiresAt` may have passed.
      transaction.reportChange({ table: 'entitlement' });
      return (await findActiveEntitlement(transaction)) !== null;
    });
  });
}
