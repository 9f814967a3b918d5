import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';

import { restorePageOrder, sortByDrawnDate } from '../services/pageOrder';

interface SortByDate {
  isSorting: boolean;
  sortPages: () => void;
}

export function useSortByDate(artistId: string): SortByDate {
  const services = useServices();

  const undo = useMutation({
    mutationFn: (previousIds: string[]) => restorePageOrder(services, artistId, previousIds),
  });

  const sort = useMutation({
    mutationFn: () => sortByDrawnDate(services, artistId),
    onSuccess(previousIds) {
      if (!previousIds) return showToast(galleryStrings.alreadySorted);
      services.system.playHaptic('success');
      showToast(galleryStrings.sorted, {
        label: commonStrings.undo,
        onPress: () => undo.mutate(previousIds),
      });
    },
  });

  return { isSorting: sort.isPending || undo.isPending, sortPages: () => sort.mutate() };
}
