import { useMutation } from '@tanstack/react-query';

import { getDrawing, rotateDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';

interface PageRotation {
  /** The clockwise degrees that the user has requested and `drawing`'s image does not have yet. */
  pendingRotation: number;
  rotatePage: () => void;
}

/** Calls during a render are queued, so three quick taps turn the page 270°. */
export function usePageRotation(drawing: Drawing): PageRotation {
  const services = useServices();
  const mutation = useMutation<Drawing, Error, { id: string; targetRotation: number }>({
    async mutationFn({ id }) {
      await rotateDrawing(services, id);
      return services.database.read((context) => getDrawing(context, id));
    },
  });

  // The query for `drawing` reloads slightly after the mutation succeeds.
  const isDrawingOutdated =
    mutation.variables?.id === drawing.id &&
    (mutation.isPending || (mutation.isSuccess && drawing.updatedAt < mutation.data.updatedAt));
  const targetRotation = isDrawingOutdated ? mutation.variables.targetRotation : drawing.rotation;

  function rotatePage(): void {
    services.system.playHaptic('lightImpact');
    mutation.mutate({ id: drawing.id, targetRotation: targetRotation + 90 });
  }

  return { pendingRotation: (targetRotation - drawing.rotation + 360) % 360, rotatePage };
}
