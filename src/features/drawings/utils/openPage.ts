import { router } from 'expo-router';

/** Returns to the Sketchbook, which selects the drawing's artist and turns to its page. */
export function openPage(drawingId: string): void {
  router.dismissTo({ pathname: '/', params: { drawingId } });
}
