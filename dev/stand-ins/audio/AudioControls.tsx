export function AudioControls(): null {
  return null; // PLACEHOLDER
}
