import { Mutex } from 'async-mutex';

import type { FileStore } from '@/lib/services/fileStore';
import type { ImageJobs } from '@/lib/services/imageJobs';

import { createWasmOpenCv, type RawImage, type WasmModule } from './wasmOpenCv';

/** The operations that differ between the browser and Node. */
export interface WasmHost {
  loadWasmModule(): Promise<WasmModule>;
  /** Applies no ICC profile. Rejects for invalid data. */
  decodeJpeg(base64: string): Promise<RawImage>;
  encodeJpeg(image: RawImage, quality: number): Promise<Uint8Array>;
}

/**
 * A job is synchronous and the host's codecs are not. The input JPEG is therefore decoded before
 * the job starts, and saved images are encoded and written to `files` after it returns.
 */
export function createWasmImageJobs(host: WasmHost, files: FileStore): ImageJobs {
  const mutex = new Mutex();

  const runJob: ImageJobs['runJob'] = async (job, input) => {
    const { jpegBase64 } = input;
    const inputImage = jpegBase64 ? await host.decodeJpeg(jpegBase64).catch(() => null) : null;
    const outputs: { path: string; getImage: () => RawImage; quality: number }[] = [];
    const openCv = createWasmOpenCv(await host.loadWasmModule(), {
      readImage(base64) {
        if (base64 !== jpegBase64) throw new Error('base64 must equal input.jpegBase64');
        return inputImage;
      },
      writeImage: (path, getImage, quality) => outputs.push({ path, getImage, quality }),
    });

    try {
      const result = job(openCv, input);
      for (const { path, getImage, quality } of outputs) {
        await files.writeBytes(encodeURI(path), await host.encodeJpeg(getImage(), quality));
      }
      return result;
    } finally {
      openCv.clearBuffers();
    }
  };

  return { runJob: (job, input) => mutex.runExclusive(() => runJob(job, input)) };
}
