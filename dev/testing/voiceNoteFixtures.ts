import { getDrawing } from '@/features/drawings';
import { saveVoiceNote } from '@/features/voice-notes/services/voiceNoteMutations';
import { insertRecord, updateRecord } from '@/lib/database/records';
import type { VoiceNote } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

/** Adds a 24-second voice note whose file contains `bytes`, without requiring Premium. */
export async function addTestVoiceNote(
  { createId, database, files }: Services,
  drawingId: string,
  bytes: Uint8Array = Uint8Array.of(4, 5, 6),
): Promise<VoiceNote> {
  const id = createId();
  const path = `voice-notes/${id}.m4a`;
  await files.writeBytes(files.getDocumentUri(path), bytes);

  return database.write(async (transaction) => {
    const drawing = await getDrawing(transaction, drawingId);
    await updateRecord(transaction, 'drawings', drawing, { voiceNoteId: id });
    return insertRecord(transaction, 'voiceNotes', {
      id,
      drawingId,
      path,
      durationMs: 24_000,
      createdAt: transaction.now,
      deleted: false,
    });
  });
}

/** Saves a 24-second recording that contains `text` as the app does, which requires Premium. */
export async function saveTestRecording(
  services: Services,
  drawingId: string,
  text: string,
): Promise<void> {
  const uri = services.files.getCacheUri('recording.m4a');
  await services.files.writeBytes(uri, Buffer.from(text));
  await saveVoiceNote(services, drawingId, { uri, durationMs: 24_000 });
}
