export type ShareSheet = object; // PLACEHOLDER
