import { getEditableDrawing } from '@/features/drawings';
import { assertPremium, readAccess } from '@/features/premium';
import { findRecord, insertRecord, updateRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';
import { createVoiceNoteId } from '@/lib/database/voiceNoteIds';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import { getStagingUri } from '@/lib/files/staging';
import type { Services } from '@/lib/services/types';

import type { Recording } from './recordAudio';

/** Stores a copy of `recording` as the drawing's voice note, replacing any earlier one. */
export async function saveVoiceNote(
  services: Services,
  drawingId: string,
  { uri, durationMs }: Recording,
): Promise<void> {
  const id = createVoiceNoteId({ drawingId, durationMs }, services.createId());
  const path = `voice-notes/${id}.m4a`;
  const stagedUri = getStagingUri(services.files, `${id}.m4a`);
  await services.files.copyFile(uri, stagedUri);

  await commitWithFiles(services, [{ stagedUri, path }], async (transaction) => {
    assertPremium(await readAccess(transaction), 'voiceNote');
    const drawing = await getEditableDrawing(transaction, drawingId);
    const fields = { id, drawingId, path, durationMs, createdAt: transaction.now, deleted: false };
    await insertRecord(transaction, 'voiceNotes', fields);
    await replaceVoiceNote(transaction, drawing, id);
  });
}

export function deleteVoiceNote({ database }: Services, drawingId: string): Promise<void> {
  return database.write(async (transaction) => {
    const drawing = await getEditableDrawing(transaction, drawingId);
    await replaceVoiceNote(transaction, drawing, null);
  });
}

/** Sets `drawing.voiceNoteId` and deletes the previous note, which stays as an earlier version. */
export async function replaceVoiceNote(
  transaction: Transaction,
  drawing: Drawing,
  voiceNoteId: string | null,
): Promise<void> {
  await updateRecord(transaction, 'drawings', drawing, { voiceNoteId });
  if (drawing.voiceNoteId === null) return;

  const previousNote = await findRecord(transaction, 'voiceNotes', drawing.voiceNoteId);
  if (previousNote) await updateRecord(transaction, 'voiceNotes', previousNote, { deleted: true });
}
