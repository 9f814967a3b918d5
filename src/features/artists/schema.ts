import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

export const artistProfileSchema = z.object({
  name: z.string().trim().min(1),
  birthday: z.iso.date().nullable(),
  avatarKind: z.enum(['preset', 'photo']),
  avatarRef: z.string().min(1),
});

export type ArtistProfile = z.infer<typeof artistProfileSchema>;
