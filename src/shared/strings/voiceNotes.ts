/** Returns `durationMs` as "m:ss", rounded to the nearest second. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const voiceNoteStrings = {
  title: 'Voice note',
  listen: 'Listen',
  pause: 'Pause',
  playLabel: 'Play voice note',
  pauseLabel: 'Pause voice note',
  record: 'Record a voice note',
  recordHint: 'Up to a minute, in their own voice',
  lockedHint: 'Keep their voice with Premium',
  stopRecording: 'Stop recording',
  cancelRecording: 'Cancel and keep the earlier voice note',
  formatRemainingTime: (time: string) => `${time} left`,
  options: 'Voice note options',
  recordAgain: 'Record again',
  replaceTitle: 'Record again?',
  replaceMessage:
    'The new recording will replace this one, which stays in Earlier versions for 30 days.',
  replaceConfirm: 'Record',
  delete: 'Delete voice note',
  deleteTitle: 'Delete this voice note?',
  deleteMessage: 'You can bring it back from Earlier versions for 30 days. The drawing stays.',
  pending: 'This voice note isn’t on this device. Sync or a backup that has it will bring it here.',
  deniedTitle: 'The microphone is off',
  deniedMessage: 'Allow the microphone in Settings to record voice notes.',
  recordingFailed: 'The microphone isn’t available. If you’re on a call, try again afterwards.',
  emptyRecording:
    'The recording didn’t work. Check that this device has free space, then try again.',
  tooShort: 'That recording was too short to keep.',
  playbackFailed: 'This voice note couldn’t be played.',
  premiumEnded: 'Premium ended while you were recording. Renew it to keep this voice note.',
  saveFailedTitle: 'The voice note isn’t saved yet',
};
