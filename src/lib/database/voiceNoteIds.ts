// A recording's file is named by the id of its voice note. The id includes the fields that the
// audio cannot supply, so that a recovery can rebuild a lost row from the file alone.
import type { VoiceNote } from './schema/records';

type IdFields = Pick<VoiceNote, 'drawingId' | 'durationMs'>;

const ID_PATTERN = /^([\w-]+)_(\d+)ms_[\w-]+$/;

export function createVoiceNoteId({ drawingId, durationMs }: IdFields, uniqueId: string): string {
  return `${drawingId}_${durationMs}ms_${uniqueId}`;
}

/** Returns null for an `id` from version 1, which includes no fields. */
export function parseVoiceNoteId(id: string): IdFields | null {
  const match = ID_PATTERN.exec(id);
  return match && { drawingId: match[1], durationMs: Number(match[2]) };
}
