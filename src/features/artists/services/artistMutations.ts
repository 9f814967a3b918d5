import { assertCanAddArtist, assertCanEditArtist, readAccess } from '@/features/premium';
import { insertRecord, updateRecord, writeArtistTombstone } from '@/lib/database/records';
import type { Artist } from '@/lib/database/schema/records';
import { updateSettings } from '@/lib/database/settings';
import type { ReadContext } from '@/lib/database/types';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import { deleteUnusedDocuments } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { artistStrings } from '@/shared/strings/artists';

import { type ArtistProfile, artistProfileSchema } from '../schema';
import { findDeletionBlocker, getArtist } from './artistQueries';
import { type PendingPhoto, stagePhoto } from './avatarPhotos';
import { preserveDrawnAges } from './preserveDrawnAges';

/** Creates an artist and makes them the active artist. */
export async function createArtist(
  services: Services,
  profile: ArtistProfile,
  photo: PendingPhoto | null = null,
): Promise<Artist> {
  return commitWithFiles(services, await stagePhoto(services, photo), async (transaction) => {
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

export async function updateArtist(
  services: Services,
  id: string,
  changes: Partial<ArtistProfile>,
  photo: PendingPhoto | null = null,
): Promise<void> {
  const fields = artistProfileSchema.partial().parse(changes);
  const stagedFiles = await stagePhoto(services, photo);
  const previous = await commitWithFiles(services, stagedFiles, async (transaction) => {
    const artist = await getEditableArtist(transaction, id);
    await updateRecord(transaction, 'artists', artist, fields);
    if (fields.birthday) await preserveDrawnAges(transaction, artist, fields.birthday);
    return artist;
  });

  const isAvatarReplaced = 'avatarRef' in fields && fields.avatarRef !== previous.avatarRef;
  if (isAvatarReplaced && previous.avatarKind === 'photo') {
    await deleteUnusedDocuments(services.files, [previous.avatarRef]);
  }
}

/** Leaves the artist's drawings in Recently deleted. Undeleting gives them to another artist. */
export async function deleteArtist(services: Services, id: string): Promise<void> {
  const { avatarKind, avatarRef } = await services.database.write(async (transaction) => {
    const artist = await getEditableArtist(transaction, id);
    const blocker = await findDeletionBlocker(transaction, id);
    if (blocker) {
      throw new UserFacingError(
        `artist ${id} cannot be deleted: ${blocker}`,
        artistStrings.deletionBlockers[blocker],
      );
    }
    await writeArtistTombstone(transaction, artist);
    return artist;
  });

  if (avatarKind === 'photo') await deleteUnusedDocuments(services.files, [avatarRef]);
}

export function setActiveArtist({ database }: Services, activeArtistId: string): Promise<void> {
  return database.write((transaction) => updateSettings(transaction, { activeArtistId }));
}

async function getEditableArtist(context: ReadContext, id: string): Promise<Artist> {
  const artist = await getArtist(context, id);
  assertCanEditArtist(await readAccess(context), id);
  return artist;
}
