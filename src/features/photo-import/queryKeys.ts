export const photoImportQueryKeys = {
  /** The mutation key, by which a second import sees that one is running. */
  import: ['photoImport', 'import'],
};
