import { formatCount } from './common';

export const recoveryStrings = {
  needsRepair: 'Your sketchbook needs repair. Close Cornersun and open it again to start.',

  offerTitle: 'Your sketchbook needs repair',
  causes: {
    corrupt: 'The file that lists your drawings is damaged.',
    missing: 'The file that lists your drawings is missing.',
  },
  formatOffer: (photoCount: number) =>
    photoCount === 0
      ? 'Cornersun can set it aside and rebuild it.'
      : `Cornersun found ${formatCount(photoCount, 'drawing')} on this device and can put your sketchbook back together.`,
  repair: 'Repair sketchbook',
  nothingDeleted: 'The repair deletes no photo and no recording.',

  repairing: 'Repairing your sketchbook',
  keepOpen: 'Please keep Cornersun open.',

  failedTitle: 'The repair didn’t finish',
  tryAgain: 'Try again',

  doneTitle: 'The repair is finished',
  formatFromSnapshot: (drawingCount: number) =>
    `${formatCount(drawingCount, 'drawing')} from the safety copy`,
  fromSnapshotDetail: 'With titles, stories and dates. Your very last changes may be missing.',
  formatFromPhotos: (drawingCount: number) =>
    `${formatCount(drawingCount, 'drawing')} from ${drawingCount === 1 ? 'its photo' : 'their photos'}`,
  fromPhotosDetail:
    'Without titles or stories. If you have a copy in iCloud or a backup, you can get those back in Settings.',
  formatRecordings: (recordingCount: number) =>
    `${formatCount(recordingCount, 'voice note')} found again`,
  recordingsDetail: 'Each is on its page, or in that page’s Earlier versions.',
  formatUnreadable: (photoCount: number) =>
    `${formatCount(photoCount, 'photo')} couldn’t be opened`,
  unreadableDetail: 'iCloud or a backup may have a good copy.',
  formatFound: (drawingCount: number) =>
    `Added ${formatCount(drawingCount, 'drawing')} that had gone missing to the end of this sketchbook.`,
  artistName: 'Recovered',
};
