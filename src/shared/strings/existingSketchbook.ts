export const existingSketchbookStrings = {
  button: 'I already have a sketchbook',
  title: 'Where is your sketchbook?',
  cloud: 'In iCloud',
  cloudHint: 'Synced from your other iPhone or iPad',
  backup: 'In a backup',
  backupHint: 'A folder you saved to Files',

  premiumTitle: 'iCloud sync is part of Premium',
  premiumMessage: 'If you bought Premium on another device, restore your purchase to continue.',
  seePremium: 'See Premium',

  searchingTitle: 'Looking in iCloud…',
  searchingMessage: 'Your sketchbook opens as soon as it’s found.',
  notFoundTitle: 'No sketchbook in iCloud yet',
  notFoundMessage:
    'On your other device, open Settings in Cornersun and turn on Sync with iCloud. Both devices need the same iCloud account.',
  offlineMessage: 'Connect to the internet and your sketchbook will open by itself.',
  signedOutMessage: 'Sign in from the Settings app, with the same account as your other device.',
  checkAgain: 'Check again',
};
