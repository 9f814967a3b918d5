export const artistQueryKeys = {
  list: ['artists', 'list'],
  active: ['artists', 'active'],
  record: (id: string) => ['artists', 'record', id] as const,
  deletionBlocker: (id: string) => ['artists', 'deletionBlocker', id] as const,
};
