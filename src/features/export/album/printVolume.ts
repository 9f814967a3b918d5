import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';

import type { Printer } from '@/lib/services/printer';
import { UserFacingError } from '@/shared/errors';
import { albumStrings } from '@/shared/strings/export';
import { waitForAbort } from '@/shared/utils/waitForAbort';

import { PAGE_MARGIN, PAPER_SIZES } from './paper';
import { renderVolumeHtml } from './renderVolumeHtml';
import type { Volume } from './types';

const PRINT_TIMEOUT_MS = 120_000;

/** Resolves to the PDF's URI, or to null as soon as `signal` aborts. */
export async function printVolume(
  printer: Printer,
  volume: Volume,
  signal: AbortSignal,
): Promise<string | null> {
  if (signal.aborted) return null;

  const { width, height } = PAPER_SIZES[volume.paperFormat];
  const html = renderVolumeHtml(volume);
  const job = { html, pageWidth: width, pageHeight: height, margin: PAGE_MARGIN };
  const pdf = await withTimeout(
    () => Promise.race([waitForAbort(signal), printer.printToPdf(job)]),
    PRINT_TIMEOUT_MS,
  ).catch((error: unknown) => {
    if (!(error instanceof TimeoutError)) throw error;
    throw new UserFacingError(`printToPdf exceeded ${PRINT_TIMEOUT_MS} ms`, albumStrings.failed);
  });
  if (pdf === null) return null;

  const minPageCount = 1 + volume.drawings.length;
  if (pdf.pageCount < minPageCount) {
    const message = `pageCount must be at least ${minPageCount}, received ${pdf.pageCount}`;
    throw new UserFacingError(message, albumStrings.failed);
  }
  return pdf.uri;
}
