export type PhotoLibrary = object; // PLACEHOLDER
