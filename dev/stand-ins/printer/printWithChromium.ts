import { chromium } from '@playwright/test';

import type { PrintJob } from '../../../src/lib/services/printer';
import { getChromiumLaunchOptions } from '../../server/chromium';

const POINTS_PER_INCH = 72;

/** WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt. */
const WEBKIT_SCALE = 0.8 / 0.75;

export async function printWithChromium(job: PrintJob): Promise<Uint8Array> {
  const [width, height, margin] = [job.pageWidth, job.pageHeight, job.margin].map(
    (points) => `${points / POINTS_PER_INCH}in`,
  );
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // As on the phone, only images with a data URI load.
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(job.html);
    return await page.pdf({
      width,
      height,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      scale: WEBKIT_SCALE,
    });
  } finally {
    await browser.close();
  }
}
