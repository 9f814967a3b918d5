import type { QueryKey } from '@tanstack/react-query';

import type { Drawing } from '@/lib/database/schema/records';

export const lightingKeys = {
  previews: ({ id, corners, rotation }: Drawing): QueryKey => [
    'lighting',
    'previews',
    { id, corners, rotation },
  ],
};
