import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { CSS_PIXELS_PER_POINT, embedFonts, type PrintJob } from '../../../src/lib/services/printer';
import { getChromiumLaunchOptions } from '../../server/chromium';

const POINTS_PER_INCH = 72;
const CHROMIUM_PIXELS_PER_POINT = 96 / POINTS_PER_INCH;

export async function printWithChromium(job: PrintJob): Promise<Uint8Array> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // As on the phone, only data URIs load.
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(await embedFonts(job.html, readFont));
    return await page.pdf({
      width: `${job.pageWidth / POINTS_PER_INCH}in`,
      height: `${job.pageHeight / POINTS_PER_INCH}in`,
      scale: CHROMIUM_PIXELS_PER_POINT / CSS_PIXELS_PER_POINT,
    });
  } finally {
    await browser.close();
  }
}

/** The package keeps Lora_600SemiBold.ttf in the directory 600SemiBold. */
function readFont(fileName: string): Promise<string> {
  const directoryName = fileName.replace(/^Lora_|\.ttf$/g, '');
  const moduleName = `@expo-google-fonts/lora/${directoryName}/${fileName}`;
  return readFile(require.resolve(moduleName), 'base64');
}
