import { formatCount } from './common';

export const captureStrings = {
  drawnToday: 'Drawn today',
  turnTorchOn: 'Turn the light on',
  turnTorchOff: 'Turn the light off',
  modeGroup: 'Capture mode',
  modes: { auto: 'Auto', manual: 'Manual' },
  shutter: 'Take photo',
  hints: {
    searching: 'Hold the camera above a drawing',
    noPaper: 'Try a more contrasting surface',
    noFrames: 'Can’t auto capture. Tap the shutter',
    holding: 'Hold still…',
    exposing: 'Hold still…',
    manual: 'Tap the shutter when you’re ready',
    saving: 'Saving…',
    saved: 'Saved. Ready for the next one',
    discarded: 'Discarded. Tap the shutter to retake it',
  },
  formatShotCount: (count: number) => `${formatCount(count, 'drawing')} saved`,
  reviewHint: 'Shows the last shot',
  lastShotTitle: 'Last shot',
  uncropped: 'The paper’s edges weren’t found, so the whole photo was kept. You can crop it later.',
  keep: 'Keep',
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
  keepPaper: 'Don’t throw the paper away yet.',
  limitFailure: 'There are no free pages left.',
  unexpectedFailure: 'Something went wrong with the photo.',
  failedPhoto: 'The photo that wasn’t saved',
  retrySave: 'Try saving again',
  captureAgain: 'Capture it again',
  formatUnsavedCount: (count: number) =>
    `${formatCount(count, 'drawing')} ${count === 1 ? 'wasn’t' : 'weren’t'} saved`,
};
