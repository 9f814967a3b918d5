import { openPage } from '@/features/drawings';
import { dismissOpenSheets } from '@/shared/feedback/openSheets';

const LINK_PREFIX = 'cornersun:///?drawingId=';

export function createWidgetLink(drawingId: string): string {
  return LINK_PREFIX + drawingId;
}

/**
 * Returns the path that expo-router should open, or null if the link is handled here. In a running
 * app, expo-router would push a second Sketchbook on top of the current screen.
 */
export function redirectWidgetLink({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (initial || !path.startsWith(LINK_PREFIX)) return path;
  dismissOpenSheets();
  openPage(path.slice(LINK_PREFIX.length));
  return null;
}
