import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import { dismissToast } from '@/shared/feedback/toast';

export interface Session {
  /** Drawings of the active artist, in the order to show them. */
  drawingIds: string[];
  /** Defaults to the first drawing. */
  initialDrawingId?: string;
  /** Navigates away from the drawing that is shown. Defaults to going back. */
  onLeave?: (drawingId: string) => void;
}

/** A session can have thousands of ids, which is too many for a route parameter. */
export const sessionStore = createStore<{ session: Session }>(() => ({
  session: { drawingIds: [] },
}));

export function openLookTogether(session: Session): void {
  // The action of a toast, such as Undo, would change a record.
  dismissToast();
  sessionStore.setState({ session });
  router.navigate('/look-together');
}
