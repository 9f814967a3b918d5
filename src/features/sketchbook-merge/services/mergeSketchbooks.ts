import { pick } from 'es-toolkit/object';

import { getArtist, preserveDrawnAges } from '@/features/artists';
import { revertChanges } from '@/features/drawings';
import { type ArtistMerge, mergeArtists } from '@/features/records';
import { updateRecord } from '@/lib/database/records';
import type { Artist } from '@/lib/database/schema/records';
import { updateSettings } from '@/lib/database/settings';
import type { Transaction } from '@/lib/database/types';
import { commitWithFiles, type StagedFile } from '@/lib/files/commitWithFiles';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { getStagingUri } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';

const TOMBSTONE_FIELDS: (keyof Artist)[] = [
  'name',
  'birthday',
  'avatarKind',
  'avatarRef',
  'deleted',
  'formerProfile',
];

interface SketchbookMerge extends ArtistMerge {
  /** The photo avatar that the merge discarded, if any. It is kept only for Undo. */
  stagedFiles: StagedFile[];
}

/** Merges the two artists and opens the result. It is free, also for a read-only artist. */
export async function mergeSketchbooks(
  services: Services,
  sourceId: string,
  targetId: string,
): Promise<SketchbookMerge> {
  const merge = await services.database.write(async (transaction) => {
    await updateSettings(transaction, { activeArtistId: targetId });
    return mergeArtists(transaction, sourceId, targetId);
  });
  const avatarOwner = 'avatarRef' in merge.inheritedFields ? merge.target : merge.source;
  return { ...merge, stagedFiles: await stageDiscardedPhoto(services, avatarOwner) };
}

export function undoSketchbookMerge(services: Services, merge: SketchbookMerge): Promise<void> {
  const { source, target, inheritedFields, drawingChanges, stagedFiles } = merge;

  return commitWithFiles(services, stagedFiles, async (transaction) => {
    await revertArtist(transaction, source, TOMBSTONE_FIELDS);
    await revertArtist(transaction, target, Object.keys(inheritedFields) as (keyof Artist)[]);
    await revertChanges(transaction, drawingChanges);
    if (source.birthday !== null) {
      const mergedSource = { ...source, birthday: target.birthday };
      await preserveDrawnAges(transaction, mergedSource, source.birthday);
    }
  });
}

async function revertArtist(
  transaction: Transaction,
  previous: Artist,
  fieldNames: (keyof Artist)[],
): Promise<void> {
  if (fieldNames.length === 0) return;
  const current = await getArtist(transaction, previous.id);
  await updateRecord(transaction, 'artists', current, pick(previous, fieldNames));
}

async function stageDiscardedPhoto(
  { createId, files }: Services,
  { avatarKind, avatarRef }: Artist,
): Promise<StagedFile[]> {
  if (avatarKind !== 'photo' || !(await hasDocumentFile(files, avatarRef))) return [];
  const stagedUri = getStagingUri(files, `${createId()}.jpg`);
  await files.moveFile(files.getDocumentUri(avatarRef), stagedUri);
  return [{ stagedUri, path: avatarRef }];
}
