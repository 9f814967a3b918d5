/** The mutation key of each write that `SavingIndicator` reports. */
export const BULK_WRITE_KEY = ['gallery', 'bulkWrite'];
