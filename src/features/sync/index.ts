export function useAutomaticSync(): void {} // PLACEHOLDER
