// The queue of photos that are not drawings yet. It is in the documents directory and needs no
// database, so a photo in it survives a terminated process, an emptied cache and a recovery.
import { sortBy, uniq } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';

import { findRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import { deleteUnusedFiles, hasFile } from '@/lib/files/fileUris';
import { getFileStem, listDocumentPaths } from '@/lib/files/documentFiles';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { getOriginalPath, saveDrawing, type SaveRequest } from './saveDrawing';

const DIRECTORY_NAME = 'pending';

/** A photo that exhausts the memory must not terminate the app at every launch. */
const MAX_INTERRUPTION_COUNT = 3;

/** JSON data. `sourceUri` is in the cache directory until the photo has been enqueued. */
export interface PendingSave extends SaveRequest {
  /** Becomes the id of the drawing, which shows whether an interrupted save had committed. */
  id: string;
  /** Absent for a shot. */
  libraryPhoto?: { name: string; takenOn: CalendarDate | null };
}

interface QueueEntry {
  sequence: number;
  save: PendingSave;
}

let lastSequence = 0;

/**
 * Moves the photo into the queue, unless it is there. Once this has resolved, the next launch
 * completes the save if this process does not.
 */
export async function enqueueSave(services: Services, save: PendingSave): Promise<void> {
  const { files } = services;
  const { photoUri, entryUri } = getQueueUris(files, save.id);
  if (await hasFile(files, photoUri)) return;

  lastSequence = Math.max(lastSequence + 1, services.getCurrentTime());
  const entry: QueueEntry = { sequence: lastSequence, save };
  // A write is not atomic and a move is, so the move comes last.
  await files.writeBytes(entryUri, new TextEncoder().encode(JSON.stringify(entry)));
  await files.moveFile(save.sourceUri, photoUri);
}

/**
 * Saves an enqueued photo as a drawing. After a failure, the photo is still in the queue. If the
 * process was terminated during each of the last three calls, this one rejects without a decode.
 */
export async function completeSave(services: Services, save: PendingSave): Promise<Drawing> {
  const { files } = services;
  const { photoUri, counterUri } = getQueueUris(files, save.id);
  const [interruptionCount = 0] = (await hasFile(files, counterUri))
    ? await files.readBytes(counterUri)
    : [];
  try {
    if (interruptionCount >= MAX_INTERRUPTION_COUNT) {
      const message = `save ${save.id} was interrupted ${interruptionCount} times`;
      throw new UserFacingError(message, photoStrings.repeatedlyInterrupted);
    }
    await files.writeBytes(counterUri, Uint8Array.of(interruptionCount + 1));
    const drawing = await saveDrawing(services, { ...save, sourceUri: photoUri });
    await deleteQueueFiles(files, save.id);
    return drawing;
  } catch (error) {
    await deleteUnusedFiles(files, [counterUri]);
    throw error;
  }
}

export function getQueuedPhotoUri(files: FileStore, id: string): string {
  return getQueueUris(files, id).photoUri;
}

/** Deletes the photo, whether or not it has been enqueued. Never rejects. */
export async function discardSave({ files }: Services, save: PendingSave): Promise<void> {
  await deleteUnusedFiles(files, [save.sourceUri]);
  await deleteQueueFiles(files, save.id);
}

/**
 * Returns the saves that an earlier process left, in order, and deletes every other file of the
 * queue. Call it before this process enqueues a photo.
 */
export async function collectInterruptedSaves(services: Services): Promise<PendingSave[]> {
  const { files } = services;
  const ids = uniq((await listDocumentPaths(files, DIRECTORY_NAME)).map(getFileStem));
  const entries: QueueEntry[] = [];
  for (const id of ids) {
    if (await isUnsaved(services, id)) entries.push(await reopenEntry(services, id));
    else await deleteQueueFiles(files, id);
  }
  return sortBy(entries, ['sequence']).map(({ save }) => save);
}

async function isUnsaved({ database, files }: Services, id: string): Promise<boolean> {
  const { photoUri, entryUri } = getQueueUris(files, id);
  const drawing = await database.read((context) => findRecord(context, 'drawings', id));
  return !drawing && (await hasFile(files, photoUri)) && hasFile(files, entryUri);
}

async function reopenEntry({ files }: Services, id: string): Promise<QueueEntry> {
  const { photoUri, entryUri } = getQueueUris(files, id);
  const entryText = new TextDecoder().decode(await files.readBytes(entryUri));
  // A power failure can truncate the entry. The photo is then saved without its details.
  const [, entry] = attempt((): QueueEntry => JSON.parse(entryText));
  const { sequence, save } = entry ?? { sequence: 0, save: { id, artistId: '' } };
  // The interrupted save can have stored this original. The queued photo is its source.
  await files.deleteFile(files.getDocumentUri(getOriginalPath(id)));

  return { sequence, save: { ...save, sourceUri: photoUri } };
}

function deleteQueueFiles(files: FileStore, id: string): Promise<void> {
  return deleteUnusedFiles(files, Object.values(getQueueUris(files, id)));
}

function getQueueUris(
  files: FileStore,
  id: string,
): Record<'photoUri' | 'entryUri' | 'counterUri', string> {
  const baseUri = files.getDocumentUri(`${DIRECTORY_NAME}/${id}`);
  return {
    photoUri: `${baseUri}.photo`,
    entryUri: `${baseUri}.json`,
    counterUri: `${baseUri}.count`,
  };
}
