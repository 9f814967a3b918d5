export function CameraControls(): null {
  return null; // PLACEHOLDER
}
