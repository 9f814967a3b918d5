import type { Size } from '@/shared/types/geometry';
import { rotateSize } from '@/shared/utils/imageSize';

import type { AlbumOptions, AlbumPurpose, AlbumShape, PaperFormat } from '../types';

export const MAX_DRAWING_COUNT = 300;
export const MAX_DEDICATION_LENGTH = 300;

export const POINTS_PER_INCH = 72;

/** In points. It exceeds the 0.5 in that a print shop requires around text and images. */
export const PAGE_MARGIN = 42;

interface OutputFormat {
  /** In points. */
  bleed: number;
  pixelsPerInch: number;
  jpegQuality: number;
  maxImageByteCount: number;
  /** The mean for real drawings, for the estimate of the file size. */
  bytesPerPixel: number;
}

export const OUTPUT_FORMATS: Record<AlbumPurpose, OutputFormat> = {
  sending: {
    bleed: 0,
    pixelsPerInch: 150,
    jpegQuality: 0.75,
    // Keeps 60 drawings and a cover below 20 MB with any JPEG encoder.
    maxImageByteCount: 300_000,
    bytesPerPixel: 0.14,
  },
  homePrinter: {
    bleed: 0,
    pixelsPerInch: 220,
    jpegQuality: 0.85,
    maxImageByteCount: Infinity,
    bytesPerPixel: 0.18,
  },
  printShop: {
    bleed: 0.125 * POINTS_PER_INCH,
    pixelsPerInch: 300,
    jpegQuality: 0.92,
    maxImageByteCount: Infinity,
    bytesPerPixel: 0.24,
  },
};

const SQUARE_SIZE: Size = { width: 8 * POINTS_PER_INCH, height: 8 * POINTS_PER_INCH };

const PAPER_SIZES: Record<PaperFormat, Size> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function createDefaultOptions(regionCode: string | null): AlbumOptions {
  return {
    order: 'oldestFirst',
    coverId: null,
    title: '',
    dedication: '',
    shape: 'square',
    paperFormat: getDefaultPaperFormat(regionCode),
    purpose: 'sending',
  };
}

function getDefaultPaperFormat(regionCode: string | null): PaperFormat {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns the size of a finished page, in points. */
export function getTrimSize(shape: AlbumShape, paperFormat: PaperFormat): Size {
  if (shape === 'square') return SQUARE_SIZE;
  return rotateSize(PAPER_SIZES[paperFormat], shape === 'landscape' ? 90 : 0);
}
