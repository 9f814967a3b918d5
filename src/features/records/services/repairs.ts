import { desc, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import { findRecord, updateRecord } from '@/lib/database/records';
import { voiceNotes } from '@/lib/database/schema/records';
import type { Transaction } from '@/lib/database/types';

import type { SyncRecord } from '../schema';

// Records merge one at a time, which can break a rule that spans several. Each repair is an
// ordinary edit, so it syncs to the other devices.

/**
 * Points each drawing that `records` affect at a non-deleted voice note, if it has any. When two
 * devices record for one drawing, both notes are kept, and deleting one reveals the other.
 */
export async function relinkVoiceNotes(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  const drawingIds = records.flatMap(({ table, id, fields }) => {
    if (table === 'artists') return [];
    return table === 'drawings' ? id : fields.drawingId;
  });
  if (drawingIds.length === 0) return;

  const allNotes = await transaction.db
    .select()
    .from(voiceNotes)
    .where(inArray(voiceNotes.drawingId, drawingIds))
    .orderBy(desc(voiceNotes.createdAt), voiceNotes.id);

  for (const [drawingId, notes] of Object.entries(groupBy(allNotes, (note) => note.drawingId))) {
    const drawing = await findRecord(transaction, 'drawings', drawingId);
    if (!drawing || drawing.purgedAt !== null) continue;

    // A link to a note that has not arrived yet is valid.
    const linkedNote = notes.find(({ id }) => id === drawing.voiceNoteId);
    const hasValidLink = drawing.voiceNoteId !== null && !linkedNote?.deleted;
    const voiceNoteId = notes.find(({ deleted }) => !deleted)?.id ?? null;
    if (!hasValidLink && voiceNoteId !== drawing.voiceNoteId) {
      await updateRecord(transaction, 'drawings', drawing, { voiceNoteId });
    }
  }
}
