/** Returns "1 drawing" or "1,200 drawings". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

export const commonStrings = {
  back: 'Back',
  backToSketchbook: 'Back to the sketchbook',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  dismissHint: 'Dismisses this message',
  discard: 'Discard',
  done: 'Done',
  import: 'Import',
  ok: 'OK',
  openSettings: 'Open Settings',
  preparing: 'Getting ready…',
  retry: 'Retry',
  rotate: 'Rotate',
  save: 'Save',
  saving: 'Saving',
  share: 'Share',
  undo: 'Undo',
  monthNames: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  previousYear: 'Previous year',
  nextYear: 'Next year',
  formatProgress: (current: number, total: number) =>
    `${current.toLocaleString()} of ${total.toLocaleString()}`,
  errorTitle: 'Something went wrong',
  unexpectedError: 'That didn’t work. Your drawings are safe, so please try again.',
  storageFull: 'There isn’t enough space on this device. Free up some space and try again.',
  databaseOpenFailed:
    'Your sketchbook couldn’t be opened. Nothing has been deleted. Check that this device has free space and that Cornersun is up to date, then try again.',
};
