import { isNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import type { RecordTable } from '@/lib/database/records';
import { artists, drawings, voiceNotes } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

export interface RecordKey {
  table: RecordTable;
  id: string;
}

/**
 * Lists the artists, then each drawing followed by its voice notes, so that a stopped restore
 * leaves whole pages. Purged drawings are omitted.
 */
export async function listRecordKeys({ db }: ReadContext): Promise<RecordKey[]> {
  const artistRows = await db.select({ id: artists.id }).from(artists);
  const drawingRows = await db
    .select({ id: drawings.id })
    .from(drawings)
    .where(isNull(drawings.purgedAt));
  const noteRows = await db
    .select({ id: voiceNotes.id, drawingId: voiceNotes.drawingId })
    .from(voiceNotes);
  const notesByDrawingId = groupBy(noteRows, ({ drawingId }) => drawingId);

  const keys: RecordKey[] = artistRows.map(({ id }) => ({ table: 'artists', id }));
  for (const { id } of drawingRows) {
    keys.push({ table: 'drawings', id });
    for (const note of notesByDrawingId[id] ?? []) keys.push({ table: 'voiceNotes', id: note.id });
  }
  return keys;
}
