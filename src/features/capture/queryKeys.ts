export const captureQueryKeys = {
  permission: ['capture', 'permission'],
  previewRotation: ['capture', 'previewRotation'],
  cameraState: ['capture', 'cameraState'],
} as const;
