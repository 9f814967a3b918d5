import { pick } from 'es-toolkit/object';

import { deleteDrawings, getDrawing } from '@/features/drawings';
import { updateRecord } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';
import { showToast } from '@/shared/feedback/toast';
import { captureStrings } from '@/shared/strings/capture';

const INHERITED_FIELDS = [
  'artistId',
  'position',
  'title',
  'note',
  'searchText',
  'drawnAt',
  'drawnPrecision',
  'favorite',
] as const;

/**
 * Gives the retake with `newId` the position and the text of the drawing with `oldId`, and moves
 * that drawing to Recently deleted. A voice note belongs to one drawing, so its drawing is kept.
 */
export async function replaceDrawing(
  services: Services,
  oldId: string,
  newId: string,
): Promise<void> {
  const { voiceNoteId } = await services.database.write(async (transaction) => {
    const oldDrawing = await getDrawing(transaction, oldId);
    const newDrawing = await getDrawing(transaction, newId);
    await updateRecord(transaction, 'drawings', newDrawing, pick(oldDrawing, INHERITED_FIELDS));
    return oldDrawing;
  });

  if (voiceNoteId === null) await deleteDrawings(services, [oldId]);
  else showToast(captureStrings.keptForVoiceNote);
}
