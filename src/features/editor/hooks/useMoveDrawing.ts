import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { moveDrawingsToArtist, offerUndo, revertChanges } from '@/features/drawings';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { pageDetailStrings } from '@/shared/strings/editor';

/** Returns the mutation that moves the drawing to another artist's sketchbook and offers Undo. */
export function useMoveDrawing(drawingId: string): UseMutationResult<void, Error, Artist> {
  const services = useServices();

  return useMutation({
    async mutationFn(artist) {
      const changes = await moveDrawingsToArtist(services, [drawingId], artist.id);
      services.system.playHaptic('success');
      offerUndo(services, pageDetailStrings.formatMoved(artist.name), () =>
        services.database.write((transaction) => revertChanges(transaction, changes)),
      );
    },
  });
}
