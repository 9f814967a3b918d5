export const settingsStrings = {
  title: 'Settings',
  drawingsSection: 'Your drawings',
  recentlyDeletedHint: 'Kept for 30 days',
  privacy: 'Privacy',
  privacySummary:
    'No account, no ads, no tracking. Drawings stay on this device and, if you turn on sync, in your own iCloud.',
  privacyPolicy: 'Privacy policy',
  formatVersion: (version: string) => `Cornersun ${version}`,
  /** PRIVACY.md publishes the same policy. Change both together. */
  privacySections: [
    {
      title: 'We collect nothing',
      text: 'Cornersun has no account, no ads and no analytics. We have no servers, so we never see your child’s name, drawings or voice.',
    },
    {
      title: 'Where drawings are kept',
      text: 'Drawings, stories and voice notes are stored on your device and are part of its own backups. If you turn on sync, they are also copied to your private iCloud, which we can’t read. Sync and backups hold the original, uncropped photos, which can show what was around the paper.',
    },
    {
      title: 'Camera, microphone and Photos',
      text: 'The camera is on only in Capture, and the microphone only while you record. Cornersun sees only the photos you pick, and removes their location before saving them. An image that you share carries its title, story, date and your child’s name, and never a location.',
    },
    {
      title: 'Purchases',
      text: 'Apple handles payments. Cornersun asks the App Store only for prices and for what you have bought.',
    },
    {
      title: 'Deleting',
      text: 'A deleted drawing stays in Recently deleted for at least 30 days on each device. Delete now erases it from that device and from iCloud, but not from your other devices or earlier backups. Deleting the app removes everything it stored on your device. You can remove the iCloud copy in your device’s iCloud storage settings.',
    },
  ],
};
