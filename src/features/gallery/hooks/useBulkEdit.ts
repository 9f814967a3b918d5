import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type DrawingChange, offerUndo } from '@/features/drawings';
import { useServices } from '@/lib/services/context';
import { showToast } from '@/shared/feedback/toast';
import { galleryStrings } from '@/shared/strings/gallery';

import { galleryQueryKeys } from '../queryKeys';
import { undoChanges } from '../services/bulkActions';

export interface BulkEdit {
  applyEdit: () => Promise<DrawingChange[]>;
  formatMessage: (changeCount: number) => string;
  /** Shown, without Undo, if `applyEdit` changed no drawing. */
  unchangedMessage?: string;
}

/** Every change to several drawings runs through this mutation, which offers Undo for it. */
export function useBulkEdit(): UseMutationResult<DrawingChange[], Error, BulkEdit> {
  const services = useServices();

  return useMutation({
    mutationKey: galleryQueryKeys.bulkWrite,
    mutationFn: ({ applyEdit }) => applyEdit(),
    onSuccess(changes, { formatMessage, unchangedMessage = galleryStrings.unchanged }) {
      if (changes.length === 0) return showToast(unchangedMessage);
      services.system.playHaptic('success');
      offerUndo(services, formatMessage(changes.length), () => undoChanges(services, changes));
    },
  });
}
