import { formatCount } from './common';

export const artistStrings = {
  formatAge(years: number, months: number): string {
    if (years === 0) return `${months} mo`;
    return months === 0 ? formatCount(years, 'yr') : `${formatCount(years, 'yr')} ${months} mo`;
  },

  setupTagline: 'Every drawing, kept.',
  setupQuestion: 'Who is the artist?',
  setupPrivacy: 'No account. Drawings stay on your device.',
  formatStartLabel: (name: string) => (name ? `Start ${name}’s sketchbook` : 'Start a sketchbook'),

  name: 'Name',
  namePlaceholder: 'Your child’s name',
  nameRequired: 'Enter a name for the artist.',
  birthday: 'Birthday',
  birthdayHint: 'Optional. Shows their age on each page.',
  add: 'Add',
  addBirthday: 'Add birthday',
  removeBirthday: 'Remove birthday',
  formatBirthdayLabel: (date: string) => `Birthday, ${date}`,
  picture: 'Picture',
  choosePhoto: 'Choose a photo',
  presetLabels: {
    cat: 'Cat',
    rabbit: 'Rabbit',
    turtle: 'Turtle',
    fish: 'Fish',
    rocket: 'Rocket',
    bird: 'Bird',
    flower: 'Flower',
    dog: 'Dog',
    sun: 'Sun',
  },

  addArtist: 'Add artist',
  editArtist: 'Edit artist',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered hasn’t been saved.',
  keepEditing: 'Keep editing',

  mergeSketchbooks: 'Merge sketchbooks',
  mergeHint: 'If the same child has two',
  mergePickerTitle: 'Merge into whose sketchbook?',
  formatMergeTitle: (sourceName: string, targetName: string) =>
    `Merge ${sourceName} into ${targetName}?`,
  formatMergeMessage(drawingCount: number, targetName: string): string {
    const result = `The two become one sketchbook, named ${targetName}.`;
    if (drawingCount === 0) return result;
    return `${result} The ${formatCount(drawingCount, 'drawing')} from this one will be at the end.`;
  },
  merge: 'Merge',
  merged: 'Sketchbooks merged.',

  deleteArtist: 'Delete artist',
  formatDeleteTitle: (name: string) => `Delete ${name}?`,
  deleteMessage:
    'Their sketchbook is empty. Any of their drawings in Recently deleted stay there, and can be restored to another sketchbook.',
  deletionBlockers: {
    lastArtist: 'Your only artist can’t be deleted.',
    hasDrawings: 'To delete this artist, first move or delete their drawings.',
  },
};
