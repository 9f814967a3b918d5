export const galleryKeys = {
  /** The mutation key of each write that `SavingIndicator` reports. */
  bulkWrite: ['gallery', 'bulkWrite'],
};
