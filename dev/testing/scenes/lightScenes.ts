import sharp from 'sharp';

/** Positions on a generated page are in pixels of this size. */
const PAGE_SIZE = { width: 480, height: 360 };

export function fillPage(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

function fillWithGradient(leftColor: string, rightColor: string): string {
  const stops = `<stop stop-color="${leftColor}"/><stop offset="1" stop-color="${rightColor}"/>`;
  return `<linearGradient id="light">${stops}</linearGradient>${fillPage('url(#light)')}`;
}

export const SCANNER_LIGHT = fillPage('#fff');
export const DIM_LIGHT = fillWithGradient('#cbcbcb', '#b4b4b4');
export const WARM_LAMP = fillWithGradient('#e6d2b9', '#cdbaa3');
export const COOL_DAYLIGHT = fillWithGradient('#c3c8e1', '#afb4cb');
export const LAMP_AND_DAYLIGHT = fillWithGradient('#dcc8b0', '#b4bcd6');

/** Returns a shadow over the part of the page where x > 300 and y > 160. */
export function drawCornerShadow(penumbraRadius: number, color: string = '#000'): string {
  const filter = `<filter id="penumbra"><feGaussianBlur stdDeviation="${penumbraRadius}"/></filter>`;
  return `${filter}<rect x="300" y="160" width="600" height="600" fill="${color}" opacity="0.3" filter="url(#penumbra)"/>`;
}

/** Returns a JPEG of `artwork` multiplied by `light`. Both are SVG elements. */
export function renderLitPage(artwork: string, light: string): Promise<Buffer> {
  const [artworkSvg, lightSvg] = [artwork, light].map((content) =>
    Buffer.from(`<svg width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">${content}</svg>`),
  );
  return sharp(artworkSvg)
    .composite([{ input: lightSvg, blend: 'multiply' }])
    .jpeg({ quality: 95 })
    .toBuffer();
}
