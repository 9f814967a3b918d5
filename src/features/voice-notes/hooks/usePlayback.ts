import { useEffect, useEffectEvent, useState } from 'react';

import type { VoiceNote } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';
import { useIsScreenActive } from '@/shared/hooks/appState';

import { playVoiceNote } from '../services/playVoiceNote';

interface Playback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback: () => void;
}

/**
 * Playback that is requested while `voiceNote` is undefined starts when it has loaded. It pauses
 * when the screen becomes inactive, and stops and rewinds when `isEnabled` turns false.
 */
export function usePlayback(voiceNote: VoiceNote | undefined, isEnabled = true): Playback {
  const services = useServices();
  const canPlay = useIsScreenActive() && isEnabled;
  const isLoaded = voiceNote !== undefined;
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  if (isPlaying && !canPlay) setIsPlaying(false);
  if (positionMs > 0 && !isEnabled) setPositionMs(0);

  const playFromPosition = useEffectEvent(async (stopSignal: AbortSignal) => {
    if (!voiceNote) return;
    await playVoiceNote(services, voiceNote, {
      startPositionMs: positionMs,
      stopSignal,
      onProgress: (nextPositionMs) => setPositionMs(Math.min(nextPositionMs, voiceNote.durationMs)),
    }).catch(presentError);
  });

  useEffect(() => {
    if (!isPlaying || !isLoaded) return;
    const controller = new AbortController();
    void playFromPosition(controller.signal).then(() => {
      if (controller.signal.aborted) return;
      setIsPlaying(false);
      setPositionMs(0);
    });
    return () => controller.abort();
  }, [isPlaying, isLoaded]);

  return { isPlaying, positionMs, togglePlayback: () => setIsPlaying(!isPlaying) };
}
