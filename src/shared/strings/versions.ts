export const versionStrings = {
  title: 'Earlier versions',
  hint: 'These were replaced or deleted, here or on another device. If you bring one back, the one on the page takes its place here.',
  story: 'Story',
  formatVoiceNote: (date: string) => `Voice note from ${date}`,
  playLabel: 'Play this voice note',
  stopLabel: 'Stop this voice note',
  bringBack: 'Bring back',
  storyReturned: 'That story is back on the page.',
  voiceNoteReturned: 'That voice note is back on the page.',
  purgeLabel: 'Delete this version',
  purgeTitle: 'Delete this version for good?',
  purgeMessage: 'The page stays as it is. This can’t be undone.',
};
