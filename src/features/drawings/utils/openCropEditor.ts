import { router } from 'expo-router';

export function openCropEditor(drawingId: string): void {
  router.navigate(`/drawings/${drawingId}/crop`);
}

/** Opens Re-crop at `drawingId`, and continues with the artist's other `needsReview` pages. */
export function openCropReview(drawingId: string): void {
  router.navigate(`/drawings/${drawingId}/crop?review=true`);
}
