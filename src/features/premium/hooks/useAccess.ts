import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { premiumQueryKeys } from '../queryKeys';
import { readPremiumStatus } from '../services/entitlement';
import { readAccess } from '../services/readAccess';
import { type Access, canEditArtist } from '../utils/accessRules';
import type { PremiumStatus } from '../utils/entitlementRules';

export function usePremiumStatus(): PremiumStatus | undefined {
  return useDatabaseQuery({
    queryKey: premiumQueryKeys.status,
    dependencies: [{ table: 'entitlement' }],
    read: readPremiumStatus,
  });
}

export function useAccess(): Access | undefined {
  return useDatabaseQuery({
    queryKey: premiumQueryKeys.access,
    dependencies: [
      { table: 'entitlement' },
      { table: 'drawings', fields: ['deleted'] },
      { table: 'artists', fields: ['deleted', 'createdAt'] },
    ],
    read: readAccess,
  });
}

/** Returns false while the access loads, which avoids a flash. Each write checks the rule itself. */
export function useIsArtistReadOnly(artistId: string): boolean {
  const access = useAccess();
  return access !== undefined && !canEditArtist(access, artistId);
}
