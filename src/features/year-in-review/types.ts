export interface MonthSummary {
  drawingCount: number;
  /** Null if each of its drawings needs a crop review or has no page on this device. */
  coverId: string | null;
}

export interface YearSummary {
  year: number;
  /** Includes `unknownMonth`. */
  drawingCount: number;
  /** Twelve entries, starting with January. */
  months: MonthSummary[];
  /** The drawings that are dated only by a year or an age. */
  unknownMonth: MonthSummary;
}

/** What both the screen and the poster show. */
export interface YearReview {
  artistName: string;
  /** "From age 4 to 5", or null if the age is unknown. */
  ages: string | null;
  summary: YearSummary;
}
