export type ImageNormalizer = object; // PLACEHOLDER
