export async function encodeJpeg(canvas: OffscreenCanvas, quality = 0.9): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
