import type { Point } from '@/shared/types/geometry';

import {
  A4_SIZE,
  drawRectangle,
  drawSamplePaper,
  drawShadow,
  drawShape,
  drawStroke,
  drawTable,
  drawTileGrid,
  PAPER_COLOR,
  WHITE_PAPER,
  WOOD_COLOR,
  WOOD_TABLE,
} from './layers';
import type { SceneOptions } from './renderScene';

/** Scenes by title. The detector's tests and its benchmark share them. */
export type SceneSet = Record<string, SceneOptions>;

const HOUSE_PAPER = drawSamplePaper('house.jpg', A4_SIZE);
const MOUNTED_PAPER = drawSamplePaper('cat.jpg', { width: 150, height: 205 });
const WHITE_TABLE = drawTable('#f0efea');
const DRAWN_BORDER = drawStroke('M-80 -120H80V120H-80Z', '#235', 10);
/** The part of the table that the default camera sees. */
const VISIBLE_SIZE = { width: 330, height: 440 };
const BLUE_SKY = drawShape('M-400 -400H400V-160H-400Z', '#6ab0e8');
const BROWN_GROUND = drawShape('M-400 160H400V400H-400Z', WOOD_COLOR);
const SQUARE_SIZE = { width: 220, height: 220 };
const NARROW_SIZE = { width: 130, height: 340 };

/** Draws one line of handwriting at `y`. */
function drawWriting(y: number, color: string): string {
  return drawStroke(`M-60 ${y}${'q4 -16 8 0t8 0'.repeat(7)}`, color, 1.5);
}

function createScene(layers: string[], options: Partial<SceneOptions> = {}): SceneOptions {
  return { layers, paperSize: A4_SIZE, ...options };
}

