import {
  BORDER_REPLICATE,
  CV_8U,
  CV_32F,
  DECOMP_LU,
  INTER_LINEAR,
  MORPH_CLOSE,
  MORPH_OPEN,
  MORPH_RECT,
  type Mat,
  type OpenCv,
} from '@/lib/services/openCv';
import type { Quadrilateral, Size } from '@/shared/types/geometry';

import { denormalizeCorners, FULL_FRAME_CORNERS } from '../geometry/quadrilateral';
import type { MatImage } from '../types';

export function createEmptyMat(openCv: OpenCv): Mat {
  'worklet';
  return openCv.createObject('mat', 0, 0, CV_8U);
}

export function convertColor(openCv: OpenCv, source: Mat, conversionCode: number): Mat {
  'worklet';
  const converted = createEmptyMat(openCv);
  openCv.invoke('cvtColor', source, converted, conversionCode);
  return converted;
}

export function resizeMat(openCv: OpenCv, source: Mat, size: Size, interpolation: number): Mat {
  'worklet';
  const resized = createEmptyMat(openCv);
  const sizeHandle = openCv.createObject('size', size.width, size.height);
  openCv.invoke('resize', source, resized, sizeHandle, 0, 0, interpolation);
  return resized;
}

function scaleImage(openCv: OpenCv, image: MatImage, scale: number): MatImage {
  'worklet';
  const width = Math.max(Math.round(image.width * scale), 1);
  const height = Math.max(Math.round(image.height * scale), 1);
  return { mat: resizeMat(openCv, image.mat, { width, height }, INTER_LINEAR), width, height };
}

/** Returns `image` with a long side of `longSide` pixels. The result can be `image` itself. */
export function resizeImage(openCv: OpenCv, image: MatImage, longSide: number): MatImage {
  'worklet';
  // Repeated halving averages every pixel like `INTER_AREA`, which is slow at other ratios.
  let reducedImage = image;
  while (Math.max(reducedImage.width, reducedImage.height) >= 2 * longSide) {
    reducedImage = scaleImage(openCv, reducedImage, 0.5);
  }
  const scale = longSide / Math.max(reducedImage.width, reducedImage.height);
  return scale === 1 ? reducedImage : scaleImage(openCv, reducedImage, scale);
}

/** Each row of `coefficients` defines an output channel: three weights and an optional offset. */
export function mixChannels(openCv: OpenCv, source: Mat, coefficients: number[][]): Mat {
  'worklet';
  const columnCount = coefficients[0].length;
  const matrix = openCv.createObject(
    'mat',
    coefficients.length,
    columnCount,
    CV_32F,
    coefficients.flat(),
  );
  const mixed = createEmptyMat(openCv);
  openCv.invoke('transform', source, mixed, matrix);
  return mixed;
}

export function blurMat(openCv: OpenCv, source: Mat, kernelWidth: number): Mat {
  'worklet';
  const kernelSize = openCv.createObject('size', kernelWidth, kernelWidth);
  const blurred = createEmptyMat(openCv);
  openCv.invoke('GaussianBlur', source, blurred, kernelSize, 0);
  return blurred;
}

export function applyMorphology(
  openCv: OpenCv,
  source: Mat,
  operation: number,
  kernelWidth: number,
): Mat {
  'worklet';
  const kernelSize = openCv.createObject('size', kernelWidth, kernelWidth);
  const kernel = openCv.invoke('getStructuringElement', MORPH_RECT, kernelSize);
  const filtered = createEmptyMat(openCv);
  openCv.invoke('morphologyEx', source, filtered, operation, kernel);
  return filtered;
}

/** Fills dark strokes narrower than `kernelWidth` pixels with the color around them. */
export function removeStrokes(openCv: OpenCv, source: Mat, kernelWidth: number): Mat {
  'worklet';
  return applyMorphology(openCv, source, MORPH_CLOSE, kernelWidth);
}

/** Returns the contrast of dark and light strokes narrower than `kernelWidth` pixels. */
export function measureStrokeContrast(openCv: OpenCv, source: Mat, kernelWidth: number): Mat {
  'worklet';
  const withoutDarkStrokes = removeStrokes(openCv, source, kernelWidth);
  const withoutLightStrokes = applyMorphology(openCv, source, MORPH_OPEN, kernelWidth);
  const contrast = createEmptyMat(openCv);
  openCv.invoke('subtract', withoutDarkStrokes, withoutLightStrokes, contrast);
  return contrast;
}

/** Maps the normalized `corners` of `image` onto a rectangle of `outputSize`. */
export function warpToRectangle(
  openCv: OpenCv,
  image: MatImage,
  corners: Quadrilateral,
  outputSize: Size,
): Mat {
  'worklet';
  // OpenCV puts integer coordinates at pixel centers, half a pixel from the image's border.
  const [sourcePoints, outputPoints] = [
    denormalizeCorners(corners, image),
    denormalizeCorners(FULL_FRAME_CORNERS, outputSize),
  ].map((points) =>
    openCv.createObject(
      'point2f_vector',
      points.map(({ x, y }) => openCv.createObject('point2f', x - 0.5, y - 0.5)),
    ),
  );
  const warped = createEmptyMat(openCv);
  openCv.invoke(
    'warpPerspective',
    image.mat,
    warped,
    openCv.invoke('getPerspectiveTransform', sourcePoints, outputPoints, DECOMP_LU),
    openCv.createObject('size', outputSize.width, outputSize.height),
    INTER_LINEAR,
    BORDER_REPLICATE,
    openCv.createObject('scalar', 0),
  );
  return warped;
}
