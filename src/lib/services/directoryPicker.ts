export type DirectoryPicker = object; // PLACEHOLDER
