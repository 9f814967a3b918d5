import {
  type DrawnDate,
  formatDrawnDate,
  moveDrawingsToArtist,
  useDeleteDrawings,
} from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { runWithProgress } from '@/shared/feedback/progress';
import { galleryStrings } from '@/shared/strings/gallery';
import { lightStrings } from '@/shared/strings/lighting';

import { rotateDrawings, setDrawingFields, setLightMode } from '../services/bulkActions';
import { type BulkEdit, useBulkEdit } from './useBulkEdit';
import type { Selection } from './useSelection';

interface BulkActions {
  isPending: boolean;
  setDrawnDate: (drawnDate: DrawnDate) => void;
  setFavorite: (favorite: boolean) => void;
  setLightMode: (lightMode: LightMode) => void;
  moveToArtist: (artist: Artist) => void;
  /** Unlike the other actions, keeps the selection, because a rotation of 180° takes two taps. */
  rotateSelection: () => void;
  deleteSelection: () => void;
}

/** Returns the actions on the selected drawings. None of them ends Select mode. */
export function useBulkActions(
  { birthday }: Artist,
  { selectedIds, clearSelection }: Selection,
): BulkActions {
  const services = useServices();
  const { mutate, isPending } = useBulkEdit();
  const deleteDrawings = useDeleteDrawings();

  function editAndDeselect(edit: BulkEdit): void {
    mutate(edit, { onSuccess: clearSelection });
  }

  return {
    isPending,
    setDrawnDate: (drawnDate) =>
      editAndDeselect({
        applyEdit: () => setDrawingFields(services, selectedIds, drawnDate),
        formatMessage: (count) =>
          galleryStrings.formatDated(count, formatDrawnDate(drawnDate, birthday)),
      }),
    setFavorite: (favorite) =>
      editAndDeselect({
        applyEdit: () => setDrawingFields(services, selectedIds, { favorite }),
        formatMessage: favorite ? galleryStrings.formatStarred : galleryStrings.formatUnstarred,
      }),
    setLightMode: (lightMode) =>
      editAndDeselect({
        applyEdit: () =>
          runWithProgress(lightStrings.applying, (control) =>
            setLightMode(services, selectedIds, lightMode, control),
          ),
        formatMessage: lightStrings.formatApplied,
      }),
    moveToArtist: ({ id, name }) =>
      editAndDeselect({
        applyEdit: () => moveDrawingsToArtist(services, selectedIds, id),
        formatMessage: (count) => galleryStrings.formatMoved(count, name),
      }),
    rotateSelection: () =>
      mutate({
        applyEdit: () =>
          runWithProgress(galleryStrings.rotating, (control) =>
            rotateDrawings(services, selectedIds, control),
          ),
        formatMessage: galleryStrings.formatRotated,
      }),
    async deleteSelection() {
      if (await deleteDrawings(selectedIds)) clearSelection();
    },
  };
}
