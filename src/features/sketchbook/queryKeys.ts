export const sketchbookQueryKeys = {
  lastViewedPage: (artistId: string) => ['sketchbook', 'lastViewedPage', artistId] as const,
  cover: (artistId: string) => ['sketchbook', 'cover', artistId] as const,
};
