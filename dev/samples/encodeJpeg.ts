/** Avoids `convertToBlob`, which Chromium defers to idle time: often a full second after a touch. */
export async function encodeJpeg(source: ImageBitmapSource, quality = 0.9): Promise<Uint8Array> {
  // `ImageData` is not premultiplied, and converting it would copy every pixel once more.
  const premultiplyAlpha = source instanceof ImageData ? 'none' : 'default';
  const bitmap = await createImageBitmap(source, { premultiplyAlpha });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
  return Uint8Array.fromBase64(canvas.toDataURL('image/jpeg', quality).split(',')[1]);
}
