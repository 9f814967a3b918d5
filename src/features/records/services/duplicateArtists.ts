import { eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { DEFAULT_AVATAR_REF, getArtist, preserveDrawnAges } from '@/features/artists';
import { appendToSketchbook, type DrawingChange, listUnpurgedDrawings } from '@/features/drawings';
import { updateRecord, writeArtistTombstone } from '@/lib/database/records';
import { type Artist, artists } from '@/lib/database/schema/records';
import { readSettings, updateSettings } from '@/lib/database/settings';
import { getFieldTimestamp, getLatestTimestamp, SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { ReadContext, Transaction } from '@/lib/database/types';

export interface ArtistMerge {
  /** The two artists as they were before the merge. */
  source: Artist;
  target: Artist;
  /** The fields that `target` received from `source`. */
  inheritedFields: Partial<Pick<Artist, 'birthday' | 'avatarKind' | 'avatarRef'>>;
  drawingChanges: DrawingChange[];
}

/**
 * Merges each artist that iCloud or a backup lacks into the same child among its `importedIds`.
 * That child must have reached this device later: an artist who was added beside an existing one of
 * the same name is another child. An emptied placeholder is merged into any such artist.
 */
export async function mergeDuplicateArtists(
  transaction: Transaction,
  importedIds: string[],
): Promise<void> {
  const artistsByArrival = await transaction.db
    .select()
    .from(artists)
    .where(eq(artists.deleted, false))
    .orderBy(sql`rowid`);

  for (const [index, artist] of artistsByArrival.entries()) {
    if (importedIds.includes(artist.id)) continue;
    const isUnused = await isEmptyPlaceholder(transaction, artist);
    const target = artistsByArrival
      .slice(index + 1)
      .find((later) => importedIds.includes(later.id) && (isUnused || isSameChild(artist, later)));
    if (target) await mergeArtists(transaction, artist.id, target.id);
  }
}

/**
 * Appends the drawings of `sourceId` to the sketchbook of `targetId`, and deletes the source. The
 * target gets the newer avatar, and the source's birthday if it has none. Checks no access rule.
 */
export async function mergeArtists(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<ArtistMerge> {
  const source = await getUndeletedArtist(transaction, sourceId);
  const target = await getUndeletedArtist(transaction, targetId);
  const inheritedFields = {
    ...(target.birthday === null && source.birthday !== null && pick(source, ['birthday'])),
    ...(hasNewerAvatar(source, target) && pick(source, ['avatarKind', 'avatarRef'])),
  };
  if (Object.keys(inheritedFields).length > 0) {
    await updateRecord(transaction, 'artists', target, inheritedFields);
  }

  if (target.birthday !== null) await preserveDrawnAges(transaction, source, target.birthday);
  const movedDrawings = await listUnpurgedDrawings(transaction, sourceId);
  const drawingChanges = await appendToSketchbook(transaction, movedDrawings, targetId);
  await writeArtistTombstone(transaction, source);
  if ((await readSettings(transaction)).activeArtistId === sourceId) {
    await updateSettings(transaction, { activeArtistId: targetId });
  }
  return { source, target, inheritedFields, drawingChanges };
}

async function getUndeletedArtist(context: ReadContext, id: string): Promise<Artist> {
  const artist = await getArtist(context, id);
  if (artist.deleted) throw new Error(`artist ${id} is deleted`);
  return artist;
}

/** A placeholder, such as "Recovered", is an artist that the user neither created nor edited. */
async function isEmptyPlaceholder(context: ReadContext, artist: Artist): Promise<boolean> {
  if (getLatestTimestamp(artist, SYNCED_FIELDS.artists) > 0) return false;
  return (await listUnpurgedDrawings(context, artist.id)).length === 0;
}

/** Ignores only case. In some languages an accent alone distinguishes two siblings' names. */
function isSameChild(first: Artist, second: Artist): boolean {
  const hasSameName = first.name.localeCompare(second.name, 'en', { sensitivity: 'accent' }) === 0;
  const hasBothBirthdays = first.birthday !== null && second.birthday !== null;
  return hasSameName && (!hasBothBirthdays || first.birthday === second.birthday);
}

function hasNewerAvatar(first: Artist, second: Artist): boolean {
  return getAvatarSelectionTime(first) > getAvatarSelectionTime(second);
}

/** The form preselects the default preset, so it is older than any avatar that was chosen. */
function getAvatarSelectionTime(artist: Artist): number {
  return artist.avatarRef === DEFAULT_AVATAR_REF ? 0 : getFieldTimestamp(artist, 'avatarRef');
}
