export type PhotoPicker = object; // PLACEHOLDER
