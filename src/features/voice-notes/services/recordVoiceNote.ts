import { PremiumRequiredError, requestPremium } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { getUserMessage, StorageFullError, UserFacingError } from '@/shared/errors';
import { commonStrings } from '@/shared/strings/common';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { recordAudio, type Recording, type RecordingOptions } from './recordAudio';
import { saveVoiceNote } from './voiceNoteMutations';

/** A shorter recording is a double tap, and must not replace an existing note. */
const MIN_DURATION_MS = 500;
const REQUIRED_FREE_BYTE_COUNT = 5_000_000;

interface VoiceNoteOptions extends RecordingOptions {
  /** Abort it before `stopSignal` to discard the recording. */
  discardSignal: AbortSignal;
}

/** Records audio and saves it as the voice note of `drawingId`, however the recording ends. */
export async function recordVoiceNote(
  services: Services,
  drawingId: string,
  options: VoiceNoteOptions,
): Promise<void> {
  const freeByteCount = await services.files.getFreeByteCount();
  if (freeByteCount < REQUIRED_FREE_BYTE_COUNT) throw new StorageFullError();

  const recording = await recordAudio(services.audio, options);
  try {
    if (options.discardSignal.aborted) return;
    await assertHasAudio(services, recording);
    await saveWithRetry(services, drawingId, recording);
  } finally {
    await services.files.deleteFile(recording.uri);
  }
}

async function assertHasAudio({ files }: Services, { uri, durationMs }: Recording): Promise<void> {
  if (durationMs < MIN_DURATION_MS) {
    const message = `durationMs must be at least ${MIN_DURATION_MS}, received ${durationMs}`;
    throw new UserFacingError(message, voiceNoteStrings.tooShort);
  }
  if (!(await files.getFileSize(uri))) {
    throw new UserFacingError(`${uri} is missing or empty`, voiceNoteStrings.emptyRecording);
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
    if (await confirmRetry(services, error)) await saveWithRetry(services, drawingId, recording);
  }
}

async function confirmRetry({ system }: Services, error: unknown): Promise<boolean> {
  const hasLapsed = error instanceof PremiumRequiredError;
  if (hasLapsed && (await requestPremium(error.reason))) return true;

  return system.requestConfirmation({
    title: voiceNoteStrings.saveFailedTitle,
    message: hasLapsed ? voiceNoteStrings.premiumEnded : getUserMessage(error),
    confirmLabel: commonStrings.retry,
    cancelLabel: commonStrings.discard,
    isDestructive: false,
  });
}
