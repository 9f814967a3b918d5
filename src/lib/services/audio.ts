export type Audio = object; // PLACEHOLDER
