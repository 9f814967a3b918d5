export function PhotoPickerControls(): null {
  return null; // PLACEHOLDER
}
