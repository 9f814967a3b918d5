import { and, eq, isNull } from 'drizzle-orm';
import { partition } from 'es-toolkit/array';

import { listArtists } from '@/features/artists';
import { appendToSketchbook, getDrawings, listDrawingIds } from '@/features/drawings';
import { updateRecord } from '@/lib/database/records';
import { type Artist, drawings } from '@/lib/database/schema/records';
import { readSettings, updateSettings } from '@/lib/database/settings';
import type { ReadContext, Transaction } from '@/lib/database/types';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

interface ImportedArtists {
  /** The artists that this device had before the import and that the source lacks. */
  localOnlyIds: string[];
  /** The artists that the import added. */
  addedIds: string[];
}

/** Deletes each local-only artist that has no drawings and the name of an added artist. */
export async function deleteEmptyDuplicateArtists(
  transaction: Transaction,
  { localOnlyIds, addedIds }: ImportedArtists,
): Promise<void> {
  const allArtists = await listArtists(transaction);
  const addedArtists = allArtists.filter(({ id }) => addedIds.includes(id));

  for (const artist of allArtists.filter(({ id }) => localOnlyIds.includes(id))) {
    const replacement = addedArtists.find((addedArtist) => hasSameName(addedArtist, artist));
    if (!replacement || (await hasDrawings(transaction, artist.id))) continue;

    await replaceArtist(transaction, artist, replacement);
  }
}

/**
 * Merges each artist outside `importedIds` into an imported artist who is the same child. Without
 * Premium, one of the two sketchbooks would be read-only.
 */
export async function mergeDuplicateArtists(
  transaction: Transaction,
  importedIds: string[],
): Promise<void> {
  const [importedArtists, localArtists] = partition(await listArtists(transaction), ({ id }) =>
    importedIds.includes(id),
  );

  for (const artist of localArtists) {
    const replacement = importedArtists.find((imported) => isSameChild(imported, artist));
    if (!replacement) continue;
    const ids = await listDrawingIds(transaction, artist.id);
    await appendToSketchbook(transaction, await getDrawings(transaction, ids), replacement.id);
    await replaceArtist(transaction, artist, replacement);
  }
}

async function replaceArtist(
  transaction: Transaction,
  artist: Artist,
  replacement: Artist,
): Promise<void> {
  // A tombstone, unlike a removed row, is restored if Capture is still adding to this artist.
  await updateRecord(transaction, 'artists', artist, { deleted: true });
  if (artist.birthday !== null && replacement.birthday === null) {
    await updateRecord(transaction, 'artists', replacement, { birthday: artist.birthday });
  }
  if (artist.id === (await readSettings(transaction)).activeArtistId) {
    await updateSettings(transaction, { activeArtistId: replacement.id });
  }
}

function isSameChild(first: Artist, second: Artist): boolean {
  const hasBothBirthdays = first.birthday !== null && second.birthday !== null;
  return hasSameName(first, second) && (!hasBothBirthdays || first.birthday === second.birthday);
}

function hasSameName(first: Artist, second: Artist): boolean {
  return normalizeSearchText(first.name) === normalizeSearchText(second.name);
}

/** Includes the drawings in Recently deleted. */
async function hasDrawings({ db }: ReadContext, artistId: string): Promise<boolean> {
  const condition = and(eq(drawings.artistId, artistId), isNull(drawings.purgedAt));
  return (await db.$count(drawings, condition)) > 0;
}
