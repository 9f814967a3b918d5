import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit/promise';

import { entitlement } from '@/lib/database/schema/local';
import type { ReadContext } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { getPremiumStatus, mergeEntitlements, type PremiumStatus } from '../utils/entitlementRules';

export type BillingServices = Pick<Services, 'billing' | 'database'>;

const STORE_TIMEOUT_MS = 10_000;

// Without it, a slow response from before a purchase could overwrite the response after it.
const refreshMutex = new Mutex();

export async function readPremiumStatus({ db, now }: ReadContext): Promise<PremiumStatus> {
  const [row] = await db.select().from(entitlement);
  return getPremiumStatus(row, now);
}

/**
 * Merges the store's purchases into the stored entitlement. A failure or a timeout counts as an
 * empty reply. Resolves to whether Premium is active, and rejects only if the database fails.
 */
export function refreshEntitlement({ billing, database }: BillingServices): Promise<boolean> {
  return refreshMutex.runExclusive(async () => {
    const reported = await withTimeout(() => billing.getEntitlements(), STORE_TIMEOUT_MS).catch(
      () => [],
    );

    return database.write(async (transaction) => {
      if (reported.length > 0) {
        const fields = mergeEntitlements(await readPremiumStatus(transaction), reported);
        await transaction.db
          .update(entitlement)
          .set({ ...fields, lastVerifiedAt: transaction.now });
      }
      // An unchanged row is reported too, because its `expiresAt` may have passed.
      transaction.reportChange({ table: 'entitlement' });
      return (await readPremiumStatus(transaction)).isActive;
    });
  });
}
