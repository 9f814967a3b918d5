import { clamp } from 'es-toolkit/math';

import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import type { Point, Size } from '@/shared/types/geometry';

const TOP_PADDING = spacing.sm;
/** The fraction of a column's width that separates its tile from the next. */
const GAP_FRACTION = 0.09;
/** The columns of a short list widen until its items cover this fraction of the window. */
const WINDOW_AREA_FRACTION = 0.6;
const MIN_PREFERRED_COLUMN_WIDTH = 150;
/** A wider column would upscale a thumbnail on an iPad. */
const MAX_PREFERRED_COLUMN_WIDTH = 230;

export interface GridLayout {
  columnCount: number;
  /** The side of a square cell. */
  tileSize: number;
  /** The distance between the origins of adjacent cells, like `rowHeight`. */
  columnWidth: number;
  rowHeight: number;
  /** The height of the content that scrolls above the first row. */
  headerHeight: number;
}

/** `height` is the window's, because a toolbar or a toast changes the viewport's. */
export function calculateGridLayout(
  { width, height, fontScale }: Size & { fontScale: number },
  itemCount: number,
  headerHeight = 0,
): GridLayout {
  const contentWidth = width - 2 * sizes.screenMargin;
  const preferredColumnWidth = clamp(
    Math.sqrt((width * height * WINDOW_AREA_FRACTION) / itemCount),
    MIN_PREFERRED_COLUMN_WIDTH,
    MAX_PREFERRED_COLUMN_WIDTH,
  );
  const minColumnCount = fontScale > maxFontScales.bar ? 2 : 3;
  const columnCount = Math.max(minColumnCount, Math.floor(contentWidth / preferredColumnWidth));
  const columnWidth = contentWidth / (columnCount - GAP_FRACTION);
  const tileSize = Math.round(columnWidth * (1 - GAP_FRACTION));
  const rowHeight = Math.round(columnWidth) + spacing.xs;
  return { columnCount, tileSize, columnWidth, rowHeight, headerHeight };
}

export function getContentHeight(layout: GridLayout, itemCount: number): number {
  return (
    layout.headerHeight + TOP_PADDING + Math.ceil(itemCount / layout.columnCount) * layout.rowHeight
  );
}

/** Returns the top left corner of the cell at `index`, in content coordinates. */
export function getCellOrigin(layout: GridLayout, index: number): Point {
  'worklet';
  return {
    x: Math.round(sizes.screenMargin + (index % layout.columnCount) * layout.columnWidth),
    y:
      layout.headerHeight + TOP_PADDING + Math.floor(index / layout.columnCount) * layout.rowHeight,
  };
}

/** Returns the row at the content coordinate `y`, or 0 above the first row. */
export function getRowIndex(layout: GridLayout, y: number): number {
  'worklet';
  return Math.max(0, Math.floor((y - layout.headerHeight) / layout.rowHeight));
}

/** Returns the index of the cell nearest to `point`. It can lie past the last item. */
export function getCellIndex(layout: GridLayout, point: Point): number {
  'worklet';
  const column = Math.floor((point.x - sizes.screenMargin) / layout.columnWidth + GAP_FRACTION / 2);
  const row = getRowIndex(layout, point.y);
  return row * layout.columnCount + Math.min(Math.max(column, 0), layout.columnCount - 1);
}
