import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import type { PermissionStatus } from '@/lib/services/permission';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';

interface CameraPermission {
  /** Undefined while loading. */
  permission: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['camera', 'permission'],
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
