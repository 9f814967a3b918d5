import { findRecord } from '@/lib/database/records';
import type { VoiceNote } from '@/lib/database/schema/records';
import { useHasFile } from '@/lib/files/useHasFile';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { voiceNoteQueryKeys } from '../queryKeys';

/** `pending` means that sync has delivered the drawing, but not yet its note's record or file. */
type VoiceNoteState =
  | { status: 'loading' | 'absent' | 'pending'; voiceNote?: undefined }
  | { status: 'ready'; voiceNote: VoiceNote };

export function useVoiceNote(voiceNoteId: string | null): VoiceNoteState {
  const voiceNote = useDatabaseQuery({
    queryKey: voiceNoteQueryKeys.record(voiceNoteId),
    dependencies: [{ table: 'voiceNotes' }],
    read: async (context) => (voiceNoteId ? findRecord(context, 'voiceNotes', voiceNoteId) : null),
  });
  const hasAudioFile = useHasFile(voiceNote?.path ?? null);

  if (voiceNoteId === null || voiceNote?.deleted) return { status: 'absent' };
  if (voiceNote === undefined || hasAudioFile === undefined) return { status: 'loading' };
  return voiceNote && hasAudioFile ? { status: 'ready', voiceNote } : { status: 'pending' };
}
