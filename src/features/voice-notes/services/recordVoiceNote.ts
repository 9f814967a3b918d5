import { getDrawing } from '@/features/drawings';
import { PremiumRequiredError, requestPremium } from '@/features/premium';
import { deleteUnusedFiles } from '@/lib/files/deleteUnusedFiles';
import type { Services } from '@/lib/services/types';
import { getUserMessage, StorageFullError, UserFacingError } from '@/shared/errors';
import { commonStrings } from '@/shared/strings/common';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { MAX_DURATION_MS, recordAudio, type Recording, type RecordingOptions } from './recordAudio';
import { saveVoiceNote } from './voiceNoteMutations';

/** A shorter recording is a double tap, and must not replace an existing note. */
const MIN_DURATION_MS = 500;
/** The last duration read before the recorder stops at its limit is at least this. */
const FULL_DURATION_MS = MAX_DURATION_MS - 1000;
const REQUIRED_FREE_BYTE_COUNT = 5_000_000;

interface VoiceNoteOptions extends RecordingOptions {
  /** Abort it before `stopSignal` to discard the recording. */
  discardSignal: AbortSignal;
  /** Abort it before `stopSignal` if the user ended the recording with Stop. */
  finishSignal: AbortSignal;
}

/**
 * Records audio and saves it as the voice note of `drawingId`. An interrupted recording replaces an
 * earlier note only if the user agrees.
 */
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
    const isComplete = options.finishSignal.aborted || recording.durationMs >= FULL_DURATION_MS;
    if (isComplete || (await confirmReplacement(services, drawingId))) {
      await saveWithRetry(services, drawingId, recording);
    }
  } finally {
    await deleteUnusedFiles(services.files, [recording.uri]);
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

/** Resolves to true without asking if the drawing has no voice note. */
async function confirmReplacement(
  { database, system }: Services,
  drawingId: string,
): Promise<boolean> {
  const { voiceNoteId } = await database.read((context) => getDrawing(context, drawingId));
  if (voiceNoteId === null) return true;

  return system.requestConfirmation({
    title: voiceNoteStrings.interruptedTitle,
    message: voiceNoteStrings.interruptedMessage,
    confirmLabel: voiceNoteStrings.keepNew,
    cancelLabel: voiceNoteStrings.keepEarlier,
    isDestructive: true,
  });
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
