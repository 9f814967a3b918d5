/** A reference to a native object. It is valid until the image job that created it returns. */
export interface Handle<Type extends string> {
  id: string;
  type: Type;
}

export type Mat = Handle<'mat'>;

export interface MatBuffer<Values = Uint8Array> {
  rows: number;
  cols: number;
  channels: number;
  buffer: Values;
}

/** The functions that the app passes to `invoke`. Every listed parameter is required. */
export interface OpenCvFunctions {
  absdiff(first: Mat, second: Mat, destination: Mat): void;
  add(first: Mat, second: Mat, destination: Mat): void;
  Canny(source: Mat, destination: Mat, lowThreshold: number, highThreshold: number): void;
  /** Writes int32 labels, with 0 for the background. Diagonal neighbors are connected. */
  connectedComponents(mask: Mat, labels: Mat): void;
  convertTo(source: Mat, destination: Mat, dataType: number, scale: number, offset: number): void;
  cvtColor(source: Mat, destination: Mat, conversionCode: number): void;
  divide(dividend: Mat, divisor: Mat, destination: Mat, scale: number): void;
  exp(source: Mat, destination: Mat): void;
  GaussianBlur(source: Mat, destination: Mat, kernelSize: Handle<'size'>, sigma: number): void;
  getPerspectiveTransform(
    sourcePoints: Handle<'point2f_vector'>,
    destinationPoints: Handle<'point2f_vector'>,
    solveMethod: number,
  ): Mat;
  getStructuringElement(shape: number, kernelSize: Handle<'size'>): Mat;
  inRange(source: Mat, lower: Handle<'scalar'>, upper: Handle<'scalar'>, mask: Mat): void;
  log(source: Mat, destination: Mat): void;
  max(first: Mat, second: Mat, destination: Mat): void;
  min(first: Mat, second: Mat, destination: Mat): void;
  morphologyEx(source: Mat, destination: Mat, operation: number, kernel: Mat): void;
  multiply(first: Mat, second: Mat, destination: Mat, scale: number): void;
  resize(
    source: Mat,
    destination: Mat,
    size: Handle<'size'>,
    scaleX: number,
    scaleY: number,
    interpolation: number,
  ): void;
  solve(matrix: Mat, rightSide: Mat, solution: Mat, solveMethod: number): void;
  subtract(first: Mat, second: Mat, destination: Mat): void;
  threshold(source: Mat, destination: Mat, threshold: number, maxValue: number, type: number): void;
  transform(source: Mat, destination: Mat, colorMatrix: Mat): void;
  warpPerspective(
    source: Mat,
    destination: Mat,
    homography: Mat,
    size: Handle<'size'>,
    interpolation: number,
    borderMode: number,
    borderValue: Handle<'scalar'>,
  ): void;
}

/** The subset of react-native-fast-opencv 0.4.8 that the app calls. */
export interface OpenCv {
  createObject(type: 'mat', rows: number, cols: number, dataType: number, data?: number[]): Mat;
  createObject(type: 'point2f', x: number, y: number): Handle<'point2f'>;
  createObject(type: 'point2f_vector', points: Handle<'point2f'>[]): Handle<'point2f_vector'>;
  createObject(type: 'scalar', ...values: [number] | [number, number, number]): Handle<'scalar'>;
  createObject(type: 'size', width: number, height: number): Handle<'size'>;
  invoke<Name extends keyof OpenCvFunctions>(
    name: Name,
    ...parameters: Parameters<OpenCvFunctions[Name]>
  ): ReturnType<OpenCvFunctions[Name]>;
  /** Ignores EXIF orientation. Returns BGR or grayscale, and an empty Mat for invalid data. */
  base64ToMat(base64: string): Mat;
  /** Reads out of bounds if `bytes` is shorter than `rows * cols * channels`. */
  bufferToMat(
    type: 'uint8',
    rows: number,
    cols: number,
    channels: 1 | 3 | 4,
    bytes: Uint8Array,
  ): Mat;
  /** Converts nothing, so `type` must be the depth of `mat`. */
  matToBuffer(mat: Mat, type: 'uint8'): MatBuffer;
  matToBuffer(mat: Mat, type: 'int32'): MatBuffer<Int32Array>;
  matToBuffer(mat: Mat, type: 'float32'): MatBuffer<Float32Array>;
  /** Does not percent-decode `path`. `quality` is from 0 to 1. */
  saveMatToFile(mat: Mat, path: string, format: 'jpeg', quality: number): void;
  clearBuffers(): void;
}

// The package's own enums cannot be imported without loading its native module.
export const BORDER_REPLICATE = 1;
export const COLOR_BGRA2BGR = 1;
export const COLOR_GRAY2BGR = 8;
export const CV_8U = 0;
export const CV_32F = 5;
export const CV_32FC3 = 21;
export const DECOMP_LU = 0;
export const DECOMP_NORMAL = 16;
export const INTER_LINEAR = 1;
export const INTER_AREA = 3;
export const MORPH_CLOSE = 3;
export const MORPH_DILATE = 1;
export const MORPH_GRADIENT = 4;
export const MORPH_OPEN = 2;
export const MORPH_RECT = 0;
export const THRESH_TOZERO = 3;
export const THRESH_TRUNC = 2;
