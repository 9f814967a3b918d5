import { assertCanAddDrawing, assertCanEditArtist, readAccess } from '@/features/premium';
import { findRecord, insertRecord, updateRecords } from '@/lib/database/records';
import type { Drawing, drawings } from '@/lib/database/schema/records';
import type { ReadContext, Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';
import { toCalendarDate } from '@/shared/utils/calendarDate';

import { createExactDate, type DrawnDate } from '../dates/drawnDate';
import { endFreeUndeletion } from '../deletion/recentlyDeleted';
import { getDrawings, getNextPosition } from './drawingQueries';
import { createSearchText } from './search';
import { type DrawingChange, updateDrawings } from './undo';

/** The fields that change without an effect on the page order or the image. */
export type DrawingEdit = Partial<Pick<Drawing, 'title' | 'note' | 'favorite'>> | DrawnDate;

type RequiredField =
  | 'id'
  | 'artistId'
  | 'originalPath'
  | 'originalWidth'
  | 'originalHeight'
  | 'corners'
  | 'autoCorners'
  | 'imagePath'
  | 'thumbPath'
  | 'imageWidth'
  | 'imageHeight';

type OptionalField = 'focalLength' | 'sourceChecksum' | 'lightMode';

interface NewDrawing extends Pick<Drawing, RequiredField>, Partial<Pick<Drawing, OptionalField>> {
  /** Defaults to the saved date. */
  drawnDate?: DrawnDate;
}

/** Adds a drawing after the last page of its artist's sketchbook. */
export async function insertDrawing(
  transaction: Transaction,
  newDrawing: NewDrawing,
): Promise<Drawing> {
  assertCanAddDrawing(await readAccess(transaction), newDrawing.artistId);
  await endFreeUndeletion(transaction);
  return insertRecord(transaction, 'drawings', await createDrawingFields(transaction, newDrawing));
}

/** Returns the fields of a new last page that is saved at `context.now`. */
export async function createDrawingFields(
  context: ReadContext,
  { drawnDate, ...newDrawing }: NewDrawing,
): Promise<Omit<typeof drawings.$inferInsert, 'updatedAt' | 'fieldUpdatedAt'>> {
  const savedOn = toCalendarDate(context.now);
  return {
    ...newDrawing,
    position: await getNextPosition(context, newDrawing.artistId),
    rotation: 0,
    title: '',
    note: '',
    searchText: '',
    ...(drawnDate ?? createExactDate(savedOn)),
    savedAt: context.now,
    savedOn,
    favorite: false,
    needsReview: newDrawing.autoCorners === null,
    needsRender: false,
    voiceNoteId: null,
    deleted: false,
    deletedAt: null,
    purgedAt: null,
  };
}

/** Adds the drawings, in the order of `ids`, after the last page of `artistId`. */
export function moveDrawingsToArtist(
  { database }: Services,
  ids: string[],
  artistId: string,
): Promise<DrawingChange[]> {
  return database.write(async (transaction) => {
    const artist = await findRecord(transaction, 'artists', artistId);
    if (!artist || artist.deleted) throw new Error(`no non-deleted artist has id ${artistId}`);
    assertCanEditArtist(await readAccess(transaction), artistId);

    return appendToSketchbook(transaction, await getEditableDrawings(transaction, ids), artistId);
  });
}

/** Moves `movedDrawings`, in order, after the last page of `artistId`. Checks no access rule. */
export async function appendToSketchbook(
  transaction: Transaction,
  movedDrawings: Drawing[],
  artistId: string,
): Promise<DrawingChange[]> {
  const firstPosition = await getNextPosition(transaction, artistId);
  return updateDrawings(transaction, movedDrawings, (_, index) => ({
    artistId,
    position: firstPosition + index,
  }));
}

/** Returns the drawings with `ids`. Throws `PremiumRequiredError` if any of them is read-only. */
export async function getEditableDrawings(context: ReadContext, ids: string[]): Promise<Drawing[]> {
  const access = await readAccess(context);
  const editableDrawings = await getDrawings(context, ids);
  for (const { artistId } of editableDrawings) assertCanEditArtist(access, artistId);
  return editableDrawings;
}

export async function getEditableDrawing(context: ReadContext, id: string): Promise<Drawing> {
  const [drawing] = await getEditableDrawings(context, [id]);
  return drawing;
}

/** Applies `edit` to every drawing in `ids`, or to none if one fails. */
export function editDrawings(
  { database }: Services,
  ids: string[],
  edit: DrawingEdit,
): Promise<void> {
  const changesText = 'title' in edit || 'note' in edit;

  return database.write(async (transaction) => {
    const editableDrawings = await getEditableDrawings(transaction, ids);
    // Sync can purge a drawing before its open editor saves. A tombstone must have no text.
    const unpurgedDrawings = editableDrawings.filter(({ purgedAt }) => purgedAt === null);
    await updateRecords(transaction, 'drawings', unpurgedDrawings, (drawing) =>
      changesText ? { ...edit, searchText: createSearchText({ ...drawing, ...edit }) } : edit,
    );
  });
}
