export const drawingQueryKeys = {
  ids: (artistId: string) => ['drawings', 'ids', artistId] as const,
  record: (id: string) => ['drawings', 'record', id] as const,
};
