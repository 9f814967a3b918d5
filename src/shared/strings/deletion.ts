import { formatCount } from './common';

function formatObject(count: number): string {
  return count === 1 ? 'this drawing' : formatCount(count, 'drawing');
}

function formatSubject(count: number): string {
  return count === 1 ? 'Drawing' : formatCount(count, 'drawing');
}

export const deletionStrings = {
  formatDeleteTitle: (count: number) => `Delete ${formatObject(count)}?`,
  formatDeleteMessage: (count: number, isPremium: boolean) =>
    `You can bring ${count === 1 ? 'it' : 'them'} back from Recently deleted for 30 days.` +
    (isPremium
      ? ''
      : ' If you add other drawings first, you’ll need room in the free plan, or Premium.'),
  formatDeleted: (count: number) => `${formatSubject(count)} deleted.`,

  title: 'Recently deleted',
  retention: 'Kept for at least 30 days, then deleted for good.',
  emptyTitle: 'Nothing here',
  emptyMessage: 'Drawings you delete wait here for 30 days, in case you change your mind.',
  formatRemainingDays: (dayCount: number) => `${formatCount(dayCount, 'day')} left`,
  formatArtist: (name: string) => `By ${name}`,
  undelete: 'Restore',
  formatUndeleted: (count: number, artistName?: string) =>
    `${formatSubject(count)} restored${artistName ? ` to ${artistName}’s sketchbook` : ''}.`,
  purge: 'Delete now',
  formatPurgeTitle: (count: number) => `Delete ${formatObject(count)} for good?`,
  purgeMessage: 'The picture, story and voice note go too. This can’t be undone.',
  syncedPurgeMessage:
    'The picture, story and voice note leave this device now, and iCloud at the next sync. Your other devices keep their copy in Recently deleted until its days run out.',
  formatPurged: (count: number) => `${formatSubject(count)} deleted for good.`,

  /** The name of a deleted artist who returns when no device knows their name any more. */
  unnamedArtist: 'Young artist',
};
