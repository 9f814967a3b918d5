export type SyncStore = object; // PLACEHOLDER
