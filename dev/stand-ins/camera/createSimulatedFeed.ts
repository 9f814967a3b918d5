import { encodeJpeg } from '@dev/samples/encodeJpeg';
import { diskSwitches } from '@dev/stand-ins/files/browserFileStore';

import {
  type CameraFeed,
  type CameraFrame,
  type CameraPhoto,
  FRAME_MAX_DIMENSION,
} from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';
import type { Rotation, Size } from '@/shared/types/geometry';

import { cameraSwitches } from './cameraSwitches';
import { applyDefocus } from './drawScene';
import { advanceStack } from './scene';

const PHOTO_MAX_DIMENSION = 1600;
const PAPER_SWAP_DELAY_MS = 1200;
/** A device held flat tags its photos as portrait, whatever the orientation of the interface. */
const FLAT_EXIF_ROTATION = 90;

export function getPreviewRotation(): Rotation {
  const { width, height } = document.getElementById('root')!.getBoundingClientRect();
  return width > height ? 0 : 90;
}

/** Returns the size of a 4:3 sensor image after `rotation`. */
export function getImageSize(maxDimension: number, rotation: Rotation): Size {
  const minDimension = (maxDimension * 3) / 4;
  return rotation % 180 === 0
    ? { width: maxDimension, height: minDimension }
    : { width: minDimension, height: maxDimension };
}

/** Samples frames from `previewCanvas`, and renders photos at full size with `drawPhoto`. */
export function createSimulatedFeed(
  files: FileStore,
  previewCanvas: HTMLCanvasElement,
  getPreviewTimestamp: () => number,
  drawPhoto: (context: OffscreenCanvasRenderingContext2D) => void,
): CameraFeed {
  let latestFrame: CameraFrame | null = null;
  let isTakingPhoto = false;

  async function readLatestFrame(): Promise<CameraFrame | null> {
    const { fault, state } = cameraSwitches.getState();
    if (state !== 'running') return latestFrame;
    if (fault === 'no frames') return null;
    if (fault === 'frozen frames' && latestFrame) return latestFrame;

    const { width, height } = getImageSize(FRAME_MAX_DIMENSION, 0);
    const context = copyAtRotation(previewCanvas, FRAME_MAX_DIMENSION, 0);
    const bytes = convertToBgra(context.getImageData(0, 0, width, height));
    latestFrame = { width, height, bytes, timestampMs: getPreviewTimestamp() };
    // Browser tests wait on this count to show that nothing happens during a number of frames.
    previewCanvas.dataset.frameCount = String(Number(previewCanvas.dataset.frameCount ?? 0) + 1);
    return latestFrame;
  }

  async function writePhoto(): Promise<CameraPhoto> {
    const uprightContext = createContext(getImageSize(PHOTO_MAX_DIMENSION, getPreviewRotation()));
    drawPhoto(uprightContext);
    if (cameraSwitches.getState().fault === 'photo is blurred') applyDefocus(uprightContext);
    const context = copyAtRotation(uprightContext.canvas, PHOTO_MAX_DIMENSION, FLAT_EXIF_ROTATION);
    const uri = files.getCacheUri(`Camera/${crypto.randomUUID()}.jpg`);
    await files.writeBytes(uri, await encodeJpeg(context.canvas));

    const { fault, swapsPaper } = cameraSwitches.getState();
    if (fault === 'photo fills the disk') diskSwitches.setState({ isFull: true });
    if (swapsPaper) setTimeout(advanceStack, PAPER_SWAP_DELAY_MS);
    const { width, height } = context.canvas;
    return { uri, width, height, exifRotation: FLAT_EXIF_ROTATION, focalLength: null };
  }

  async function takePhoto(): Promise<CameraPhoto> {
    const { state } = cameraSwitches.getState();
    if (state !== 'running') {
      // On a phone this call can end the app, so the error is also reported as uncaught.
      const error = new Error(`camera state must be running, received ${state}`);
      reportError(error);
      throw error;
    }
    if (!previewCanvas.isConnected) throw new Error('the camera preview is unmounted');
    if (isTakingPhoto) throw new Error('an earlier takePhoto call is pending');
    if (cameraSwitches.getState().fault === 'photo fails') throw new Error('photo capture failed');

    isTakingPhoto = true;
    return writePhoto().finally(() => {
      isTakingPhoto = false;
    });
  }

  return { getState: async () => cameraSwitches.getState().state, readLatestFrame, takePhoto };
}

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

/** Copies `source`, which has the preview's orientation, as the sensor image after `rotation`. */
function copyAtRotation(
  source: HTMLCanvasElement | OffscreenCanvas,
  maxDimension: number,
  rotation: Rotation,
): OffscreenCanvasRenderingContext2D {
  const context = createContext(getImageSize(maxDimension, rotation));
  const { width, height } = getImageSize(maxDimension, getPreviewRotation());
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate(((rotation - getPreviewRotation()) * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return context;
}

function convertToBgra({ data }: ImageData): Uint8Array {
  const bytes = new Uint8Array(data);
  for (let index = 0; index < data.length; index += 4) {
    bytes[index] = data[index + 2];
    bytes[index + 2] = data[index];
  }
  return bytes;
}
