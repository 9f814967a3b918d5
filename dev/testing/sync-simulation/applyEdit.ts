import { addTestDrawing, deleteAndPurgeDrawing } from '@dev/testing/fixtures';

import {
  deleteDrawings,
  editDrawings,
  isRecentlyDeleted,
  purgeDrawings,
  recropDrawing,
  rotateDrawing,
  undeleteDrawings,
} from '@/features/drawings';
import { saveMoves } from '@/features/gallery/services/pageOrder';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import { revertToVersion } from '@/features/versions/services/earlierVersions';
import { deleteVoiceNote } from '@/features/voice-notes/services/voiceNoteMutations';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import { listVersions } from '../queries';
import { saveTestRecording } from '../voiceNoteFixtures';
import type { Content } from './ContentTracker';
import type { EditKind } from './steps';

/** Returns whether the app offers the edit `kind` for `drawing`. */
export function isEditApplicable(kind: EditKind, drawing: Drawing, isPremium: boolean): boolean {
  if (kind === 'addDrawing') return true;
  if (kind === 'undelete' || kind === 'purge') return isRecentlyDeleted(drawing);
  if (drawing.deleted) return false;
  if (kind === 'recrop' || kind === 'rotate') return drawing.imagePath !== null;
  return kind !== 'recordVoiceNote' || isPremium;
}

/** Returns whether a user who applies `kind` to a drawing expects it to erase `content` of it. */
export function isErasedByEdit(kind: EditKind, content: Content): boolean {
  if (kind === 'editNote') return content.kind === 'story' && content.isOnPage;
  return kind === 'purge' || kind === 'deleteAndPurge';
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
      return editDrawings(device, [id], { note: `note ${editNumber}.` });
    case 'editDate': {
      const drawnPrecision = editNumber % 2 === 0 ? 'year' : 'day';
      return editDrawings(device, [id], { drawnAt: `${1980 + editNumber}-07-02`, drawnPrecision });
    }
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
    case 'undelete':
      return undeleteDrawings(device, [id]);
    case 'deleteAndUndelete':
      await deleteDrawings(device, [id]);
      return undeleteDrawings(device, [id]);
    case 'purge':
      return purgeDrawings(device, [id]);
    case 'deleteAndPurge':
      return deleteAndPurgeDrawing(device, id);
    case 'recordVoiceNote':
      return saveTestRecording(device, id, `audio ${editNumber}`);
    case 'deleteVoiceNote':
      return deleteVoiceNote(device, id);
    case 'revertToVersion': {
      const versions = await listVersions(device, id);
      return versions.length > 0 && revertToVersion(device, versions[editNumber % versions.length]);
    }
  }
}