/** All four sides of the paper are in view. */
export const WHOLE_PAPER_SCENES: SceneSet = {
  'on a wooden table': createScene([WOOD_TABLE, HOUSE_PAPER]),
  'for white paper on a light table': createScene([drawTable('#e6e3dc'), WHITE_PAPER]),
  'for colored paper on a white table': createScene([
    WHITE_TABLE,
    drawRectangle(A4_SIZE, '#4a86c8'),
    drawWriting(0, '#fff'),
  ]),
  'for colored paper that a hand holds over a white table': createScene([
    WHITE_TABLE,
    drawRectangle(A4_SIZE, '#4a86c8'),
    drawStroke('M-200 40L-80 10', '#d9a07e', 25),
  ]),
  'for colored paper on a white table with crayons beside it': createScene([
    WHITE_TABLE,
    drawRectangle(A4_SIZE, '#4a86c8'),
    drawWriting(0, '#fff'),
    drawStroke('M138 -90l6 85', '#d8443a', 9),
    drawStroke('M-142 10l5 85', '#3a4', 9),
    drawStroke('M-40 190l85 -6', '#f5c518', 9),
  ]),
  'around a plain backing': createScene([
    WOOD_TABLE,
    drawRectangle(A4_SIZE, '#2c6e49'),
    MOUNTED_PAPER,
  ]),
  'around a narrow dark backing': createScene([
    drawTable('#4a3626'),
    drawRectangle(A4_SIZE, '#2c4e39'),
    drawSamplePaper('cat.jpg', { width: 194, height: 270 }),
  ]),
  'around a dark frame': createScene([
    drawTable('#b89468'),
    drawRectangle(A4_SIZE, '#181818'),
    MOUNTED_PAPER,
  ]),
  'under a shadow': createScene([WOOD_TABLE, HOUSE_PAPER, drawShadow('M-20 20H200V300H-20Z')]),
  'under a hard shadow across the paper': createScene([
    WOOD_TABLE,
    HOUSE_PAPER,
    drawShape('M-400 70H400V400H-400Z', '#0008'),
  ]),
  'under a thumb': createScene([
    WOOD_TABLE,
    HOUSE_PAPER,
    drawStroke('M-200 40L-80 10', '#d9a07e', 25),
  ]),
  'around a drawn border': createScene([WOOD_TABLE, WHITE_PAPER, DRAWN_BORDER]),
  'around the margin of a painted area': createScene([
    drawTable('#d8d2c6'),
    WHITE_PAPER,
    drawRectangle({ width: 180, height: 260 }, '#27508f'),
  ]),
  'around a backing with a message': createScene([
    WOOD_TABLE,
    drawRectangle(A4_SIZE, '#274b8f'),
    MOUNTED_PAPER,
    drawWriting(128, '#fff'),
  ]),
  'for a sky that is painted to the edge': createScene([
    WOOD_TABLE,
    WHITE_PAPER,
    drawStroke('M-105 -123.5H105', '#36b', 50),
  ]),
  'for a torn corner': createScene([
    WOOD_TABLE,
    HOUSE_PAPER,
    drawShape('M110 -155H55l22 24l4 14L110 -95Z', WOOD_COLOR),
  ]),
  'for a folded corner': createScene([
    WOOD_TABLE,
    HOUSE_PAPER,
    drawShape('M106 150H65L106 109Z', WOOD_COLOR),
    drawShape('M66 110V149L105 110Z', '#d8d5cc'),
  ]),
  'for black paper on a dark table': createScene([
    drawTable('#2b2420'),
    drawRectangle(A4_SIZE, '#161618'),
    drawStroke('M-75 -105H75V105H-75Z', '#eee', 3),
  ]),
  'at a 30° tilt': createScene([WOOD_TABLE, HOUSE_PAPER], { tiltDegrees: 30 }),
  'at a 35° rotation': createScene([WOOD_TABLE, HOUSE_PAPER], {
    rotationDegrees: 35,
    distance: 380,
  }),
  'in a landscape photo': createScene([WOOD_TABLE, HOUSE_PAPER], {
    photoSize: { width: 1280, height: 960 },
  }),
  'when two corners are outside the photo': createScene([WOOD_TABLE, HOUSE_PAPER], {
    rotationDegrees: 20,
    distance: 280,
  }),
  'for square paper': createScene([WOOD_TABLE, drawSamplePaper('cat.jpg', SQUARE_SIZE)], {
    paperSize: SQUARE_SIZE,
  }),
  'for narrow paper': createScene([WOOD_TABLE, drawSamplePaper('cat.jpg', NARROW_SIZE)], {
    paperSize: NARROW_SIZE,
  }),
};

function createTightScene(target: Point, distance: number): SceneOptions {
  return createScene([WOOD_TABLE, HOUSE_PAPER], { target, distance, rotationDegrees: 2 });
}

/** The title names the sides of the paper that are out of view. */
export const TIGHT_SCENES: SceneSet = {
  'one side': createTightScene({ x: 0, y: -35 }, 240),
  'two adjacent sides': createTightScene({ x: -35, y: -35 }, 240),
  'two opposite sides': {
    ...createTightScene({ x: 0, y: 0 }, 220),
    photoSize: { width: 1100, height: 1100 },
  },
};

function createFullFrameScene(layers: string[]): SceneOptions {
  return {
    layers: [drawTable(PAPER_COLOR), ...layers],
    paperSize: VISIBLE_SIZE,
    rotationDegrees: 0,
  };
}

/** The paper fills the photo. */
export const FULL_FRAME_SCENES: SceneSet = {
  'a painted house': createFullFrameScene([
    drawShape('M-90 -30H90V130H-90Z', '#d8443a'),
    drawStroke('M-100 -30L0 -140L100 -30Z', '#521', 3),
    drawStroke('M-140 180q35 -30 70 0t70 0t70 0t70 0', '#3a4', 5),
    '<circle cx="110" cy="-170" r="28" fill="#f5c518"/>',
  ]),
  'a drawn border with a name below it': createFullFrameScene([
    drawStroke('M-130 -190H130V150H-130Z', '#235', 6),
    drawStroke('M-100 100L-40 -150L20 60L60 -60L110 100', '#c33', 4),
    drawWriting(190, '#222'),
  ]),
  'a band of painted sky': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    drawShape('M-400 -400H400V-150H-400Z', '#36b'),
  ]),
};

