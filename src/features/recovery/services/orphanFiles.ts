// An orphan is a file that no row refers to. Pages and avatars are derived from other images, so
// their orphans are deleted. Originals and recordings cannot be replaced, so they get new rows.
import { compact, difference, sortBy } from 'es-toolkit/array';

import { DEFAULT_AVATAR_REF, findActiveArtist } from '@/features/artists';
import {
  createDrawingFields,
  getQueuedPhotoUri,
  renderFirstPage,
  runImageTask,
} from '@/features/drawings';
import { findRecord, insertRecord, updateRecord } from '@/lib/database/records';
import { type Artist, artists, drawings, voiceNotes } from '@/lib/database/schema/records';
import { getFieldTimestamp } from '@/lib/database/syncedFields';
import { parseVoiceNoteId } from '@/lib/database/voiceNoteIds';
import { commitWithFiles, runBetweenFileCommits } from '@/lib/files/commitWithFiles';
import { hasFile } from '@/lib/files/fileUris';
import { deleteUnusedDocuments, getFileStem, listDocumentPaths } from '@/lib/files/documentFiles';
import { UnreadableImageError } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';
import { recoveryStrings } from '@/shared/strings/recovery';

const PATH_COLUMNS = {
  avatars: artists.avatarRef,
  originals: drawings.originalPath,
  pages: drawings.imagePath,
  thumbnails: drawings.thumbPath,
  'voice-notes': voiceNotes.path,
};

export interface RecoveredOriginals {
  recoveredCount: number;
  unreadableCount: number;
}

interface Original {
  path: string;
  savedAt: number;
}

export async function deleteOrphanImages(services: Services): Promise<void> {
  for (const directoryName of ['avatars', 'pages', 'thumbnails'] as const) {
    await deleteUnusedDocuments(services.files, await listOrphans(services, directoryName));
  }
}

/** Appends the orphan originals to the active sketchbook, oldest first. No access rule applies. */
export async function recoverOrphanOriginals(
  services: Services,
  reportProgress?: TaskControl['reportProgress'],
): Promise<RecoveredOriginals> {
  const { files } = services;
  const result = { recoveredCount: 0, unreadableCount: 0 };
  const originals: Original[] = [];
  for (const path of await listOrphans(services, 'originals')) {
    // The save queue finishes an interrupted save itself, with its artist and its date.
    if (await hasFile(files, getQueuedPhotoUri(files, getFileStem(path)))) continue;
    const savedAt = Math.floor(await files.getModificationTime(files.getDocumentUri(path)));
    originals.push({ path, savedAt });
  }
  if (originals.length === 0) return result;

  const { id: artistId } = await findOrCreateArtist(services);
  for (const [index, original] of sortBy(originals, ['savedAt']).entries()) {
    reportProgress?.(index + 1, originals.length);
    try {
      await recoverOriginal(services, original, artistId);
      result.recoveredCount++;
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
      result.unreadableCount++;
    }
  }
  return result;
}

/** Attaches each orphan recording to its drawing, and returns their count. */
export async function recoverOrphanRecordings(services: Services): Promise<number> {
  let recordingCount = 0;
  for (const path of await listOrphans(services, 'voice-notes')) {
    if (await recoverRecording(services, path)) recordingCount++;
  }
  return recordingCount;
}

function listOrphans(
  { database, files }: Services,
  directoryName: keyof typeof PATH_COLUMNS,
): Promise<string[]> {
  const column = PATH_COLUMNS[directoryName];
  return runBetweenFileCommits(async () => {
    const paths = await listDocumentPaths(files, directoryName);
    const rows = await database.read(({ db }) => db.select({ path: column }).from(column.table));
    return difference(paths, compact(rows.map(({ path }) => path)));
  });
}

function findOrCreateArtist({ createId, database }: Services): Promise<Artist> {
  return database.write(async (transaction) => {
    const activeArtist = await findActiveArtist(transaction);
    if (activeArtist) return activeArtist;

    // The timestamps of 0 tell `mergeDuplicateArtists` that this artist is a placeholder.
    return insertRecord({ ...transaction, now: 0 }, 'artists', {
      id: createId(),
      name: recoveryStrings.artistName,
      avatarKind: 'preset',
      avatarRef: DEFAULT_AVATAR_REF,
      createdAt: transaction.now,
      deleted: false,
    });
  });
}

function recoverOriginal(
  services: Services,
  { path, savedAt }: Original,
  artistId: string,
): Promise<void> {
  return runImageTask(services, async (staging) => {
    const uri = services.files.getDocumentUri(path);
    // Only the lost row had the size. The decode also shows that the file is intact.
    const { width, height } = await staging.createJpeg(uri, { maxDimension: Infinity });
    const { stagedFiles, pageFields } = await renderFirstPage(
      services,
      staging,
      { uri, width, height },
      null,
    );

    await commitWithFiles(services, stagedFiles, async (transaction) => {
      const fields = await createDrawingFields(
        { ...transaction, now: savedAt },
        {
          ...pageFields,
          id: getFileStem(path),
          artistId,
          originalPath: path,
          originalWidth: width,
          originalHeight: height,
        },
      );
      // With its former id and timestamps of 0, it loses every field to iCloud's or a backup's record.
      await insertRecord({ ...transaction, now: 0 }, 'drawings', fields);
    });
  });
}

/** Resolves to false if `path` names no drawing, or if sync has delivered its row meanwhile. */
async function recoverRecording({ database, files }: Services, path: string): Promise<boolean> {
  const id = getFileStem(path);
  const idFields = parseVoiceNoteId(id);
  if (!idFields) return false;
  const createdAt = Math.floor(await files.getModificationTime(files.getDocumentUri(path)));

  return database.write(async (transaction) => {
    const drawing = await findRecord(transaction, 'drawings', idFields.drawingId);
    if (!drawing || (await findRecord(transaction, 'voiceNotes', id))) return false;

    // Both writes get the earliest possible timestamps, so that iCloud and backups override them.
    const fields = { ...idFields, id, path, createdAt, deleted: false };
    await insertRecord({ ...transaction, now: 0 }, 'voiceNotes', fields);
    if (drawing.voiceNoteId === null) {
      const now = getFieldTimestamp(drawing, 'voiceNoteId');
      await updateRecord({ ...transaction, now }, 'drawings', drawing, { voiceNoteId: id });
    }
    return true;
  });
}
