import { formatCount } from './common';

export const captureStrings = {
  drawnToday: 'Drawn today',
  today: 'Today',
  formatDateLabel: (date: string) => `Drawn: ${date}`,
  turnTorchOn: 'Turn the light on',
  turnTorchOff: 'Turn the light off',
  modeGroup: 'Capture mode',
  modes: { auto: 'Auto', manual: 'Manual' },
  shutter: 'Take photo',
  formatArtistLabel: (name: string) => `${name}’s sketchbook`,
  artistSheetTitle: 'Whose drawings are next?',
  activeArtist: 'New drawings go here',
  lockedArtist: 'Needs Premium',
  hints: {
    searching: { title: 'Hold the camera above a drawing' },
    noPaper: { title: 'Try a more contrasting surface' },
    noFrames: { title: 'Can’t auto capture', detail: 'Tap the shutter' },
    holding: { title: 'Hold still…' },
    blurred: { title: 'Focusing…', detail: 'Try a little farther away' },
    covered: { title: 'Move your hand off the drawing' },
    manual: { title: 'Tap the shutter when you’re ready' },
    similar: { title: 'Looks like the last one', detail: 'If it’s new, tap the shutter' },
    awaitingRetake: { title: 'Ready to retake', detail: 'Show it, then tap the shutter' },
    exposing: { title: 'Hold still…' },
    saving: { title: 'Saving…' },
    saved: { title: 'Saved' },
    failed: { title: 'Not saved' },
    discarded: { title: 'Discarded', detail: 'Tap the shutter to retake it' },
    blurredShot: { title: 'That shot looks blurry' },
    coveredShot: { title: 'A hand may be in that shot' },
  },
  interruptions: {
    multitasking: {
      title: 'The camera needs the whole screen',
      message: 'Make Cornersun full screen, or import photos you already have.',
    },
    inUse: {
      title: 'The camera is in use',
      message: 'It comes back when your call ends or the other app is done with it.',
    },
    overheated: {
      title: 'The camera needs to cool down',
      message: 'It comes back when this device is cooler.',
    },
    stopped: {
      title: 'The camera is paused',
      message: 'If it doesn’t come back in a moment, tap Done and open it again.',
    },
  },
  record: 'Tell me about it',
  addStory: 'Add the story',
  retake: 'Retake',
  keptForVoiceNote: 'The earlier shot has a voice note, so both were kept.',
  formatShotCount: (count: number) => `${formatCount(count, 'drawing')} saved`,
  review: 'See these shots',
  reviewDefect: 'Check an unclear shot',
  reviewHint: 'Shows these shots',
  reviewDefectHint: 'Shows these shots. One may need a retake',
  shotsTitle: 'Just captured',
  formatShotLabel: (shotNumber: number) => `Shot ${shotNumber}`,
  warnings: {
    blurred: 'This shot looks blurry. Keep the paper for now.',
    covered: 'A hand may be in this shot. Keep the paper for now.',
    uncropped:
      'The paper’s edges weren’t found, so the whole photo was kept. You can crop it later.',
  },
  unavailable: {
    permissionUndetermined: {
      title: 'Capture without a tap',
      message:
        'Hold the camera above a drawing. Cornersun finds the paper, takes the photo and straightens it.',
    },
    permissionDenied: {
      title: 'The camera is off',
      message:
        'Cornersun needs the camera to photograph drawings. Allow it in Settings, or import photos you already have.',
    },
    cameraFailed: {
      title: 'The camera isn’t available',
      message: 'It couldn’t be started. Try again, or import photos you already have.',
    },
    drawingLimit: {
      title: 'No free pages left',
      message: 'Every drawing so far is saved. Keep the rest on paper, or get Premium to go on.',
    },
    readOnlyArtist: {
      title: 'This sketchbook is read-only',
      message: 'Its drawings are safe. Get Premium to add new ones.',
    },
  },
  failureTitle: 'This drawing wasn’t saved',
  repeatedFailureTitle: 'It still couldn’t be saved',
  keepPaper: 'Don’t throw the paper away yet.',
  accessFailures: {
    drawingLimit: 'There are no free pages left. Get Premium to save it.',
    readOnlyArtist: 'This sketchbook is read-only. Get Premium to save it.',
  },
  unexpectedFailure: 'Something went wrong with the photo.',
  failedPhoto: 'The photo that wasn’t saved',
  retrySave: 'Try saving again',
  captureAgain: 'Capture it again',
  formatUnsavedCount: (count: number) =>
    `${formatCount(count, 'drawing')} ${count === 1 ? 'wasn’t' : 'weren’t'} saved`,
};
