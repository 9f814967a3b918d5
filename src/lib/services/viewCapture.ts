export type ViewCapture = object; // PLACEHOLDER
