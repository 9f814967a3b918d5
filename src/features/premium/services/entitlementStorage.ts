import { type Entitlement, entitlement } from '@/lib/database/schema/local';
import type { Database, ReadContext } from '@/lib/database/types';
import type { StoreEntitlement } from '@/lib/services/billing';

export async function readEntitlement({ sql }: ReadContext): Promise<Entitlement> {
  const [row] = await sql.select().from(entitlement);
  return row;
}

export function saveEntitlement(
  database: Database,
  storeEntitlement: StoreEntitlement | null,
): Promise<void> {
  return database.write(async ({ sql, now, reportChange }) => {
    await sql.update(entitlement).set({
      premium: storeEntitlement !== null,
      productId: storeEntitlement?.productId ?? null,
      expiresAt: storeEntitlement?.expiresAt ?? null,
      lastVerifiedAt: now,
    });
    reportChange({ table: 'entitlement' });
  });
}
