/** Avoids `convertToBlob`, which Chromium defers to idle time: often a full second after a touch. */
export async function encodeJpeg(source: OffscreenCanvas, quality = 0.9): Promise<Uint8Array> {
  const { width, height } = source;
  const pixels = source.getContext('2d')!.getImageData(0, 0, width, height);
  const canvas: HTMLCanvasElement = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {
    colorSpace: pixels.colorSpace,
    willReadFrequently: true,
  }) as CanvasRenderingContext2D;
  context.putImageData(pixels, 0, 0);
  return Uint8Array.fromBase64(canvas.toDataURL('image/jpeg', quality).split(',')[1]);
}
