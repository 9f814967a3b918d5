import type { LightMode } from '@/features/scanner';
import { drawings } from '@/lib/database/schema/records';
import { getStagingUri } from '@/lib/files/staging';
import type { ImageFile } from '@/lib/services/imageNormalizer';
import type { Services } from '@/lib/services/types';

import { getDrawing } from '../services/drawingQueries';
import { getOriginal, renderFromOriginal } from './renderFromOriginal';
import { runImageTask } from './runImageTask';

const MAX_PREVIEW_DIMENSION = 1600;
const PREVIEW_DIRECTORY = 'light-previews';

export type LightPreviews = Record<LightMode, ImageFile>;

/** Renders a reduced page in every light mode. The files exist until the next call or launch. */
export function renderLightPreviews(services: Services, id: string): Promise<LightPreviews> {
  const { createId, database, files } = services;

  return runImageTask(services, async (staging) => {
    const drawing = await database.read((context) => getDrawing(context, id));
    const original = await getOriginal(services, drawing);
    const reduced = await staging.createJpeg(original.uri, {
      maxDimension: MAX_PREVIEW_DIMENSION,
      sourceSize: original,
    });
    await files.deleteDirectory(getStagingUri(files, PREVIEW_DIRECTORY));

    const previews = {} as LightPreviews;
    for (const lightMode of drawings.lightMode.enumValues) {
      const page = await renderFromOriginal(services, staging, reduced, { ...drawing, lightMode });
      const uri = getStagingUri(files, `${PREVIEW_DIRECTORY}/${createId()}.jpg`);
      await files.moveFile(page.uri, uri);
      previews[lightMode] = { ...page, uri };
    }
    return previews;
  });
}
