import { and, between, eq, inArray, max, type SQL, sql as sqlTemplate } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import { type Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';

const MAX_IDS_PER_QUERY = 500;

/** The fields that decide which drawings a sketchbook has, and their order. */
export const PAGE_ORDER_FIELDS = ['artistId', 'deleted', 'position'];

export const PAGE_ORDER = [drawings.position, drawings.savedAt, drawings.id];

/** Returns the condition that selects the non-deleted drawings of `artistId`. */
export function isInSketchbook(artistId: string): SQL | undefined {
  return and(eq(drawings.deleted, false), eq(drawings.artistId, artistId));
}

/** Returns the condition that selects the drawings whose `drawnAt` is in `year`. */
export function isDrawnInYear(year: number): SQL {
  return between(drawings.drawnAt, `${year}-01-01`, `${year}-12-31`);
}

/** Returns the number of non-deleted drawings of all artists. */
export async function countDrawings({ sql }: ReadContext): Promise<number> {
  return sql.$count(drawings, eq(drawings.deleted, false));
}

/** Returns the ids of the sketchbook's drawings that match `condition`, in page order. */
export async function listDrawingIds(
  { sql }: ReadContext,
  artistId: string,
  condition?: SQL,
): Promise<string[]> {
  const pages = sql
    .select({ id: drawings.id })
    .from(drawings)
    .where(and(isInSketchbook(artistId), condition))
    .orderBy(...PAGE_ORDER)
    .as('pages');
  // One string crosses the native boundary much faster than thousands of rows.
  const [{ joinedIds }] = await sql
    .select({ joinedIds: sqlTemplate<string | null>`group_concat(${pages.id})` })
    .from(pages);
  return joinedIds?.split(',') ?? [];
}

/** Returns the drawing with `id`, deleted or not. */
export async function getDrawing(context: ReadContext, id: string): Promise<Drawing> {
  const [drawing] = await getDrawings(context, [id]);
  return drawing;
}

/** Returns the drawings with `ids`, deleted or not, in the order of `ids`. */
export async function getDrawings({ sql }: ReadContext, ids: string[]): Promise<Drawing[]> {
  const drawingsById = new Map<string, Drawing>();
  for (const batchIds of chunk(ids, MAX_IDS_PER_QUERY)) {
    const rows = await sql.select().from(drawings).where(inArray(drawings.id, batchIds));
    for (const drawing of rows) drawingsById.set(drawing.id, drawing);
  }
  return ids.map((id) => {
    const drawing = drawingsById.get(id);
    if (!drawing) throw new Error(`no drawing has id ${id}`);
    return drawing;
  });
}

/** Returns the position that follows the last page of `artistId`. */
export async function getNextPosition({ sql }: ReadContext, artistId: string): Promise<number> {
  const [{ maxPosition }] = await sql
    .select({ maxPosition: max(drawings.position) })
    .from(drawings)
    .where(isInSketchbook(artistId));
  return (maxPosition ?? 0) + 1;
}
