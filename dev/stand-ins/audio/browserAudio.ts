import { createSwitches } from '@dev/control-panel/createSwitches';
import { requestPreviewPermission } from '@dev/stand-ins/system/permissions';
import { noop } from 'es-toolkit/function';

import type { Audio } from '@/lib/services/audio';
import type { FileStore } from '@/lib/services/fileStore';

import { createSimulatedAudio } from './simulatedAudio';

export const audioSwitches = createSwitches('audio', { isInterrupted: false });

export function createBrowserAudio(files: FileStore): Audio {
  return createSimulatedAudio(files, {
    requestMicrophonePermission: () => requestPreviewPermission('microphone'),
    isInterrupted: () => audioSwitches.getState().isInterrupted,
    startOutput,
  });
}

function startOutput(wav: Uint8Array, startPositionMs: number): () => void {
  const element = document.createElement('audio');
  const objectUrl = URL.createObjectURL(new Blob([wav.slice()], { type: 'audio/wav' }));
  element.src = objectUrl;
  element.currentTime = startPositionMs / 1000;
  // Playback follows the clock, so it also works on a computer with no audio output.
  element.play().catch(noop);

  return () => {
    element.removeAttribute('src');
    element.load();
    URL.revokeObjectURL(objectUrl);
  };
}
