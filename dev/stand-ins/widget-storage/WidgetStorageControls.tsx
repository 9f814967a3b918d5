export function WidgetStorageControls(): null {
  return null; // PLACEHOLDER
}
