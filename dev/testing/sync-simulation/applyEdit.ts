import { addTestDrawing } from '@dev/testing/fixtures';

import {
  deleteDrawings,
  editDrawings,
  purgeDrawings,
  recropDrawing,
  undeleteDrawings,
  rotateDrawing,
} from '@/features/drawings';
import { saveMoves } from '@/features/gallery/services/pageOrder';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import { deleteVoiceNote, saveVoiceNote } from '@/features/voice-notes/services/voiceNoteMutations';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import type { EditKind } from './steps';

/** Returns whether the app offers the edit `kind` for `drawing`. */
export function isEditApplicable(
  kind: EditKind,
  { deleted, purgedAt, imagePath }: Drawing,
): boolean {
  if (kind === 'addDrawing') return true;
  if (kind === 'recrop' || kind === 'rotate') return !deleted && imagePath !== null;
  return kind === 'restore' || kind === 'purge' ? deleted && purgedAt === null : !deleted;
}

/** Edits through the app's own services. `editNumber` makes each written value unique. */
export async function applyEdit(
  device: Services,
  kind: EditKind,
  { id, artistId, favorite }: Drawing,
  editNumber: number,
): Promise<unknown> {
  switch (kind) {
    case 'addDrawing':
      return addTestDrawing(device, artistId, Buffer.from(`original ${editNumber}`));
    case 'editTitle':
      return editDrawings(device, [id], { title: `title ${editNumber}` });
    case 'editNote':
      return editDrawings(device, [id], { note: `note ${editNumber}` });
    case 'toggleFavorite':
      return editDrawings(device, [id], { favorite: !favorite });
    case 'move':
      return saveMoves(device, artistId, [{ id, toIndex: editNumber % 2 }]);
    case 'recrop': {
      const [, ...otherCorners] = FULL_FRAME_CORNERS;
      return recropDrawing(device, id, [{ x: editNumber / 1000, y: 0.1 }, ...otherCorners]);
    }
    case 'rotate':
      return rotateDrawing(device, id);
    case 'delete':
      return deleteDrawings(device, [id]);
    case 'restore':
      return undeleteDrawings(device, [id]);
    case 'deleteAndUndelete':
      await deleteDrawings(device, [id]);
      return undeleteDrawings(device, [id]);
    case 'purge':
      return purgeDrawings(device, [id]);
    case 'deleteAndPurge':
      await deleteDrawings(device, [id]);
      return purgeDrawings(device, [id]);
    case 'recordVoiceNote': {
      const uri = device.files.getCacheUri('recording.m4a');
      await device.files.writeBytes(uri, Buffer.from(`audio ${editNumber}`));
      return saveVoiceNote(device, id, { uri, durationMs: 1000 });
    }
    case 'deleteVoiceNote':
      return deleteVoiceNote(device, id);
  }
}
