import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useWakeLock } from '@/shared/hooks/useWakeLock';

import type { RecordingProgress } from '../services/recordAudio';
import { recordVoiceNote } from '../services/recordVoiceNote';

interface RecordingControllers {
  stop: AbortController;
  discard: AbortController;
  finish: AbortController;
}

interface RecordingControls {
  /** Null unless a recording is running or being saved. */
  progress: RecordingProgress | null;
  isMicrophoneDenied: boolean;
  startRecording: () => void;
  finishRecording: () => void;
  discardRecording: () => void;
}

/** Leaving the screen or the foreground stops the recording as an interruption. */
export function useRecording(drawingId: string): RecordingControls {
  const services = useServices();
  const controllersRef = useRef<RecordingControllers | null>(null);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const recordMutation = useMutation({
    async mutationFn({ stop, discard, finish }: RecordingControllers) {
      const isGranted = (await services.audio.requestMicrophonePermission()) === 'granted';
      setIsMicrophoneDenied(!isGranted);
      if (!isGranted || stop.signal.aborted) return;

      services.system.playHaptic('lightImpact');
      await recordVoiceNote(services, drawingId, {
        stopSignal: stop.signal,
        discardSignal: discard.signal,
        finishSignal: finish.signal,
        onProgress: setProgress,
      });
    },
    onSettled() {
      controllersRef.current = null;
      setProgress(null);
    },
  });

  function startRecording(): void {
    if (controllersRef.current) return;
    controllersRef.current = {
      stop: new AbortController(),
      discard: new AbortController(),
      finish: new AbortController(),
    };
    recordMutation.mutate(controllersRef.current);
  }

  function stopRecording(): void {
    controllersRef.current?.stop.abort();
  }

  function finishRecording(): void {
    controllersRef.current?.finish.abort();
    stopRecording();
  }

  function discardRecording(): void {
    controllersRef.current?.discard.abort();
    stopRecording();
  }

  useWakeLock(progress !== null);
  // `useFocusEffect` runs its cleanup whenever the callback's identity changes.
  useFocusEffect(useCallback(() => () => controllersRef.current?.stop.abort(), []));
  useAppStateChange((status) => {
    // The permission prompt makes the app inactive too, before there is any progress.
    if (status !== 'active' && progress) stopRecording();
    if (status === 'background') setIsMicrophoneDenied(false);
  });

  return { progress, isMicrophoneDenied, startRecording, finishRecording, discardRecording };
}