/** The paper fills the photo, but resembles smaller paper on a table, so it can be flagged. */
export const AMBIGUOUS_SCENES: SceneSet = {
  'a painted house with no strokes around it': createFullFrameScene([
    drawShape('M-90 -30H90V160H-90Z', '#d8443a'),
    drawShape('M-105 -30L0 -140L105 -30Z', '#36b'),
    '<circle cx="110" cy="-170" r="28" fill="#f5c518"/>',
  ]),
  'a painted area inside a blank margin': createFullFrameScene([
    drawRectangle({ width: 290, height: 400 }, '#3c78c8'),
    drawStroke('M-130 180L-60 -180L0 120L60 -160L130 180', '#fd3', 8),
  ]),
  'a painted area inside a wide blank margin': createFullFrameScene([
    drawRectangle(A4_SIZE, '#3c78c8'),
    drawStroke('M-80 100L-40 -110L20 60L60 -60L90 100', '#fd3', 8),
  ]),
  'a black frame on its border': createFullFrameScene([
    drawTable('#181818'),
    drawSamplePaper('cat.jpg', { width: 280, height: 390 }),
  ]),
  'a decorated brown band on its border': createFullFrameScene([
    WOOD_TABLE,
    '<path d="M-152 -207H152V207H-152Z" fill="none" stroke="#fd3" stroke-width="16" stroke-dasharray="3 9"/>',
    drawSamplePaper('cat.jpg', { width: 280, height: 390 }),
  ]),
  'a hard shadow on the drawing': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    drawShape('M-400 120H400V400H-400Z', '#0007'),
  ]),
  'a soft shadow on a blank margin': createFullFrameScene([
    drawStroke('M-140 110L-70 -200L0 90L70 -190L140 110', '#c33', 4),
    drawShadow('M-400 150H400V400H-400Z'),
  ]),
  'a white house in a painted landscape': createFullFrameScene([
    drawTable('#6ab0e8'),
    drawShape('M-400 100H400V400H-400Z', '#4a4'),
    drawShape('M-100 -30H100V130H-100Z', PAPER_COLOR),
    drawShape('M-115 -30L0 -140L115 -30Z', '#c33'),
  ]),
  'a plain brown band on its border': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    BROWN_GROUND,
  ]),
  'a band of sky and a band of ground': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    BLUE_SKY,
    BROWN_GROUND,
  ]),
  'slanted bands of sky and ground': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    `<g transform="rotate(4)">${BLUE_SKY}${BROWN_GROUND}</g>`,
  ]),
  'writing on a narrow brown band': createFullFrameScene([
    drawSamplePaper('cat.jpg', VISIBLE_SIZE),
    drawShape('M-400 155L400 211V400H-400Z', WOOD_COLOR),
    drawWriting(207, '#fff'),
  ]),
  'writing below pale pasted paper': createFullFrameScene([
    drawRectangle(A4_SIZE, '#f3e9c0'),
    drawStroke('M-80 100L-40 -110L20 60L60 -60L90 100', '#c33', 4),
    drawWriting(185, '#222'),
  ]),
};

export const NO_PAPER_SCENES: SceneSet = {
  'a wooden table': createScene([WOOD_TABLE]),
  'a white table': createScene([WHITE_TABLE]),
  'a pencil on a white table': createScene([WHITE_TABLE, drawStroke('M0 -90L40 90', '#222', 4)]),
  'the corner of a white table': createScene([
    WOOD_TABLE,
    drawShape('M-130 -180H400V400H-130Z', '#f0efea'),
  ]),
  'a tiled floor': createScene([drawTable('#b8bcc0'), drawTileGrid(100, 0)]),
};
