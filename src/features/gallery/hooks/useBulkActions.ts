import { useMutation } from '@tanstack/react-query';

import { useActiveArtist } from '@/features/artists';
import {
  type DrawnDate,
  editDrawings,
  formatDrawnDate,
  useDeleteDrawings,
} from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { runWithProgress } from '@/shared/feedback/progress';
import { showToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';

import { moveDrawingsToArtist, rotateDrawings } from '../services/bulkActions';
import { BULK_WRITE_KEY } from './mutationKeys';
import type { Selection } from './useSelection';

interface BulkActions {
  isPending: boolean;
  setDrawnDate: (drawnDate: DrawnDate) => void;
  setFavorite: (favorite: boolean) => void;
  moveToArtist: (artist: Artist) => void;
  rotateSelection: () => void;
  deleteSelection: () => void;
}

/** Returns the actions on the selected drawings. None of them ends Select mode. */
export function useBulkActions({ selectedIds, deselectAll }: Selection): BulkActions {
  const services = useServices();
  const birthday = useActiveArtist()?.birthday ?? null;
  const deleteDrawings = useDeleteDrawings();

  function finishAction(message: string): void {
    services.system.playHaptic('success');
    showToast(message);
    deselectAll();
  }

  const dateMutation = useMutation({
    mutationKey: BULK_WRITE_KEY,
    async mutationFn(drawnDate: DrawnDate) {
      await editDrawings(services, selectedIds, drawnDate);
      finishAction(
        galleryStrings.formatDated(selectedIds.length, formatDrawnDate(drawnDate, birthday)),
      );
    },
  });

  const favoriteMutation = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: (favorite: boolean) => editDrawings(services, selectedIds, { favorite }),
  });

  const moveMutation = useMutation({
    mutationKey: BULK_WRITE_KEY,
    async mutationFn(artist: Artist) {
      await moveDrawingsToArtist(services, selectedIds, artist.id);
      finishAction(galleryStrings.formatMoved(selectedIds.length, artist.name));
    },
  });

  const rotateMutation = useMutation({
    mutationFn: () =>
      runWithProgress(galleryStrings.rotating, (control) =>
        rotateDrawings(services, selectedIds, control),
      ),
  });

  async function deleteSelection(): Promise<void> {
    if (await deleteDrawings(selectedIds)) deselectAll();
  }

  return {
    isPending: [dateMutation, favoriteMutation, moveMutation, rotateMutation].some(
      (mutation) => mutation.isPending,
    ),
    setDrawnDate: dateMutation.mutate,
    setFavorite: favoriteMutation.mutate,
    moveToArtist: moveMutation.mutate,
    rotateSelection: rotateMutation.mutate,
    deleteSelection,
  };
}
