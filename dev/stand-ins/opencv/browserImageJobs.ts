import { once } from 'es-toolkit';

import type { FileStore } from '@/lib/services/fileStore';
import type { ImageJobs } from '@/lib/services/imageJobs';
import { encodeJpeg } from '@dev/samples/encodeJpeg';

import { createWasmImageJobs } from './wasmImageJobs';
import type { RawImage, WasmModule } from './wasmOpenCv';

const SCRIPT_URL = '/vendor/opencv.js';

const loadWasmModule = once(
  () =>
    new Promise<WasmModule>((resolve, reject) => {
      const script = document.createElement('script');
      script.src = SCRIPT_URL;
      script.onload = () => resolve(Reflect.get(window, 'cv'));
      script.onerror = () => reject(new Error(`failed to load ${SCRIPT_URL}`));
      document.head.append(script);
    }),
);

async function decodeJpeg(base64: string): Promise<RawImage> {
  const jpeg = new Blob([Uint8Array.fromBase64(base64)]);
  const bitmap = await createImageBitmap(jpeg, { colorSpaceConversion: 'none' });
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, channels: 4, bytes: new Uint8Array(data.buffer) };
}

function encodeRawImage({ width, height, bytes }: RawImage, quality: number): Promise<Uint8Array> {
  const pixels = new Uint8ClampedArray(bytes.buffer as ArrayBuffer);
  return encodeJpeg(new ImageData(pixels, width, height), quality);
}

export function createBrowserImageJobs(files: FileStore): ImageJobs {
  return createWasmImageJobs({ loadWasmModule, decodeJpeg, encodeJpeg: encodeRawImage }, files);
}
