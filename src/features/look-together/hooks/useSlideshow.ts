import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';
import { useIsScreenActive } from '@/shared/hooks/appState';
import { useWakeLock } from '@/shared/hooks/useWakeLock';

import { playSlide } from '../services/playSlide';

/** Plays the slide of each `drawingId` and keeps the screen on. Pauses in the background. */
export function useSlideshow(isEnabled: boolean, drawingId: string, onSlideEnd: () => void): void {
  const services = useServices();
  const isRunning = useIsScreenActive() && isEnabled;
  const handleSlideEnd = useEffectEvent(onSlideEnd);

  useWakeLock(isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const controller = new AbortController();
    const { signal } = controller;

    // A touch can cancel the turn that `onSlideEnd` starts, and the slide then plays again.
    async function repeatSlide(): Promise<void> {
      while (!signal.aborted) {
        await playSlide(services, drawingId, signal);
        if (!signal.aborted) handleSlideEnd();
      }
    }

    repeatSlide().catch(presentError);
    return () => controller.abort();
  }, [services, isRunning, drawingId]);
}
