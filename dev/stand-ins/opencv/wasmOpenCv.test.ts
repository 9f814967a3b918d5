import { loadWasmModule } from './nodeImageJobs';
import { createWasmOpenCv } from './wasmOpenCv';

let openCv;
let mat;

beforeEach(async () => {
  openCv = createWasmOpenCv(await loadWasmModule(), {});
  mat = openCv.bufferToMat('uint8', 2, 2, 1, new Uint8Array(4));
});

afterEach(() => openCv.clearBuffers());

test('throws for a function that fast-opencv does not implement', () => {
  expect(() => openCv.invoke('equalizeHist', mat, mat)).toThrow(
    'equalizeHist with 2 arguments is not implemented',
  );
});

test('throws for a missing argument that is optional only in the WebAssembly build', () => {
  const size = openCv.createObject('size', 1, 1);

  expect(() => openCv.invoke('resize', mat, mat, size)).toThrow(
    'resize with 3 arguments is not implemented',
  );
});

test('throws for a handle of another type', () => {
  expect(() => openCv.invoke('GaussianBlur', mat, mat, mat, 0)).toThrow(
    'expected a live size handle',
  );
});

test('throws for a handle that was released', () => {
  openCv.clearBuffers();

  expect(() => openCv.matToBuffer(mat, 'uint8')).toThrow('expected a live mat handle');
});

test('throws for a buffer that the native library would read out of bounds', () => {
  expect(() => openCv.bufferToMat('uint8', 2, 2, 4, new Uint8Array(4))).toThrow(
    'bytes.length must be 16, received 4',
  );
});
