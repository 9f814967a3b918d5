import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import type { Access } from '../accessRules';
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
