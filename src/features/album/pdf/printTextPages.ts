import { PDFDocument } from '@cantoo/pdf-lib';
import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { escape } from 'es-toolkit/string';

import { CSS_PIXELS_PER_POINT } from '@/lib/services/printer';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/errors';
import { albumStrings } from '@/shared/strings/album';
import { typefaces } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import type { PageLayout, TextBox } from '../types';
import { PAGE_MARGIN } from '../utils/formats';

const PRINT_TIMEOUT_MS = 60_000;

/** Prints the text of `pages`, without their images, on pages of `trimSize`. */
export async function printTextPages(
  { files, printer }: Services,
  pages: PageLayout[],
  trimSize: Size,
): Promise<PDFDocument> {
  const html = renderHtml(pages, trimSize);
  const job = { html, pageWidth: trimSize.width, pageHeight: trimSize.height };
  const uri = await withTimeout(() => printer.printToPdf(job), PRINT_TIMEOUT_MS).catch((error) => {
    if (!(error instanceof TimeoutError)) throw error;
    throw new UserFacingError(`printToPdf exceeded ${PRINT_TIMEOUT_MS} ms`, albumStrings.failed);
  });
  const bytes = await files.readBytes(uri).finally(() => files.deleteFile(uri));

  const pdf = await PDFDocument.load(bytes);
  if (pdf.getPageCount() !== pages.length) {
    const message = `page count must be ${pages.length}, received ${pdf.getPageCount()}`;
    throw new UserFacingError(message, albumStrings.failed);
  }
  return pdf;
}

function renderHtml(pages: PageLayout[], { width, height }: Size): string {
  // WebKit rounds the page height down, so a section of the full height would add a blank page.
  const sectionHeight = formatLength(height - PAGE_MARGIN / 4);
  const sections = pages.map(({ texts }) => `<section>${texts.map(renderText).join('')}</section>`);
  return `<!doctype html>
    <meta charset="utf-8">
    <style>
      html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
      body, p { margin: 0; }
      section { position: relative; width: ${formatLength(width)}; height: ${sectionHeight}; }
      section + section { break-before: page; }
      p { position: absolute; white-space: pre-line; overflow-wrap: anywhere; }
      p[dir='auto'] { unicode-bidi: plaintext; }
    </style>
    ${sections.join('')}`;
}

function renderText({ text, style, frame }: TextBox): string {
  const fontSizes = `${formatLength(style.fontSize)}/${formatLength(style.lineHeight)}`;
  const declarations = [
    `left: ${formatLength(frame.left)}`,
    `top: ${formatLength(frame.top)}`,
    `width: ${formatLength(frame.width)}`,
    `font: ${fontSizes} '${typefaces[style.typeface].fontFamily}', system-ui`,
    `color: ${style.color}`,
    `text-align: ${style.isCentered ? 'center' : 'start'}`,
  ];
  return `<p dir="${style.direction}" style="${declarations.join('; ')}">${escape(text)}</p>`;
}

function formatLength(points: number): string {
  return `${(points * CSS_PIXELS_PER_POINT).toFixed(2)}px`;
}
