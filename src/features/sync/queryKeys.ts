export const syncQueryKeys = {
  status: ['sync', 'status'],
};
