import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import type { Rotation } from '@/shared/types/geometry';

/** A half turn of an iPad changes no layout and fires no event, so the rotation is polled. */
const REFETCH_INTERVAL_MS = 250;

export function usePreviewRotation(): Rotation | undefined {
  const { camera } = useServices();
  const { data } = useQuery({
    queryKey: ['camera', 'previewRotation'],
    queryFn: camera.getPreviewRotation,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
    throwOnError: true,
  });
  return data;
}
