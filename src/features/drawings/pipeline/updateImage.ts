import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { updateRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { ReadContext } from '@/lib/database/types';
import { commitWithFiles } from '@/lib/files/commitWithFiles';
import { deleteUnusedDocuments } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';
import type { Quadrilateral } from '@/shared/types/geometry';
import { addRotation } from '@/shared/utils/imageSize';

import { getEditableDrawing } from '../services/drawingMutations';
import { getDrawing } from '../services/drawingQueries';
import { MAX_IMAGE_DIMENSION, stagePageFiles } from './pageFiles';
import { getOriginal, renderFromOriginal } from './renderFromOriginal';
import { runImageTask, type Staging } from './runImageTask';

/** A change to one of these fields outdates the page and its thumbnail. */
export const RENDERED_FIELDS: (keyof Drawing)[] = [
  'corners',
  'rotation',
  'lightMode',
  'focalLength',
];

/** A render is valid only while these fields keep the values that it started from. */
const RENDER_INPUT_FIELDS: (keyof Drawing)[] = [...RENDERED_FIELDS, 'originalPath', 'purgedAt'];

type PageEdit = Partial<Pick<Drawing, 'corners' | 'rotation' | 'lightMode' | 'needsReview'>>;

interface ImageUpdate {
  /** Called before the render, and again in the transaction that commits it. */
  readDrawing: (context: ReadContext) => Promise<Drawing>;
  createEdit: (drawing: Drawing) => PageEdit;
}

class StaleRenderError extends Error {}

/** Commits `edit` and the page that it produces in one transaction. */
export function editPage(services: Services, id: string, edit: PageEdit): Promise<void> {
  return updateImage(services, {
    readDrawing: (context) => getEditableDrawing(context, id),
    createEdit: () => edit,
  });
}

/** Turns the page 90° clockwise. */
export function rotateDrawing(services: Services, id: string): Promise<void> {
  return updateImage(services, {
    readDrawing: (context) => getEditableDrawing(context, id),
    createEdit: ({ rotation }) => ({ rotation: addRotation(rotation, 90) }),
  });
}

/** Crops the page to `corners`, which are relative to the original, and clears `needsReview`. */
export function recropDrawing(
  services: Services,
  id: string,
  corners: Quadrilateral,
): Promise<void> {
  return editPage(services, id, { corners, needsReview: false });
}

/** Renders a row that has `needsRender`. Checks no access rule and changes no synced field. */
export function renderDrawing(services: Services, id: string): Promise<void> {
  return updateImage(services, {
    readDrawing: (context) => getDrawing(context, id),
    createEdit: () => ({}),
  });
}

/**
 * Uses the image at `sourceUri` as the page of a drawing that has no page and no original.
 * `needsRender` stays set, so the page is rendered if the original arrives later.
 */
export function importPageImage(services: Services, id: string, sourceUri: string): Promise<void> {
  return runImageTask(services, async (staging) => {
    const page = await staging.createJpeg(sourceUri, { maxDimension: MAX_IMAGE_DIMENSION });
    const { stagedFiles, imageFields } = await stagePageFiles(services, staging, page);
    await commitWithFiles(services, stagedFiles, async (transaction) =>
      updateRecord(transaction, 'drawings', await getDrawing(transaction, id), imageFields),
    );
  });
}

/** Sync or a purge can change the row during a render. The update then restarts from the new row. */
function updateImage(services: Services, update: ImageUpdate): Promise<void> {
  return runImageTask(services, async (staging) => {
    while (true) {
      try {
        return await renderAndCommit(services, staging, update);
      } catch (error) {
        if (!(error instanceof StaleRenderError)) throw error;
      }
    }
  });
}

async function renderAndCommit(
  services: Services,
  staging: Staging,
  { readDrawing, createEdit }: ImageUpdate,
): Promise<void> {
  const { database, files } = services;
  const drawing = await database.read(readDrawing);
  if (drawing.purgedAt !== null) return;

  const edit = createEdit(drawing);
  const original = await getOriginal(services, drawing);
  const page = await renderFromOriginal(services, staging, original, { ...drawing, ...edit });
  const { stagedFiles, imageFields } = await stagePageFiles(services, staging, page);

  const replacedPaths = await commitWithFiles(services, stagedFiles, async (transaction) => {
    const current = await readDrawing(transaction);
    if (RENDER_INPUT_FIELDS.some((field) => !isEqual(current[field], drawing[field]))) {
      throw new StaleRenderError(`drawing ${drawing.id} changed during its render`);
    }
    const fields = { ...edit, ...imageFields, needsRender: false };
    await updateRecord(transaction, 'drawings', current, fields);
    return compact([current.imagePath, current.thumbPath]);
  });
  await deleteUnusedDocuments(files, replacedPaths);
}
