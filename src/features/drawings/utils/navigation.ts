import { router } from 'expo-router';

/** Returns to the Sketchbook, which selects the drawing's artist and turns to its page. */
export function openPage(drawingId: string): void {
  router.dismissTo({ pathname: '/', params: { drawingId } });
}

export function openCropEditor(drawingId: string): void {
  router.navigate(`/drawings/${drawingId}/crop`);
}

/** Opens Re-crop at `drawingId`, and continues with the artist's other `needsReview` pages. */
export function openCropReview(drawingId: string): void {
  router.navigate(`/drawings/${drawingId}/crop?review=true`);
}
