import { createRequire } from 'node:module';

import sharp from 'sharp';

import type { FileStore } from '@/lib/services/fileStore';
import type { ImageJobs } from '@/lib/services/imageJobs';

import { createWasmImageJobs } from './wasmImageJobs';
import type { RawImage, WasmModule } from './wasmOpenCv';

/** The package's CommonJS export is a promise, which ES module interop would wrap incorrectly. */
export function loadWasmModule(): Promise<WasmModule> {
  return createRequire(__filename)('@techstark/opencv-js');
}

async function decodeJpeg(base64: string): Promise<RawImage> {
  const jpeg = sharp(Buffer.from(base64, 'base64'), { ignoreIcc: true });
  const isGrayscale = (await jpeg.metadata()).channels === 1;
  const pixels = isGrayscale ? jpeg.toColorspace('b-w') : jpeg.ensureAlpha();
  const { data, info } = await pixels.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, channels: isGrayscale ? 1 : 4, bytes: data };
}

function encodeJpeg({ bytes, ...raw }: RawImage, quality: number): Promise<Uint8Array> {
  return sharp(bytes, { raw })
    .jpeg({ quality: Math.trunc(quality * 100) })
    .toBuffer();
}

export function createNodeImageJobs(files: FileStore): ImageJobs {
  return createWasmImageJobs({ loadWasmModule, decodeJpeg, encodeJpeg }, files);
}
