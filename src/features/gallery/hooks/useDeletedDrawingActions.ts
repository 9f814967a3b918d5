import { useMutation } from '@tanstack/react-query';

import { useArtists } from '@/features/artists';
import { purgeDrawings, undeleteDrawings } from '@/features/drawings';
import { readSettings } from '@/lib/database/settings';
import { useServices } from '@/lib/services/context';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { deletionStrings } from '@/shared/strings/deletion';

import { galleryQueryKeys } from '../queryKeys';

interface DeletedDrawingActions {
  isPending: boolean;
  undeleteDrawings: (ids: string[]) => void;
  confirmPurge: (ids: string[]) => Promise<void>;
}

/** Calls `onSuccess` when the drawings have left Recently deleted. */
export function useDeletedDrawingActions(onSuccess: () => void): DeletedDrawingActions {
  const services = useServices();
  const artists = useArtists();

  const undeleteMutation = useMutation({
    mutationKey: galleryQueryKeys.bulkWrite,
    mutationFn: (ids: string[]) => undeleteDrawings(services, ids),
    onSuccess(artistIds) {
      const soleArtist = artists?.find(({ id }) => artistIds.every((artistId) => artistId === id));
      services.system.playHaptic('success');
      showToast(deletionStrings.formatUndeleted(artistIds.length, soleArtist?.name));
      onSuccess();
    },
    onError: (error, ids): void => presentErrorWithRetry(error, () => undeleteMutation.mutate(ids)),
  });

  const purgeMutation = useMutation({
    mutationKey: galleryQueryKeys.bulkWrite,
    mutationFn: (ids: string[]) => purgeDrawings(services, ids),
    onSuccess(_result, ids) {
      showToast(deletionStrings.formatPurged(ids.length));
      onSuccess();
    },
  });

  async function confirmPurge(ids: string[]): Promise<void> {
    const { lastSyncAt } = await services.database.read(readSettings);
    const isConfirmed = await services.system.requestConfirmation({
      title: deletionStrings.formatPurgeTitle(ids.length),
      message:
        lastSyncAt === null ? deletionStrings.purgeMessage : deletionStrings.syncedPurgeMessage,
      confirmLabel: commonStrings.delete,
      cancelLabel: commonStrings.cancel,
      isDestructive: true,
    });
    if (isConfirmed) purgeMutation.mutate(ids);
  }

  return {
    isPending: undeleteMutation.isPending || purgeMutation.isPending,
    undeleteDrawings: undeleteMutation.mutate,
    confirmPurge,
  };
}
