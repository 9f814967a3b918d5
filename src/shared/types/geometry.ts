export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Top-left, top-right, bottom-right and bottom-left. Stored corners are normalized to 0–1. */
export type Quadrilateral = [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;
