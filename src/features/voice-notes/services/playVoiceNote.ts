import type { VoiceNote } from '@/lib/database/schema/records';
import type { Player } from '@/lib/services/audio';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { audioSessionMutex, waitForNextPoll } from './audioSession';

interface PlaybackOptions {
  startPositionMs: number;
  stopSignal: AbortSignal;
  onProgress: (positionMs: number) => void;
}

/** Plays `voiceNote` until its end, an interruption or `stopSignal`. */
export async function playVoiceNote(
  { audio, files }: Services,
  voiceNote: VoiceNote,
  options: PlaybackOptions,
): Promise<void> {
  const uri = files.getDocumentUri(voiceNote.path);
  try {
    await audioSessionMutex.runExclusive(async () => {
      const player = await audio.startPlayback(uri, options.startPositionMs);
      await pollPlayer(player, options).finally(() => player.stop());
    });
  } catch (error) {
    throw new UserFacingError(`playback of ${uri} failed`, voiceNoteStrings.playbackFailed, error);
  }
}

async function pollPlayer(
  player: Player,
  { stopSignal, onProgress }: PlaybackOptions,
): Promise<void> {
  while (!stopSignal.aborted) {
    const { isPlaying, positionMs } = player.getStatus();
    if (!isPlaying) return;
    onProgress(positionMs);
    await waitForNextPoll(stopSignal);
  }
}
