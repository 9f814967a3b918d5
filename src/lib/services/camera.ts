export type Camera = object; // PLACEHOLDER
