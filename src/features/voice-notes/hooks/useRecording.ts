import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/appState';
import { useWakeLock } from '@/shared/hooks/useWakeLock';

import type { RecordingProgress } from '../services/recordAudio';
import { type EndReason, recordVoiceNote } from '../services/recordVoiceNote';

interface ActiveRecording {
  controller: AbortController;
  endReason: EndReason;
}

interface RecordingControls {
  /** Null unless a recording is running or being saved. */
  progress: RecordingProgress | null;
  isMicrophoneDenied: boolean;
  startRecording: () => void;
  /** Only the first call for a recording has an effect. */
  endRecording: (reason: EndReason) => void;
}

/** Leaving the screen or the foreground stops and saves the recording. */
export function useRecording(drawingId: string): RecordingControls {
  const services = useServices();
  const recordingRef = useRef<ActiveRecording | null>(null);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const recordMutation = useMutation({
    async mutationFn(recording: ActiveRecording) {
      const stopSignal = recording.controller.signal;
      const isGranted = (await services.audio.requestMicrophonePermission()) === 'granted';
      setIsMicrophoneDenied(!isGranted);
      if (!isGranted || stopSignal.aborted) return;

      services.system.playHaptic('lightImpact');
      await recordVoiceNote(services, drawingId, {
        stopSignal,
        getEndReason: () => recording.endReason,
        onProgress: setProgress,
      });
    },
    onSettled() {
      recordingRef.current = null;
      setProgress(null);
    },
  });

  function startRecording(): void {
    if (recordingRef.current) return;
    recordingRef.current = { controller: new AbortController(), endReason: 'stopped' };
    recordMutation.mutate(recordingRef.current);
  }

  function endRecording(reason: EndReason): void {
    const recording = recordingRef.current;
    if (!recording || recording.controller.signal.aborted) return;
    recording.endReason = reason;
    recording.controller.abort();
  }

  useWakeLock(progress !== null);
  // `useFocusEffect` runs its cleanup whenever the callback's identity changes.
  useFocusEffect(useCallback(() => () => recordingRef.current?.controller.abort(), []));
  useAppStateChange((status) => {
    // The permission prompt makes the app inactive too, before there is any progress.
    if (status !== 'active' && progress) endRecording('stopped');
    if (status === 'background') setIsMicrophoneDenied(false);
  });

  return { progress, isMicrophoneDenied, startRecording, endRecording };
}
