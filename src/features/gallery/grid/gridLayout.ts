import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';
import type { Point } from '@/shared/types/geometry';

const COLUMN_GAP = 10;
const ROW_GAP = 14;
const TOP_PADDING = spacing.sm;
/** Wide screens get as many columns of at least this width as fit. */
const PREFERRED_COLUMN_WIDTH = 150;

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

export function calculateGridLayout(
  viewportWidth: number,
  fontScale: number,
  headerHeight = 0,
): GridLayout {
  const availableWidth = viewportWidth - 2 * sizes.screenMargin + COLUMN_GAP;
  const minColumnCount = fontScale > maxFontScales.bar ? 2 : 3;
  const columnCount = Math.max(minColumnCount, Math.floor(availableWidth / PREFERRED_COLUMN_WIDTH));
  const columnWidth = availableWidth / columnCount;
  const tileSize = Math.round(columnWidth - COLUMN_GAP);
  return { columnCount, tileSize, columnWidth, rowHeight: tileSize + ROW_GAP, headerHeight };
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
  const column = Math.floor((point.x - sizes.screenMargin + COLUMN_GAP / 2) / layout.columnWidth);
  const row = getRowIndex(layout, point.y);
  return row * layout.columnCount + Math.min(Math.max(column, 0), layout.columnCount - 1);
}
