import { z } from 'zod';

import { SYNCED_SHAPES } from '@/lib/database/syncedFields';

/** The preset that the form selects for a first artist. */
export const DEFAULT_AVATAR_REF = 'cat';

export const artistProfileSchema = z
  .object(SYNCED_SHAPES.artists)
  .pick({ birthday: true, avatarKind: true, avatarRef: true })
  .extend({ name: z.string().trim().min(1) });

export type ArtistProfile = z.infer<typeof artistProfileSchema>;
