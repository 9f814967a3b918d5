export const drawingStrings = {
  untitled: 'Untitled drawing',
  addTitle: 'Add a title',
  checkCrop: 'Check crop',
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  imagePending:
    'This picture isn’t on this device. Sync or a backup that has it will bring it here.',
  formatSavedDate: (date: string) => `Saved ${date}`,
  formatDrawnDate: (date: string) => `Drawn ${date}`,
  formatWholeAge: (age: number) => (age === 0 ? 'Under 1' : `Age ${age}`),
  formatApproximateAge: (age: number) => (age === 0 ? 'Under 1' : `About age ${age}`),
  formatApproximateYear: (year: number) => `Around ${year}`,
  formatYearRange: (firstYear: number, lastYear: number) =>
    firstYear === lastYear ? `${firstYear}` : `${firstYear}–${String(lastYear).slice(2)}`,
};

export const drawnDateStrings = {
  formatTitle: (name: string, isPlural: boolean) =>
    `When did ${name} draw ${isPlural ? 'these' : 'this'}?`,
  precisions: { age: 'Age', year: 'Year', month: 'Month', day: 'Day' },
  formatSubmit: (date: string) => `Use “${date}”`,
  formatBirthdayRequest: (name: string) => `To date drawings by age, add ${name}’s birthday.`,
  saveBirthday: 'Save birthday',
  formatBeforeBirthday: (name: string, birthday: string) =>
    `That’s before ${name}’s birthday, ${birthday}.`,
};

// The widget's fixed text is in targets/widget, because it shows before the app has ever run.
export const widgetStrings = {
  formatByline: (name: string, age: string | null) => (age ? `${name} · ${age}` : name),
};
