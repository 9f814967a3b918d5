export function useAutomaticSync(): void {} // PLACEHOLDER

export function SyncSettingsSection(): null {
  return null; // PLACEHOLDER
}
