import { maxFontScales, sizes, spacing, typography } from '@/shared/theme/tokens';
import type { Point } from '@/shared/types/geometry';

const COLUMN_GAP = 10;
const TOP_PADDING = spacing.sm;
/** Wide screens get as many columns of at least this width as fit. */
const PREFERRED_COLUMN_WIDTH = 150;

export const CAPTION_GAP = 6;

export interface GridLayout {
  columnCount: number;
  /** The side of a cell's square tile. */
  tileSize: number;
  /** The distance between the origins of adjacent cells, like `rowHeight`. */
  columnWidth: number;
  rowHeight: number;
}

export function calculateGridLayout(viewportWidth: number, fontScale: number): GridLayout {
  const availableWidth = viewportWidth - 2 * sizes.screenMargin + COLUMN_GAP;
  const minColumnCount = fontScale > maxFontScales.bar ? 2 : 3;
  const columnCount = Math.max(minColumnCount, Math.floor(availableWidth / PREFERRED_COLUMN_WIDTH));
  const columnWidth = availableWidth / columnCount;
  const tileSize = Math.round(columnWidth - COLUMN_GAP);
  const captionHeight = typography.caption.lineHeight * Math.min(fontScale, maxFontScales.content);
  const rowHeight = Math.ceil(tileSize + CAPTION_GAP + captionHeight + spacing.md);
  return { columnCount, tileSize, columnWidth, rowHeight };
}

export function getContentHeight(layout: GridLayout, itemCount: number): number {
  return TOP_PADDING + Math.ceil(itemCount / layout.columnCount) * layout.rowHeight;
}

/** Returns the top left corner of the cell at `index`, in content coordinates. */
export function getCellOrigin(layout: GridLayout, index: number): Point {
  'worklet';
  return {
    x: Math.round(sizes.screenMargin + (index % layout.columnCount) * layout.columnWidth),
    y: TOP_PADDING + Math.floor(index / layout.columnCount) * layout.rowHeight,
  };
}

/** Returns the index of the cell nearest to `point`. It can lie past the last item. */
export function getCellIndex(layout: GridLayout, point: Point): number {
  'worklet';
  const column = Math.floor((point.x - sizes.screenMargin + COLUMN_GAP / 2) / layout.columnWidth);
  const row = Math.max(0, Math.floor(point.y / layout.rowHeight));
  return row * layout.columnCount + Math.min(Math.max(column, 0), layout.columnCount - 1);
}
