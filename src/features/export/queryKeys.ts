export const exportQueryKeys = {
  allImages: ['export', 'allImages'],
} as const;
