import { type Access, canEditArtist, getRemainingDrawingCount } from '@/features/premium';
import type { PermissionStatus } from '@/lib/services/permission';

export type Availability =
  | 'available'
  | 'loading'
  | 'readOnlyArtist'
  | 'drawingLimit'
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'cameraFailed';

interface AvailabilityInput {
  access: Access | undefined;
  artistId: string;
  permission: PermissionStatus | undefined;
  hasCameraFailed: boolean;
}

/** Returns `available`, or the first reason why the camera cannot be shown. */
export function getAvailability({
  access,
  artistId,
  permission,
  hasCameraFailed,
}: AvailabilityInput): Availability {
  if (!access || !permission) return 'loading';
  if (!canEditArtist(access, artistId)) return 'readOnlyArtist';
  if (getRemainingDrawingCount(access) === 0) return 'drawingLimit';
  if (permission === 'undetermined') return 'permissionUndetermined';
  if (permission === 'denied') return 'permissionDenied';
  return hasCameraFailed ? 'cameraFailed' : 'available';
}
