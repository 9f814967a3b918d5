import { useMutation } from '@tanstack/react-query';

import { editDrawings, useDeleteDrawings } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { runWithProgress } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';
import { type CalendarDate, formatCalendarDate } from '@/shared/utils/calendarDate';

import { moveDrawingsToArtist, rotateDrawings } from '../services/bulkActions';
import type { Selection } from './useSelection';

interface BulkActions {
  isPending: boolean;
  setDrawnDate: (drawnAt: CalendarDate) => void;
  setFavorite: (favorite: boolean) => void;
  moveToArtist: (artist: Artist) => void;
  rotateSelection: () => void;
  deleteSelection: () => void;
}

/** Select mode stays on after every action, ready for the next group of drawings. */
export function useBulkActions({ selectedIds, deselectAll }: Selection): BulkActions {
  const services = useServices();
  const deleteDrawings = useDeleteDrawings();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });

  function finishAction(message: string): void {
    services.system.playHaptic('success');
    showToast(message);
    deselectAll();
  }

  return {
    isPending,
    setDrawnDate: (drawnAt) =>
      runAction(async () => {
        await editDrawings(services, selectedIds, { drawnAt });
        finishAction(galleryStrings.formatDated(selectedIds.length, formatCalendarDate(drawnAt)));
      }),
    setFavorite: (favorite) => runAction(() => editDrawings(services, selectedIds, { favorite })),
    moveToArtist: (artist) =>
      runAction(async () => {
        await moveDrawingsToArtist(services, selectedIds, artist.id);
        finishAction(galleryStrings.formatMoved(selectedIds.length, artist.name));
      }),
    rotateSelection: () =>
      runAction(() =>
        runWithProgress(galleryStrings.rotating, (control) =>
          rotateDrawings(services, selectedIds, control),
        ),
      ),
    deleteSelection: () =>
      runAction(async () => {
        if (await deleteDrawings(selectedIds)) deselectAll();
      }),
  };
}
