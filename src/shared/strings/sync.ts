import { formatCount } from './common';

export const syncStrings = {
  sectionTitle: 'iCloud',
  toggle: 'Sync with iCloud',
  toggleHint: 'One sketchbook on iPhone and iPad',
  togglePremiumHint: 'With Premium, for iPhone and iPad',

  upToDate: 'Up to date',
  syncing: 'Syncing…',
  waiting: 'Waiting for connection',
  paused: 'Sync is paused',
  signedOut: 'Signed out of iCloud',
  awaitingFiles: 'Waiting for photos or voice notes',
  updateRequired: 'Update Cornersun to finish syncing',
  failed: 'Sync didn’t finish',

  neverSynced: 'Not synced yet',
  formatLastSync: (time: string) => `Last synced ${time}`,
  formatRemaining: (count: number) => `${formatCount(count, 'item')} left`,
  formatUnsent: (count: number) => `${formatCount(count, 'change')} to send`,
  formatAwaited: (count: number) => `${formatCount(count, 'item')} still to come`,

  reasons: {
    premiumEnded: 'Premium has ended. Every drawing stays here.',
    unavailable: 'iCloud isn’t accepting changes right now.',
    throttled: 'iCloud is busy. Sync continues in a moment.',
    quotaExceeded:
      'iCloud is full. Your drawings are still here. Free up space in the Settings app.',
    storageFull: 'This device is nearly full. Free up some space to get the rest of your drawings.',
    signedOut: 'Your drawings are still here. Sign in from the Settings app to keep syncing.',
    restricted: 'Screen Time or a device profile is blocking iCloud.',
    accountChanged:
      'This device now uses a different iCloud account. Sync won’t use it until you agree.',
    zoneDeleted: 'Your sketchbook was removed from iCloud. It’s still on this device.',
    awaitingFiles: 'If another device has them, open Cornersun there. If not, restore a backup.',
    updateRequired: 'Some changes came from a newer version of the app.',
    failed: 'Your drawings are safe, and Cornersun will try again.',
  },

  notices: {
    quotaExceeded: 'Not syncing: iCloud is full',
    storageFull: 'Not syncing: this device is full',
    signedOut: 'Not syncing: signed out of iCloud',
    restricted: 'Not syncing: iCloud is blocked',
    accountChanged: 'Not syncing: different iCloud account',
    zoneDeleted: 'Not syncing: removed from iCloud',
    updateRequired: 'Update Cornersun to finish syncing',
  },
  noticeAction: 'Details',

  renewPremium: 'Renew Premium',
  upload: 'Upload',
  accountChanged: {
    action: 'Sync with this account',
    title: 'Upload to this iCloud account?',
    message:
      'Every drawing, story and voice note on this device will be copied to the account that’s signed in now, and combined with any sketchbook already there.',
  },
  zoneDeleted: {
    action: 'Upload everything again',
    title: 'Upload to iCloud again?',
    message: 'Every drawing, story and voice note on this device will be copied to your iCloud.',
  },
};
