export type Connectivity = object; // PLACEHOLDER
