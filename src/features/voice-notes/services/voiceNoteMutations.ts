import { getEditableDrawings } from '@/features/drawings';
import { assertPremium, readAccess } from '@/features/premium';
import { findRecord, insertRecord, updateRecord } from '@/lib/database/records';
import type { VoiceNote } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import { deleteUnusedFiles } from '@/lib/files/deleteUnusedFiles';
import { getStagingUri } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';

import type { Recording } from './recordAudio';

/** Stores a copy of `recording` as the drawing's voice note, replacing any earlier one. */
export async function saveVoiceNote(
  services: Services,
  drawingId: string,
  { uri, durationMs }: Recording,
): Promise<void> {
  const id = services.createId();
  const path = `voice-notes/${id}.m4a`;
  const stagedUri = getStagingUri(services.files, `${id}.m4a`);
  await services.files.copyFile(uri, stagedUri);

  const replacedNote = await commitWithFiles(
    services,
    [{ stagedUri, path }],
    async (transaction) => {
      assertPremium(await readAccess(transaction), 'voiceNote');
      const createdAt = transaction.now;
      const fields = { id, drawingId, path, durationMs, createdAt, deleted: false };
      await insertRecord(transaction, 'voiceNotes', fields);
      return replaceVoiceNote(transaction, drawingId, id);
    },
  );
  if (replacedNote) await deleteAudioFile(services, replacedNote);
}

export async function deleteVoiceNote(services: Services, drawingId: string): Promise<void> {
  const deletedNote = await services.database.write((transaction) =>
    replaceVoiceNote(transaction, drawingId, null),
  );
  if (deletedNote) await deleteAudioFile(services, deletedNote);
}

/** Sets the drawing's `voiceNoteId`, then tombstones and returns its previous note, if any. */
async function replaceVoiceNote(
  transaction: Transaction,
  drawingId: string,
  voiceNoteId: string | null,
): Promise<VoiceNote | null> {
  const [drawing] = await getEditableDrawings(transaction, [drawingId]);
  await updateRecord(transaction, 'drawings', drawing, { voiceNoteId });
  if (drawing.voiceNoteId === null) return null;

  const previousNote = await findRecord(transaction, 'voiceNotes', drawing.voiceNoteId);
  if (previousNote) await updateRecord(transaction, 'voiceNotes', previousNote, { deleted: true });
  return previousNote;
}

function deleteAudioFile({ files }: Services, { path }: VoiceNote): Promise<void> {
  return deleteUnusedFiles(files, [files.getDocumentUri(path)]);
}
