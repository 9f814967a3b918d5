export const yearInReviewQueryKeys = {
  summaries: (artistId: string) => ['yearInReview', 'summaries', artistId] as const,
  covers: (ids: string[]) => ['yearInReview', 'covers', ids] as const,
};
