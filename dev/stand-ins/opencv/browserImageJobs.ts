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
  const bytes = new Uint8Array(width * height * 4);
  // A frame copies the pixels once, and a canvas would copy them twice.
  const frame = new VideoFrame(bitmap, { timestamp: 0 });
  await frame.copyTo(bytes, { format: 'RGBA' });
  frame.close();
  bitmap.close();
  return { width, height, channels: 4, bytes };
}

function encodeRawImage({ width, height, bytes }: RawImage, quality: number): Promise<Uint8Array> {
  const pixels = new Uint8ClampedArray(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
  return encodeJpeg(new ImageData(pixels, width, height), quality);
}

export function createBrowserImageJobs(files: FileStore): ImageJobs {
  return createWasmImageJobs({ loadWasmModule, decodeJpeg, encodeJpeg: encodeRawImage }, files);
}
