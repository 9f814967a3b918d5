import { assertDecodableSize, limitImageSize } from './imageSize';

describe('assertDecodableSize', () => {
  test('accepts the 8192 × 6144 photos of a 50 MP camera', () => {
    expect(() => assertDecodableSize({ width: 8192, height: 6144 })).not.toThrow();
  });

  test('rejects 51 MP', () => {
    expect(() => assertDecodableSize({ width: 8500, height: 6000 })).toThrow('50 megapixels');
  });
});

describe('limitImageSize', () => {
  test('scales the longer side to maxDimension', () => {
    expect(limitImageSize({ width: 3000, height: 4000 }, 512)).toEqual({ width: 384, height: 512 });
  });

  test('does not enlarge', () => {
    expect(limitImageSize({ width: 300, height: 200 }, 512)).toEqual({ width: 300, height: 200 });
  });

  test('keeps at least 1 px on the shorter side', () => {
    expect(limitImageSize({ width: 3000, height: 2 }, 512)).toEqual({ width: 512, height: 1 });
  });
});
