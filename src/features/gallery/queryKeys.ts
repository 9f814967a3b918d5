export const galleryQueryKeys = {
  /** The mutation key of each write that `SavingIndicator` reports. */
  bulkWrite: ['gallery', 'bulkWrite'],
};
