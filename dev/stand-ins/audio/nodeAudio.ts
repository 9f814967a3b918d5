import { noop } from 'es-toolkit/function';

import type { Audio } from '@/lib/services/audio';
import type { FileStore } from '@/lib/services/fileStore';

import { createSimulatedAudio } from './simulatedAudio';

interface NodeAudio extends Audio {
  /** Simulates a phone call. */
  isInterrupted: boolean;
}

export function createNodeAudio(files: FileStore): NodeAudio {
  const audio: NodeAudio = {
    isInterrupted: false,
    ...createSimulatedAudio(files, {
      requestMicrophonePermission: async () => 'granted',
      isInterrupted: () => audio.isInterrupted,
      startOutput: () => noop,
    }),
  };
  return audio;
}
