export const syncKeys = {
  status: ['sync', 'status'],
};
