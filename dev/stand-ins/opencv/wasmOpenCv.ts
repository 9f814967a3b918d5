import type * as WasmExports from '@techstark/opencv-js';

import {
  CV_32FC3,
  type Handle,
  type Mat,
  type MatBuffer,
  type OpenCv,
  type OpenCvFunctions,
} from '@/lib/services/openCv';

import { createHandleStore, type HandleType } from './handleStore';

export type WasmModule = typeof WasmExports;

/** Grayscale or RGBA pixels with no row padding. */
export interface RawImage {
  width: number;
  height: number;
  channels: 1 | 4;
  bytes: Uint8Array;
}

/** The WebAssembly build has no image codecs, so the caller supplies and receives pixels. */
interface ImageIo {
  readImage(base64: string): RawImage | null;
  /** `getImage` returns a view of WebAssembly memory, which the next OpenCV call can invalidate. */
  writeImage(path: string, getImage: () => RawImage, quality: number): void;
}

/** The parameter types that cpp/FOCV_Function.cpp of fast-opencv 0.4.8 reads. */
const PARAMETER_TYPES: Record<keyof OpenCvFunctions, (HandleType | 'number')[]> = {
  absdiff: ['mat', 'mat', 'mat'],
  add: ['mat', 'mat', 'mat'],
  Canny: ['mat', 'mat', 'number', 'number'],
  connectedComponents: ['mat', 'mat'],
  convertTo: ['mat', 'mat', 'number', 'number', 'number'],
  cvtColor: ['mat', 'mat', 'number'],
  divide: ['mat', 'mat', 'mat', 'number'],
  exp: ['mat', 'mat'],
  GaussianBlur: ['mat', 'mat', 'size', 'number'],
  getPerspectiveTransform: ['point2f_vector', 'point2f_vector', 'number'],
  getStructuringElement: ['number', 'size'],
  inRange: ['mat', 'scalar', 'scalar', 'mat'],
  log: ['mat', 'mat'],
  max: ['mat', 'mat', 'mat'],
  min: ['mat', 'mat', 'mat'],
  morphologyEx: ['mat', 'mat', 'number', 'mat'],
  multiply: ['mat', 'mat', 'mat', 'number'],
  resize: ['mat', 'mat', 'size', 'number', 'number', 'number'],
  solve: ['mat', 'mat', 'mat', 'number'],
  subtract: ['mat', 'mat', 'mat'],
  threshold: ['mat', 'mat', 'number', 'number', 'number'],
  transform: ['mat', 'mat', 'mat'],
  warpPerspective: ['mat', 'mat', 'mat', 'size', 'number', 'number', 'scalar'],
};

const BUFFER_TYPES = {
  uint8: { depthName: 'CV_8U', viewName: 'data' },
  int32: { depthName: 'CV_32S', viewName: 'data32S' },
  float32: { depthName: 'CV_32F', viewName: 'data32F' },
} as const;

function parseNumber(value: unknown): number {
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    throw new TypeError(`expected a finite number, received ${String(value)}`);
  }
  return value;
}

/**
 * Implements fast-opencv's signatures on OpenCV's WebAssembly build. It throws wherever the native
 * library throws, ignores a call or reads out of bounds.
 */
