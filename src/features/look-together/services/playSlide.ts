import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';

import { getDrawing } from '@/features/drawings';
import { playVoiceNote } from '@/features/voice-notes';
import { findRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

const MIN_SLIDE_DURATION_MS = 5000;
/** About 170 words a minute, the pace of reading aloud. */
const READING_MS_PER_CHARACTER = 60;
/** The silence before and after a voice note, which separates it from the page turns. */
const VOICE_NOTE_MARGIN_MS = 800;

/** Resolves when the drawing's story can have been read and its voice note has ended, or at `signal`. */
export async function playSlide(
  services: Services,
  drawingId: string,
  signal: AbortSignal,
): Promise<void> {
  const drawing = await services.database.read((context) => getDrawing(context, drawingId));
  const readingMs = (drawing.title.length + drawing.note.length) * READING_MS_PER_CHARACTER;

  // A voice note that is missing or cannot play must not stop the slideshow.
  await Promise.allSettled([
    delay(Math.max(MIN_SLIDE_DURATION_MS, readingMs), { signal }),
    playDrawingVoiceNote(services, drawing, signal),
  ]);
}

async function playDrawingVoiceNote(
  services: Services,
  { voiceNoteId }: Drawing,
  signal: AbortSignal,
): Promise<void> {
  if (voiceNoteId === null) return;
  const voiceNote = await services.database.read((context) =>
    findRecord(context, 'voiceNotes', voiceNoteId),
  );
  if (!voiceNote || voiceNote.deleted) return;

  await delay(VOICE_NOTE_MARGIN_MS, { signal });
  await playVoiceNote(services, voiceNote, {
    startPositionMs: 0,
    stopSignal: signal,
    onProgress: noop,
  });
  await delay(VOICE_NOTE_MARGIN_MS, { signal });
}
