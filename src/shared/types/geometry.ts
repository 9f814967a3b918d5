export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * Top-left, top-right, bottom-right and bottom-left. Stored corners are fractions of the photo's
 * size, and lie slightly outside 0–1 where the photo cuts off a corner of the paper.
 */
export type Quadrilateral = [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;
