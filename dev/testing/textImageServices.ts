import type { ImageJobs } from '@/lib/services/imageJobs';
import type { Services } from '@/lib/services/types';
import type { Quadrilateral } from '@/shared/types/geometry';

const IMAGE_SIZE = { width: 400, height: 300 };

/**
 * Image services for tests that render many pages and inspect no pixels. A crop writes its corners
 * as JSON, and a rotation appends its angle, so a page's content shows what it was rendered from.
 */
export function createTextImageServices({
  createId,
  files,
}: Services): Pick<Services, 'imageJobs' | 'imageNormalizer'> {
  async function writeCrop(_job: unknown, input: object): Promise<typeof IMAGE_SIZE> {
    const { corners, outputUri } = input as { corners: Quadrilateral; outputUri: string };
    await files.writeBytes(outputUri, Buffer.from(JSON.stringify(corners)));
    return IMAGE_SIZE;
  }

  return {
    imageJobs: { runJob: writeCrop as ImageJobs['runJob'] },
    imageNormalizer: {
      async createJpeg(sourceUri, { rotation }) {
        const uri = files.getCacheUri(`${createId()}.jpg`);
        const suffix = Buffer.from(rotation ? ` rotated ${rotation}` : '');
        await files.writeBytes(uri, Buffer.concat([await files.readBytes(sourceUri), suffix]));
        return { uri, ...IMAGE_SIZE };
      },
    },
  };
}
