import { chunk, zip } from 'es-toolkit/array';

import { getImageSize } from '@/features/drawings';
import type { Services } from '@/lib/services/types';
import { waitForAbort } from '@/shared/feedback/progress';
import type { Size } from '@/shared/types/geometry';

import type { AlbumPurpose, ImageBox, PageLayout } from '../types';
import { OUTPUT_FORMATS } from '../utils/formats';
import { getMaxDimension } from '../utils/resolution';
import { drawBanner, drawOutlinedImage, setPageBoxes } from './drawPage';
import { PdfFileWriter } from './PdfFileWriter';
import { printTextPages } from './printTextPages';

/** expo-print draws a whole job on the main thread. */
const PAGES_PER_PRINT_JOB = 24;

/** The factor by which an image's sides shrink while it exceeds `maxImageByteCount`. */
const DOWNSCALE_FACTOR = 0.85;

export interface AlbumFile {
  uri: string;
  title: string;
  trimSize: Size;
  purpose: AlbumPurpose;
  pages: PageLayout[];
}

/** Holds one image in memory at a time. If `signal` aborts, it leaves the file incomplete. */
export async function writeAlbumFile(
  services: Services,
  { uri, title, trimSize, purpose, pages }: AlbumFile,
  signal: AbortSignal,
  onPageWritten: (page: PageLayout) => void,
): Promise<void> {
  const writer = await PdfFileWriter.create(services.files, uri);
  writer.pdf.setTitle(title);
  writer.pdf.setCreator('Cornersun');

  for (const batch of chunk(pages, PAGES_PER_PRINT_JOB)) {
    if (signal.aborted) return;
    const textPdf = await Promise.race([
      waitForAbort(signal),
      printTextPages(services, batch, trimSize),
    ]);
    if (textPdf === null) return;

    const pdfPages = await writer.pdf.copyPages(textPdf, textPdf.getPageIndices());
    for (const [page, pdfPage] of zip(batch, pdfPages)) {
      if (signal.aborted) return;
      writer.pdf.addPage(pdfPage);
      setPageBoxes(pdfPage, trimSize, OUTPUT_FORMATS[purpose].bleed);
      if (page.banner) drawBanner(pdfPage, page.banner);
      for (const imageBox of page.images) {
        const image = await writer.embedJpeg(await encodeImage(services, imageBox, purpose));
        drawOutlinedImage(pdfPage, image, imageBox.frame);
      }
      onPageWritten(page);
    }
  }
  await writer.finishFile();
}

async function encodeImage(
  { files, imageNormalizer }: Services,
  imageBox: ImageBox,
  purpose: AlbumPurpose,
): Promise<Uint8Array> {
  const { drawing } = imageBox;
  if (drawing.imagePath === null) throw new Error(`imagePath of drawing ${drawing.id} is null`);
  const sourceUri = files.getDocumentUri(drawing.imagePath);
  const { jpegQuality, maxImageByteCount } = OUTPUT_FORMATS[purpose];

  let maxDimension = getMaxDimension(imageBox, purpose);
  while (true) {
    const options = { sourceSize: getImageSize(drawing), maxDimension, quality: jpegQuality };
    const { uri, width, height } = await imageNormalizer.createJpeg(sourceUri, options);
    const jpeg = await files.readBytes(uri).finally(() => files.deleteFile(uri));
    if (jpeg.length <= maxImageByteCount) return jpeg;
    maxDimension = Math.floor(Math.max(width, height) * DOWNSCALE_FACTOR);
  }
}
