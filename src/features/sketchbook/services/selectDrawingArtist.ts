import { findRecord } from '@/lib/database/records';
import { updateSettings } from '@/lib/database/settings';
import type { Services } from '@/lib/services/types';

/** Makes the artist of `drawingId` active. Returns false if no sketchbook has that drawing. */
export function selectDrawingArtist({ database }: Services, drawingId: string): Promise<boolean> {
  return database.write(async (transaction) => {
    const drawing = await findRecord(transaction, 'drawings', drawingId);
    if (!drawing || drawing.deleted) return false;

    const artist = await findRecord(transaction, 'artists', drawing.artistId);
    if (!artist || artist.deleted) return false;

    await updateSettings(transaction, { activeArtistId: artist.id });
    return true;
  });
}
