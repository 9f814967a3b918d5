// targets/widget/WidgetSchedule.swift decodes `WidgetEntry` and `WidgetSchedule` from JSON.

export interface WidgetEntry {
  drawingId: string;
  title: string | null;
  /** The artist's name and age. */
  byline: string;
  drawnDate: string;
  /** A file name in the image directory. */
  imageName: string;
  /** The link that a tap opens. */
  url: string;
}

export interface WidgetSchedule {
  /** The local day of `entries[0]`, counted from 1970-01-01. */
  firstDayNumber: number;
  /** One entry per day. The sequence repeats after its end. */
  entries: WidgetEntry[];
  /** The drawing that was shown on the day before `firstDayNumber`. */
  previousDrawingId?: string;
}

/** The app group that the app shares with the widget. */
export interface WidgetStorage {
  /** Returns a URI that the `FileStore` methods accept. */
  getImageDirectoryUri(): string;
  readSchedule(): WidgetSchedule | null;
  /** Replaces the stored schedule and reloads the widget. */
  saveSchedule(schedule: WidgetSchedule): void;
}
