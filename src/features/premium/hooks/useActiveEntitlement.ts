import type { Entitlement } from '@/lib/database/schema/local';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { findActiveEntitlement } from '../services/entitlement';

/** Returns null without Premium, and undefined while loading. */
export function useActiveEntitlement(): Entitlement | null | undefined {
  return useDatabaseQuery({
    queryKey: ['entitlement'],
    dependencies: [{ table: 'entitlement' }],
    read: findActiveEntitlement,
  });
}
