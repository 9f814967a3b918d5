import { skipToken, useQuery } from '@tanstack/react-query';

import { findRecord } from '@/lib/database/records';
import type { VoiceNote } from '@/lib/database/schema/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

/** A file's arrival changes no `voiceNotes` row, so a pending note is polled at this interval. */
const PENDING_REFETCH_INTERVAL_MS = 2000;

/** `pending` means that sync has delivered the drawing, but not yet its note's record or file. */
type VoiceNoteState =
  | { status: 'loading' | 'absent' | 'pending'; voiceNote?: undefined }
  | { status: 'ready'; voiceNote: VoiceNote };

export function useVoiceNote(voiceNoteId: string | null): VoiceNoteState {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['voiceNotes', voiceNoteId],
    queryFn: voiceNoteId === null ? skipToken : () => readVoiceNoteState(services, voiceNoteId),
    meta: { dependencies: [{ table: 'voiceNotes' }] },
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_REFETCH_INTERVAL_MS,
    throwOnError: true,
  });
  return data ?? { status: voiceNoteId === null ? 'absent' : 'loading' };
}

async function readVoiceNoteState(
  { database, files }: Services,
  id: string,
): Promise<VoiceNoteState> {
  const voiceNote = await database.read((context) => findRecord(context, 'voiceNotes', id));
  if (!voiceNote) return { status: 'pending' };
  if (voiceNote.deleted) return { status: 'absent' };

  const hasAudioFile = await hasDocumentFile(files, voiceNote.path);
  return hasAudioFile ? { status: 'ready', voiceNote } : { status: 'pending' };
}
