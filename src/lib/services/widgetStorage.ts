export type WidgetStorage = object; // PLACEHOLDER