export function createWasmOpenCv(wasm: WasmModule, imageIo: ImageIo): OpenCv {
  const handles = createHandleStore();
  const dataTypesByChannelCount = { 1: wasm.CV_8UC1, 3: wasm.CV_8UC3, 4: wasm.CV_8UC4 };

  function createObject(type: HandleType, ...parameters: unknown[]): Handle<HandleType> {
    const getNumber = (index: number): number => parseNumber(parameters[index]);
    switch (type) {
      case 'mat': {
        const data = (parameters[3] ?? []) as number[];
        // OpenCV 5 numbers its multichannel types differently from the phone's OpenCV 4.
        const dataType = getNumber(2) === CV_32FC3 ? wasm.CV_32FC3 : getNumber(2);
        return handles.add(type, wasm.matFromArray(getNumber(0), getNumber(1), dataType, data));
      }
      case 'point2f':
        return handles.add(type, new wasm.Point(getNumber(0), getNumber(1)));
      case 'point2f_vector': {
        const points = (parameters[0] as unknown[]).map((point) => handles.get('point2f', point));
        const coordinates = points.flatMap(({ x, y }) => [x, y]);
        return handles.add(type, wasm.matFromArray(points.length, 1, wasm.CV_32FC2, coordinates));
      }
      case 'scalar':
        return handles.add(type, new wasm.Scalar(...parameters.map(parseNumber)));
      case 'size':
        return handles.add(type, new wasm.Size(Math.trunc(getNumber(0)), Math.trunc(getNumber(1))));
    }
  }

  function callWasm(name: keyof OpenCvFunctions, values: unknown[]): unknown {
    if (name === 'convertTo') {
      return Reflect.apply(wasm.Mat.prototype.convertTo, values[0], values.slice(1));
    }
    // In the WebAssembly build, the bounds of `inRange` are Mats and not scalars.
    const parameters = values.map((value) =>
      name === 'inRange' && value instanceof wasm.Scalar
        ? handles.get('mat', createObject('mat', 4, 1, wasm.CV_64F, value))
        : value,
    );
    return Reflect.apply(wasm[name], wasm, parameters);
  }

  function invoke(name: keyof OpenCvFunctions, ...parameters: unknown[]): Mat | undefined {
    const types = PARAMETER_TYPES[name];
    if (types?.length !== parameters.length) {
      throw new TypeError(`${name} with ${parameters.length} arguments is not implemented`);
    }
    const values = types.map((type, index) =>
      type === 'number' ? parseNumber(parameters[index]) : handles.get(type, parameters[index]),
    );
    try {
      const result = callWasm(name, values);
      return result instanceof wasm.Mat ? handles.add('mat', result) : undefined;
    } catch (error) {
      // A C++ exception reaches JavaScript as a pointer.
      throw typeof error === 'number' ? new Error(wasm.exceptionFromPtr(error).msg) : error;
    }
  }

  const bufferToMat: OpenCv['bufferToMat'] = (_type, rows, cols, channels, bytes) => {
    const byteCount = rows * cols * channels;
    if (bytes.length !== byteCount) {
      throw new RangeError(`bytes.length must be ${byteCount}, received ${bytes.length}`);
    }
    const mat = new wasm.Mat(rows, cols, dataTypesByChannelCount[channels]);
    mat.data.set(bytes);
    return handles.add('mat', mat);
  };

  function matToBuffer(handle: Mat, type: keyof typeof BUFFER_TYPES): MatBuffer<unknown> {
    const mat = handles.get('mat', handle);
    const { depthName, viewName } = BUFFER_TYPES[type];
    if (mat.depth() !== wasm[depthName]) {
      throw new TypeError(`type ${type} does not match Mat depth ${mat.depth()}`);
    }
    const buffer = mat[viewName].slice();
    return { rows: mat.rows, cols: mat.cols, channels: mat.channels(), buffer };
  }

  function convertColor(source: Mat, conversionCode: number): Mat {
    const destination = handles.add('mat', new wasm.Mat());
    invoke('cvtColor', source, destination, conversionCode);
    return destination;
  }

  return {
    createObject: createObject as OpenCv['createObject'],
    invoke: invoke as OpenCv['invoke'],
    bufferToMat,
    base64ToMat(base64) {
      const image = imageIo.readImage(base64);
      if (!image) return handles.add('mat', new wasm.Mat());
      const mat = bufferToMat('uint8', image.height, image.width, image.channels, image.bytes);
      return image.channels === 1 ? mat : convertColor(mat, wasm.COLOR_RGBA2BGR);
    },
    matToBuffer: matToBuffer as OpenCv['matToBuffer'],
    saveMatToFile(handle, path, _format, quality) {
      if (!path.endsWith('.jpg')) throw new Error(`path must end with .jpg, received ${path}`);
      if (!(quality >= 0 && quality <= 1)) {
        throw new RangeError(`quality must be from 0 to 1, received ${quality}`);
      }
      const mat = handles.get('mat', convertColor(handle, wasm.COLOR_BGR2RGBA));
      imageIo.writeImage(
        path,
        () => ({ width: mat.cols, height: mat.rows, channels: 4, bytes: mat.data }),
        quality,
      );
    },
    clearBuffers: handles.clear,
  };
}
