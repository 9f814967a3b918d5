import { and, between, eq, inArray, max, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import type { FieldName } from '@/lib/database/changes';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

const MAX_IDS_PER_QUERY = 500;

/** The fields that decide which drawings a sketchbook has, and their order. */
export const PAGE_ORDER_FIELDS: FieldName<'drawings'>[] = ['artistId', 'deleted', 'position'];

export const PAGE_ORDER = [drawings.position, drawings.savedAt, drawings.id];

/** Returns the condition that selects the non-deleted drawings of `artistId`. */
export function matchSketchbook(artistId: string): SQL | undefined {
  return and(eq(drawings.deleted, false), eq(drawings.artistId, artistId));
}

/**
 * Returns the condition that selects the drawings of `artistId`, deleted or not. It names both
 * values of `deleted`, because that is the first column of the `drawings_page_order` index.
 */
export function matchArtist(artistId: string): SQL | undefined {
  return and(inArray(drawings.deleted, [false, true]), eq(drawings.artistId, artistId));
}

/** Returns the condition that selects the drawings whose `drawnAt` is in `year`. */
export function matchDrawnYear(year: number): SQL {
  return between(drawings.drawnAt, `${year}-01-01`, `${year}-12-31`);
}

/** Returns the number of non-deleted drawings of all artists. */
export async function countDrawings({ db }: ReadContext): Promise<number> {
  return db.$count(drawings, eq(drawings.deleted, false));
}

/** Returns the ids of the sketchbook's drawings that match `condition`, in page order. */
export async function listDrawingIds(
  { db }: ReadContext,
  artistId: string,
  condition?: SQL,
): Promise<string[]> {
  const order = sql.join(PAGE_ORDER, sql`, `);
  // One string crosses the native boundary much faster than thousands of rows.
  const [{ joinedIds }] = await db
    .select({ joinedIds: sql<string | null>`group_concat(${drawings.id} order by ${order})` })
    .from(drawings)
    .where(and(matchSketchbook(artistId), condition));
  return joinedIds?.split(',') ?? [];
}

/** Returns the drawing with `id`, deleted or not. */
export async function getDrawing(context: ReadContext, id: string): Promise<Drawing> {
  const [drawing] = await getDrawings(context, [id]);
  return drawing;
}

/** Returns the drawings with `ids`, deleted or not, in the order of `ids`. */
export async function getDrawings(context: ReadContext, ids: string[]): Promise<Drawing[]> {
  return (await findDrawings(context, ids)).map((drawing, index) => {
    if (!drawing) throw new Error(`no drawing has id ${ids[index]}`);
    return drawing;
  });
}

/** Like `getDrawings`, with null for an id that no drawing has. */
export async function findDrawings(
  { db }: ReadContext,
  ids: readonly string[],
): Promise<(Drawing | null)[]> {
  const drawingsById = new Map<string, Drawing>();
  for (const batchIds of chunk(ids, MAX_IDS_PER_QUERY)) {
    const rows = await db.select().from(drawings).where(inArray(drawings.id, batchIds));
    for (const drawing of rows) drawingsById.set(drawing.id, drawing);
  }
  return ids.map((id) => drawingsById.get(id) ?? null);
}

/** Returns the position after the last drawing of `artistId`. A deleted one keeps its position. */
export async function getNextPosition({ db }: ReadContext, artistId: string): Promise<number> {
  const [{ maxPosition }] = await db
    .select({ maxPosition: max(drawings.position) })
    .from(drawings)
    .where(matchArtist(artistId));
  return (maxPosition ?? 0) + 1;
}
