export type Printer = object; // PLACEHOLDER
