import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { type Access, canEditArtist } from '../accessRules';
import { readAccess } from '../services/readAccess';

export function useAccess(): Access | undefined {
  return useDatabaseQuery({
    queryKey: ['access'],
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
