import { isCompleteFile } from '@/lib/files/completeFiles';
import { deleteUnusedFiles } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';
import { StorageFullError, UserFacingError } from '@/shared/errors';
import { confirmSaveRetry, type SaveFailureText } from '@/shared/feedback/saveFailure';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { recordAudio, type Recording, type RecordingOptions } from './recordAudio';
import { saveVoiceNote } from './voiceNoteMutations';

/** A shorter recording is a double tap, and must not replace an existing note. */
const MIN_DURATION_MS = 500;
const REQUIRED_FREE_BYTE_COUNT = 5_000_000;

const SAVE_FAILURE_TEXT: SaveFailureText = {
  title: voiceNoteStrings.saveFailedTitle,
  resolvableMessage: voiceNoteStrings.premiumEnded,
};

/** Only Cancel is `cancelled`. Stop, the duration limit and every interruption are `stopped`. */
export type EndReason = 'stopped' | 'cancelled';

interface VoiceNoteOptions extends RecordingOptions {
  /** Called when the recorder has stopped. React Native's `AbortSignal` has no `reason`. */
  getEndReason: () => EndReason;
}

/** Records audio and, unless it is cancelled, saves it as the voice note of `drawingId`. */
export async function recordVoiceNote(
  services: Services,
  drawingId: string,
  options: VoiceNoteOptions,
): Promise<void> {
  const freeByteCount = await services.files.getFreeByteCount();
  if (freeByteCount < REQUIRED_FREE_BYTE_COUNT) throw new StorageFullError();

  const recording = await recordAudio(services.audio, options);
  try {
    if (options.getEndReason() === 'cancelled') return;
    await assertHasAudio(services, recording);
    await saveWithRetry(services, drawingId, recording);
  } finally {
    await deleteUnusedFiles(services.files, [recording.uri]);
  }
}

async function assertHasAudio({ files }: Services, { uri, durationMs }: Recording): Promise<void> {
  if (durationMs < MIN_DURATION_MS) {
    const message = `durationMs must be at least ${MIN_DURATION_MS}, received ${durationMs}`;
    throw new UserFacingError(message, voiceNoteStrings.tooShort);
  }
  if (!(await isCompleteFile(files, uri))) {
    throw new UserFacingError(`${uri} is missing or truncated`, voiceNoteStrings.emptyRecording);
  }
}

/** Retries until the save succeeds or the user discards `recording`, which cannot be recreated. */
async function saveWithRetry(
  services: Services,
  drawingId: string,
  recording: Recording,
): Promise<void> {
  try {
    await saveVoiceNote(services, drawingId, recording);
    services.system.playHaptic('success');
  } catch (error) {
    const shouldRetry = await confirmSaveRetry(services.system, error, SAVE_FAILURE_TEXT);
    if (shouldRetry) await saveWithRetry(services, drawingId, recording);
  }
}
