import { colorString, LineCapStyle, type PDFImage, type PDFPage } from '@cantoo/pdf-lib';

import { albumColors, cornerSun, lightColors } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import type { Banner, Frame } from '../types';

/** Gives a printed `page` its exact `trimSize`, and `bleed` points of paper on every side. */
export function setPageBoxes(page: PDFPage, { width, height }: Size, bleed: number): void {
  // The printer can round the page size, and its text is positioned from the top.
  page.translateContent(bleed, bleed + height - page.getHeight());
  // Later drawing goes to a new content stream, outside that translation.
  page.resetPosition();

  const mediaBox = [0, 0, width + 2 * bleed, height + 2 * bleed] as const;
  page.setMediaBox(...mediaBox);
  page.setCropBox(...mediaBox);
  page.setBleedBox(...mediaBox);
  page.setTrimBox(bleed, bleed, width, height);
}

/** The banner continues through the bleed. */
export function drawBanner(page: PDFPage, { height, sunSize }: Banner): void {
  const trimBox = page.getTrimBox();
  const trimTop = trimBox.y + trimBox.height;
  page.drawRectangle({
    x: 0,
    y: trimTop - height,
    width: page.getWidth(),
    height: height + trimBox.y,
    color: colorString(albumColors.banner).rgb,
  });

  const color = colorString(lightColors.highlight).rgb;
  const scale = sunSize / 100;
  const sunLeft = trimBox.x + trimBox.width - sunSize;
  page.drawCircle({
    x: sunLeft + cornerSun.x * scale,
    y: trimTop - cornerSun.y * scale,
    size: cornerSun.radius * scale,
    color,
  });
  page.drawSvgPath(cornerSun.raysPath, {
    x: sunLeft,
    y: trimTop,
    scale,
    borderColor: color,
    borderWidth: cornerSun.rayWidth,
    borderLineCap: LineCapStyle.Round,
  });
}

/** Draws `image` with a thin outline, because white paper is invisible on a white page. */
export function drawOutlinedImage(page: PDFPage, image: PDFImage, frame: Frame): void {
  const trimBox = page.getTrimBox();
  // The origin of a PDF page is its bottom-left corner.
  const rectangle = {
    x: trimBox.x + frame.left,
    y: trimBox.y + trimBox.height - frame.top - frame.height,
    width: frame.width,
    height: frame.height,
  };
  page.drawImage(image, rectangle);
  // A viewer rounds an image outward to whole pixels, which would hide an outline behind it.
  const borderColor = colorString(albumColors.imageOutline).rgb;
  page.drawRectangle({ ...rectangle, borderColor, borderWidth: 0.5 });
}
