import { type Access, canEditArtist, getRemainingDrawingCount } from '@/features/premium';
import type { PermissionStatus } from '@/lib/services/system';

export type AccessBlocker = 'readOnlyArtist' | 'drawingLimit';

export type Availability =
  | 'available'
  | 'loading'
  | AccessBlocker
  | 'permissionUndetermined'
  | 'permissionDenied'
  | 'cameraFailed';

interface AvailabilityInput {
  access: Access | undefined;
  artistId: string;
  permission: PermissionStatus | undefined;
  hasCameraFailed: boolean;
  isSaving: boolean;
}

/** Returns why a drawing cannot be added for `artistId` without Premium, or null if it can. */
export function getAccessBlocker(access: Access, artistId: string): AccessBlocker | null {
  if (!canEditArtist(access, artistId)) return 'readOnlyArtist';
  return getRemainingDrawingCount(access) === 0 ? 'drawingLimit' : null;
}

/** Returns `available`, or the first reason why the camera cannot be shown. */
export function getAvailability({
  access,
  artistId,
  permission,
  hasCameraFailed,
  isSaving,
}: AvailabilityInput): Availability {
  if (!access || !permission) return 'loading';
  const accessBlocker = getAccessBlocker(access, artistId);
  // A retake uses one more page only until its save has ended.
  if (accessBlocker && !isSaving) return accessBlocker;
  if (permission === 'undetermined') return 'permissionUndetermined';
  if (permission === 'denied') return 'permissionDenied';
  return hasCameraFailed ? 'cameraFailed' : 'available';
}
