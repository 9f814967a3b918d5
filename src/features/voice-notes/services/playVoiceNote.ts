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

let latestPlaybackId = 0;

/** Plays `voiceNote` until its end, an interruption, `stopSignal` or the next call. */
export async function playVoiceNote(
  { audio, files }: Services,
  voiceNote: VoiceNote,
  options: PlaybackOptions,
): Promise<void> {
  const uri = files.getDocumentUri(voiceNote.path);
  const playbackId = ++latestPlaybackId;
  try {
    await audioSessionMutex.runExclusive(async () => {
      const player = await audio.startPlayback(uri, options.startPositionMs);
      await pollPlayer(player, playbackId, options).finally(() => player.stop());
    });
  } catch (error) {
    throw new UserFacingError(`playback of ${uri} failed`, voiceNoteStrings.playbackFailed, error);
  }
}

async function pollPlayer(
  player: Player,
  playbackId: number,
  { stopSignal, onProgress }: PlaybackOptions,
): Promise<void> {
  while (!stopSignal.aborted && playbackId === latestPlaybackId) {
    const { isPlaying, positionMs } = player.getStatus();
    if (!isPlaying) return;
    onProgress(positionMs);
    await waitForNextPoll(stopSignal);
  }
}
