import { z } from 'zod';

import { SYNCED_SHAPES } from '@/lib/database/syncedFields';

export const artistProfileSchema = z
  .object(SYNCED_SHAPES.artists)
  .pick({ birthday: true, avatarKind: true, avatarRef: true })
  .extend({ name: z.string().trim().min(1) });

export type ArtistProfile = z.infer<typeof artistProfileSchema>;
