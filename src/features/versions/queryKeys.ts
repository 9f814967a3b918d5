export const versionQueryKeys = {
  list: (drawingId: string) => ['versions', drawingId] as const,
};
