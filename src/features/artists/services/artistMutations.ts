import { assertCanAddArtist, readAccess } from '@/features/premium';
import { insertRecord } from '@/lib/database/records';
import type { Artist } from '@/lib/database/schema/records';
import { updateSettings } from '@/lib/database/settings';
import type { Services } from '@/lib/services/types';

import { type ArtistProfile, artistProfileSchema } from '../schema';

/** Creates an artist and makes them the active artist. */
export function createArtist(services: Services, profile: ArtistProfile): Promise<Artist> {
  return services.database.write(async (transaction) => {
    assertCanAddArtist(await readAccess(transaction));
    const artist = await insertRecord(transaction, 'artists', {
      ...artistProfileSchema.parse(profile),
      id: services.createId(),
      createdAt: transaction.now,
      deleted: false,
    });
    await updateSettings(transaction, { activeArtistId: artist.id });
    return artist;
  });
}

export function setActiveArtist({ database }: Services, activeArtistId: string): Promise<void> {
  return database.write((transaction) => updateSettings(transaction, { activeArtistId }));
}
