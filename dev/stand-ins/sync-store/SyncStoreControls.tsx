export function SyncStoreControls(): null {
  return null; // PLACEHOLDER
}
