import { and, eq } from 'drizzle-orm';

import { completeSave, getQueuedPhotoUri, matchSketchbook } from '@/features/drawings';
import { PremiumRequiredError } from '@/features/premium';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';
import type { TaskControl } from '@/shared/feedback/progress';
import { assertDecodableSize } from '@/shared/utils/imageSize';

import type { ImportResult, PhotoSave } from '../types';

export interface SavePass {
  saves: PhotoSave[];
  allowsDuplicates: boolean;
}

/**
 * Saves queued photos in order, and adds the outcome of each to `result`. Only a Cancel or an
 * access rule stops it.
 */
export async function savePhotos(
  services: Services,
  { saves, allowsDuplicates }: SavePass,
  result: ImportResult,
  control: TaskControl,
): Promise<void> {
  result.blocked = null;
  for (const [index, save] of saves.entries()) {
    if (control.signal.aborted) return;
    const drawingIds = result.imported.map(({ drawing }) => drawing.id);
    control.reportProgress(index + 1, saves.length, drawingIds);
    try {
      const drawing = await savePhoto(services, save, allowsDuplicates);
      if (drawing) result.imported.push({ save, drawing });
      else result.duplicates.push(save);
    } catch (error) {
      if (error instanceof PremiumRequiredError) {
        result.blocked = { reason: error.reason, saves: saves.slice(index) };
        return;
      }
      result.failures.push({ photoName: save.libraryPhoto.name, error });
    }
  }
}

/** Returns null for a skipped duplicate. */
async function savePhoto(
  services: Services,
  save: PhotoSave,
  allowsDuplicates: boolean,
): Promise<Drawing | null> {
  const { database, files } = services;
  const uri = getQueuedPhotoUri(files, save.id);
  assertDecodableSize({ ...save.sourceSize, uri });
  const sourceChecksum = await files.getFileChecksum(uri);
  const condition = and(
    matchSketchbook(save.artistId),
    eq(drawings.sourceChecksum, sourceChecksum),
  );
  const duplicateCount = await database.read(({ db }) => db.$count(drawings, condition));
  if (duplicateCount > 0 && !allowsDuplicates) return null;
  return completeSave(services, { ...save, sourceChecksum });
}
