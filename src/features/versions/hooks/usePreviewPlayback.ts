import { useEffect, useState } from 'react';

import { playVoiceNote } from '@/features/voice-notes';
import type { VoiceNote } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';
import { useAppStateChange } from '@/shared/hooks/appState';

export interface PreviewPlayback {
  playingId: string | undefined;
  positionMs: number;
  /** Stops `voiceNote` if it is playing, and otherwise plays it from the start. */
  togglePlayback: (voiceNote: VoiceNote) => void;
}

/** Plays one recording of a list at a time, until the caller unmounts. */
export function usePreviewPlayback(): PreviewPlayback {
  const services = useServices();
  const [playingNote, setPlayingNote] = useState<VoiceNote | null>(null);
  const [positionMs, setPositionMs] = useState(0);
  useAppStateChange(() => setPlayingNote(null));

  useEffect(() => {
    if (!playingNote) return;
    const controller = new AbortController();
    const options = {
      startPositionMs: 0,
      stopSignal: controller.signal,
      onProgress: setPositionMs,
    };
    void playVoiceNote(services, playingNote, options)
      .catch(presentError)
      .then(() => {
        if (!controller.signal.aborted) setPlayingNote(null);
      });
    return () => controller.abort();
  }, [services, playingNote]);

  function togglePlayback(voiceNote: VoiceNote): void {
    setPositionMs(0);
    setPlayingNote(voiceNote.id === playingNote?.id ? null : voiceNote);
  }

  return { playingId: playingNote?.id, positionMs, togglePlayback };
}
