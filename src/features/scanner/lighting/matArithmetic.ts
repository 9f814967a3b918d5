import { CV_32F, THRESH_TOZERO, THRESH_TRUNC, type Mat, type OpenCv } from '@/lib/services/openCv';

import type { Color } from '../imaging/color';
import { createEmptyMat, mixChannels } from '../imaging/matOperations';
import { UNBOUNDED } from './logColor';

// Every function here returns a new Mat. A mask has one 8-bit channel with the values 0 and 255.

export function mapMat(openCv: OpenCv, operation: 'exp' | 'log', source: Mat): Mat {
  'worklet';
  const result = createEmptyMat(openCv);
  openCv.invoke(operation, source, result);
  return result;
}

export function combineMats(
  openCv: OpenCv,
  operation: 'add' | 'subtract' | 'multiply' | 'divide' | 'min' | 'max',
  first: Mat,
  second: Mat,
): Mat {
  'worklet';
  const result = createEmptyMat(openCv);
  if (operation === 'multiply' || operation === 'divide') {
    openCv.invoke(operation, first, second, result, 1);
  } else {
    openCv.invoke(operation, first, second, result);
  }
  return result;
}

/** Returns `source * scale + offset` as floats. */
export function scaleMat(openCv: OpenCv, source: Mat, scale: number, offset: number): Mat {
  'worklet';
  const result = createEmptyMat(openCv);
  openCv.invoke('convertTo', source, result, CV_32F, scale, offset);
  return result;
}

export function addColor(openCv: OpenCv, source: Mat, color: Color): Mat {
  'worklet';
  return mixChannels(openCv, source, [
    [1, 0, 0, color[0]],
    [0, 1, 0, color[1]],
    [0, 0, 1, color[2]],
  ]);
}

export function clampToMax(openCv: OpenCv, source: Mat, maxValue: number): Mat {
  'worklet';
  const result = createEmptyMat(openCv);
  openCv.invoke('threshold', source, result, maxValue, 0, THRESH_TRUNC);
  return result;
}

export function clampToPositive(openCv: OpenCv, source: Mat): Mat {
  'worklet';
  const result = createEmptyMat(openCv);
  openCv.invoke('threshold', source, result, 0, 0, THRESH_TOZERO);
  return result;
}

/** Sets all three channels of each pixel to the largest of them. */
export function getMaxChannel(openCv: OpenCv, source: Mat): Mat {
  'worklet';
  const [first, second, third] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ].map((weights) => mixChannels(openCv, source, [weights, weights, weights]));
  return combineMats(openCv, 'max', first, combineMats(openCv, 'max', second, third));
}

/** Returns the mask of the pixels that have every channel from `lower` to `upper`. */
export function createRangeMask(openCv: OpenCv, source: Mat, lower: Color, upper: Color): Mat {
  'worklet';
  const mask = createEmptyMat(openCv);
  const lowerScalar = openCv.createObject('scalar', lower[0], lower[1], lower[2]);
  const upperScalar = openCv.createObject('scalar', upper[0], upper[1], upper[2]);
  openCv.invoke('inRange', source, lowerScalar, upperScalar, mask);
  return mask;
}

/** Returns the mask of the pixels of the one-channel `source` that are at most `maxValue`. */
export function createThresholdMask(openCv: OpenCv, source: Mat, maxValue: number): Mat {
  'worklet';
  return createRangeMask(openCv, source, [-UNBOUNDED, 0, 0], [maxValue, 0, 0]);
}

export function intersectMasks(openCv: OpenCv, first: Mat, second: Mat): Mat {
  'worklet';
  return combineMats(openCv, 'min', first, second);
}

export function uniteMasks(openCv: OpenCv, first: Mat, second: Mat): Mat {
  'worklet';
  return combineMats(openCv, 'max', first, second);
}
