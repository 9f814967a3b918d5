export function useStorageCleanup(): void {} // PLACEHOLDER
