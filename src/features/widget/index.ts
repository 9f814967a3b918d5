export function useWidgetUpdates(): void {} // PLACEHOLDER
