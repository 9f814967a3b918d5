import type { QueryKey } from '@tanstack/react-query';

import type { Drawing } from '@/lib/database/schema/records';

export const lightingQueryKeys = {
  previews: ({ id, corners, rotation }: Drawing): QueryKey => [
    'lighting',
    'previews',
    { id, corners, rotation },
  ],
};
