import { Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { StorageFullError } from '@/shared/errors';

import { createViewCapture } from './viewCapture';

const VIEW_TAG = 42;

// The replies are those of react-native-view-shot's RNViewShot.mm, which resolves to a plain path.
const WRITE_ERROR = Object.assign(new Error('The file couldn’t be saved.'), {
  code: 'EUNSPECIFIED',
});
// jest-expo registers this native module.
const { captureRef } = NativeModules.RNViewShot;
captureRef.mockResolvedValue('/private/var/My App/tmp/ReactNative/1.jpg');

function failNextCapture(freeByteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  captureRef.mockRejectedValueOnce(WRITE_ERROR);
}

test('requests a temporary JPEG file', async () => {
  await createViewCapture().captureView(VIEW_TAG);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'jpg', result: 'tmpfile' }),
  );
});

test('converts the path to an encoded file URI', async () => {
  expect(await createViewCapture().captureView(VIEW_TAG)).toBe(
    'file:///private/var/My%20App/tmp/ReactNative/1.jpg',
  );
});

test('a failure on a full disk is a StorageFullError', async () => {
  failNextCapture(1_000_000);

  await expect(createViewCapture().captureView(VIEW_TAG)).rejects.toThrow(StorageFullError);
});

test('a failure with free space keeps the native error', async () => {
  failNextCapture(8_000_000_000);

  await expect(createViewCapture().captureView(VIEW_TAG)).rejects.toBe(WRITE_ERROR);
});
