import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';

import { restorePageOrder, sortByDrawnDate } from '../services/pageOrder';
import { BULK_WRITE_KEY } from './mutationKeys';

/** The returned function sorts the sketchbook by drawn date and offers Undo. */
export function useSortByDate(artistId: string): () => void {
  const services = useServices();

  const undoMutation = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: (previousIds: string[]) => restorePageOrder(services, artistId, previousIds),
  });

  const sortMutation = useMutation({
    mutationKey: BULK_WRITE_KEY,
    mutationFn: () => sortByDrawnDate(services, artistId),
    onSuccess(previousIds) {
      if (!previousIds) return showToast(galleryStrings.alreadySorted);
      services.system.playHaptic('success');
      showToast(galleryStrings.sorted, {
        label: commonStrings.undo,
        onPress: () => undoMutation.mutate(previousIds),
      });
    },
  });

  return () => sortMutation.mutate();
}
