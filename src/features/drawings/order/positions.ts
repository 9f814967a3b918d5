import { and, isNull, lte, max, min, notInArray, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext, Transaction } from '@/lib/database/types';

import { getDrawing, getNextPosition, matchArtist, PAGE_ORDER } from '../services/drawingQueries';
import { type DrawingChange, updateDrawings } from '../services/undo';

const MIN_POSITION_GAP = 1e-6;

/** Returns the pages of `artistId` and its drawings in Recently deleted, in page order. */
export async function listUnpurgedDrawings(
  { db }: ReadContext,
  artistId: string,
  condition?: SQL,
): Promise<Drawing[]> {
  return db
    .select()
    .from(drawings)
    .where(and(matchArtist(artistId), isNull(drawings.purgedAt), condition))
    .orderBy(...PAGE_ORDER);
}

/** Positions the drawing at `index` between its neighbors in `orderedIds`, the artist's pages. */
export async function movePage(
  transaction: Transaction,
  orderedIds: string[],
  index: number,
): Promise<DrawingChange[]> {
  const drawing = await getDrawing(transaction, orderedIds[index]);

  function findPosition(): Promise<number | null> {
    if (index === 0) return getLeadingPosition(transaction, drawing.artistId);
    if (index === orderedIds.length - 1) return getNextPosition(transaction, drawing.artistId);
    return findPositionBefore(transaction, orderedIds[index + 1], drawing.id);
  }

  const position = await findPosition();
  if (position === null) return renumberPages(transaction, drawing.artistId, orderedIds);
  return updateDrawings(transaction, [drawing], () => ({ position }));
}

/** Returns the position before the first drawing of `artistId`, deleted or not. */
async function getLeadingPosition({ db }: ReadContext, artistId: string): Promise<number> {
  const [{ minPosition }] = await db
    .select({ minPosition: min(drawings.position) })
    .from(drawings)
    .where(matchArtist(artistId));
  return (minPosition ?? 0) - 1;
}

/**
 * Returns the midpoint of `nextId` and the drawing before it, deleted or not, or null if they are
 * too close, as when two devices chose the same position.
 */
async function findPositionBefore(
  context: ReadContext,
  nextId: string,
  movedId: string,
): Promise<number | null> {
  const { artistId, position: nextPosition } = await getDrawing(context, nextId);
  const [{ previousPosition }] = await context.db
    .select({ previousPosition: max(drawings.position) })
    .from(drawings)
    .where(
      and(
        matchArtist(artistId),
        lte(drawings.position, nextPosition),
        notInArray(drawings.id, [nextId, movedId]),
      ),
    );
  const gap = (nextPosition - (previousPosition ?? nextPosition)) / 2;
  return gap < MIN_POSITION_GAP ? null : nextPosition - gap;
}

/**
 * Gives `orderedIds`, all the pages of `artistId`, consecutive positions. A deleted drawing moves
 * with the page that preceded it, or with the first page if none did. The maximum position does not
 * grow, so a drawing that another device has added meanwhile stays last.
 */
export async function renumberPages(
  transaction: Transaction,
  artistId: string,
  orderedIds: string[],
): Promise<DrawingChange[]> {
  const unpurgedDrawings = await listUnpurgedDrawings(transaction, artistId);
  const drawingsByPageId = groupByPrecedingPage(unpurgedDrawings);
  const orderedDrawings = orderedIds.flatMap((id) => drawingsByPageId[id]);

  const nextPosition = Math.floor(await getNextPosition(transaction, artistId));
  const firstPosition = nextPosition - orderedDrawings.length;
  const positions = new Map(orderedDrawings.map(({ id }, index) => [id, firstPosition + index]));
  const movedDrawings = orderedDrawings.filter(
    ({ id, position }) => position !== positions.get(id),
  );
  return updateDrawings(transaction, movedDrawings, ({ id }) => ({ position: positions.get(id) }));
}

function groupByPrecedingPage(orderedDrawings: Drawing[]): Record<string, Drawing[]> {
  let pageId = orderedDrawings.find(({ deleted }) => !deleted)?.id ?? '';
  return groupBy(orderedDrawings, ({ id, deleted }) => {
    if (!deleted) pageId = id;
    return pageId;
  });
}
