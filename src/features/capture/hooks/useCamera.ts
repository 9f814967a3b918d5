import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import type { CameraFeed, CameraState } from '@/lib/services/camera';
import { useServices } from '@/lib/services/context';
import type { PermissionStatus } from '@/lib/services/system';
import { useAppStateChange } from '@/shared/hooks/appState';
import type { Rotation } from '@/shared/types/geometry';

import { captureQueryKeys } from '../queryKeys';

const POLLING_OPTIONS = { refetchInterval: 250, gcTime: 0, throwOnError: true };

interface CameraPermission {
  /** Undefined while loading. */
  permission: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: captureQueryKeys.permission,
    queryFn: camera.getPermission,
    gcTime: 0,
    throwOnError: true,
  });
  const requestMutation = useMutation({
    mutationFn: camera.requestPermission,
    onSuccess: () => refetch(),
  });

  // The user can change the permission in Settings.
  useAppStateChange((status) => {
    if (status === 'active') void refetch();
  });

  return { permission, requestPermission: () => requestMutation.mutate() };
}

/** A half turn of an iPad changes no layout and fires no event, so the rotation is polled. */
export function usePreviewRotation(): Rotation | undefined {
  const { camera } = useServices();
  return useQuery({
    queryKey: captureQueryKeys.previewRotation,
    queryFn: camera.getPreviewRotation,
    ...POLLING_OPTIONS,
  }).data;
}

/** Returns undefined until the camera is ready. */
export function useCameraState(feed: CameraFeed | null): CameraState | undefined {
  return useQuery({
    queryKey: captureQueryKeys.cameraState,
    queryFn: feed?.getState ?? skipToken,
    ...POLLING_OPTIONS,
  }).data;
}
