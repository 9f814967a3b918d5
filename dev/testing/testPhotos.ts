import sharp, { type Sharp } from 'sharp';

import type { PhotoFile } from '../stand-ins/photo-picker/nodePhotoPicker';

const COLORS = {
  red: [215, 40, 40],
  green: [40, 160, 70],
  blue: [40, 80, 190],
  yellow: [240, 200, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
  brown: [110, 75, 45],
};

type ColorName = keyof typeof COLORS;

/** The normalized centers of the paper's four circles, clockwise from the top left. */
const SAMPLE_POINTS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.75, 0.75],
  [0.25, 0.75],
];
const CIRCLE_COLORS: ColorName[] = ['red', 'green', 'blue', 'yellow'];

/** How a camera stores an upright scene under each EXIF orientation: mirrored, then rotated. */
const STORED_TRANSFORMS = [
  { orientation: 1, isMirrored: false, angle: 0 },
  { orientation: 2, isMirrored: true, angle: 0 },
  { orientation: 3, isMirrored: false, angle: 180 },
  { orientation: 4, isMirrored: true, angle: 180 },
  { orientation: 5, isMirrored: true, angle: 270 },
  { orientation: 6, isMirrored: false, angle: 270 },
  { orientation: 7, isMirrored: true, angle: 90 },
  { orientation: 8, isMirrored: false, angle: 90 },
];

function renderSvg(content: string): Sharp {
  return sharp(Buffer.from(`<svg width="640" height="480">${content}</svg>`));
}

/** Returns a 640 × 480 photo of tilted 440 × 330 paper with four colored circles, on a table. */
export function renderPaperPhoto(): Sharp {
  const circles = SAMPLE_POINTS.map(
    ([x, y], index) =>
      `<circle cx="${x * 440}" cy="${y * 330}" r="45" fill="rgb(${COLORS[CIRCLE_COLORS[index]]})"/>`,
  );
  return renderSvg(`
    <rect width="640" height="480" fill="rgb(${COLORS.brown})"/>
    <g transform="translate(115 55) rotate(5)">
      <rect width="440" height="330" fill="white"/>${circles.join('')}
    </g>`).removeAlpha();
}

/** Returns a photo of the table alone. */
export function renderTablePhoto(): Sharp {
  return renderSvg(`<rect width="640" height="480" fill="rgb(${COLORS.brown})"/>`);
}

/** Returns a red circle at the first sample point, on a transparent background. */
export function renderTransparentDrawing(): Sharp {
  return renderSvg(`<circle cx="160" cy="120" r="60" fill="rgb(${COLORS.red})"/>`);
}

export function renderBlankImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

export async function createPhotoFile(fileName: string, image: Sharp): Promise<PhotoFile> {
  return { fileName, bytes: await image.toBuffer() };
}

/** The paper photo in each color format that must give the same upright page. */
export const PHOTO_FORMATS: { fileName: string; render: () => Sharp }[] = [
  ...STORED_TRANSFORMS.map(({ orientation, isMirrored, angle }) => ({
    fileName: `orientation-${orientation}.jpg`,
    render: () =>
      renderPaperPhoto().flop(isMirrored).rotate(angle).withMetadata({ orientation }).jpeg(),
  })),
  { fileName: 'progressive.jpeg', render: () => renderPaperPhoto().jpeg({ progressive: true }) },
  {
    fileName: 'cmyk.jpg',
    render: () => renderPaperPhoto().toColorspace('cmyk').withIccProfile('cmyk').jpeg(),
  },
  { fileName: 'display-p3.jpg', render: () => renderPaperPhoto().withIccProfile('p3').jpeg() },
  { fileName: 'IMG_0001.JPG', render: () => renderPaperPhoto().jpeg() },
  { fileName: 'PALETTE.PNG', render: () => renderPaperPhoto().png({ palette: true, effort: 1 }) },
  { fileName: '16-bit.png', render: () => renderPaperPhoto().toColorspace('rgb16').png() },
  { fileName: 'photo.webp', render: () => renderPaperPhoto().webp() },
  // sharp has no HEVC encoder. AVIF has the same container as HEIC.
  { fileName: 'photo.avif', render: () => renderPaperPhoto().avif({ effort: 0 }) },
  { fileName: 'png-with-wrong-extension.jpg', render: () => renderPaperPhoto().png() },
];

/** Returns the RGB value at each sample point, converted to sRGB unless `ignoreIcc` is set. */
export async function readSamplePixels(
  jpeg: Uint8Array,
  { ignoreIcc = false } = {},
): Promise<number[][]> {
  const image = sharp(jpeg, { ignoreIcc });
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return SAMPLE_POINTS.map(([x, y]) => {
    const pixelIndex = Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
    return [...data.subarray(pixelIndex * info.channels, (pixelIndex + 1) * info.channels)];
  });
}

/** Returns the name of the nearest scene color at each sample point. */
export async function readSampleColors(jpeg: Uint8Array): Promise<string[]> {
  return (await readSamplePixels(jpeg)).map((pixel) => {
    const distances = Object.values(COLORS).map((color) =>
      Math.hypot(...color.map((value, channel) => value - pixel[channel])),
    );
    return Object.keys(COLORS)[distances.indexOf(Math.min(...distances))];
  });
}
