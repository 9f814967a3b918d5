import {
  createNativeError,
  createPermissionResponse,
  installNativeModule,
} from '@dev/testing/nativeModules';
import { act, render } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Component } from 'react';

import { StorageFullError } from '@/shared/errors';

// The shapes are those of expo-camera's CameraPhotoCapture.swift and of our SessionMonitor.swift.
const PICTURE = {
  uri: 'file:///Caches/Camera/1.jpg',
  width: 3024,
  height: 4032,
  format: 'jpg',
  exif: { Orientation: 6, FocalLenIn35mmFilm: 26 },
};
const RUNNING_SESSION = {
  isRunning: true,
  isInterrupted: false,
  isPhotoConnectionActive: true,
  interruptionReason: 0,
};
const INTERRUPTED_SESSION = {
  isRunning: false,
  isInterrupted: true,
  isPhotoConnectionActive: false,
  interruptionReason: 4,
};
const VIEW_TAG = 42;

const takePicture = jest.fn();
let nativeView;

class NativeCameraView extends Component {
  takePicture = takePicture;

  componentDidMount() {
    nativeView = this;
  }

  render() {
    return null;
  }
}

jest.requireMock('expo-modules-core').requireNativeViewManager = () => NativeCameraView;
// The test renderer assigns no native tags.
jest
  .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(() => VIEW_TAG);
installNativeModule('ExpoCamera', {
  getCameraPermissionsAsync: async () => createPermissionResponse('undetermined'),
  requestCameraPermissionsAsync: async () => createPermissionResponse('denied'),
});
const cameraFrames = installNativeModule('CameraFrames', {
  hasCamera: jest.fn(),
  attachToCameraView: jest.fn(),
  getSessionState: jest.fn(),
});
const camera = jest.requireActual('./camera').createCamera();

beforeEach(() => {
  takePicture.mockReset().mockResolvedValue(PICTURE);
  cameraFrames.hasCamera.mockReturnValue(true);
  cameraFrames.attachToCameraView.mockResolvedValue();
  cameraFrames.getSessionState.mockResolvedValue(RUNNING_SESSION);
});

/** expo-camera sends `onCameraReady` whatever the state of its session. */
async function mountPreview() {
  const onReady = jest.fn();
  const onUnavailable = jest.fn();
  await render(
    <camera.Preview isTorchOn={false} onReady={onReady} onUnavailable={onUnavailable} />,
  );
  await act(async () => nativeView.props.onCameraReady());
  return { feed: onReady.mock.lastCall?.[0], onUnavailable };
}

test('returns the status of the permission', async () => {
  expect(await camera.getPermission()).toBe('undetermined');
});

test('returns the answer to a permission request', async () => {
  expect(await camera.requestPermission()).toBe('denied');
});

test('attaches the frame output to the mounted view', async () => {
  await mountPreview();

  expect(cameraFrames.attachToCameraView).toHaveBeenLastCalledWith(VIEW_TAG);
});

test('is unavailable on a device with no camera', async () => {
  cameraFrames.hasCamera.mockReturnValue(false);

  const { onUnavailable } = await mountPreview();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  ['running', { ...RUNNING_SESSION, interruptionReason: 4 }],
  ['stopped', { ...RUNNING_SESSION, isPhotoConnectionActive: false }],
  ['stopped', { ...INTERRUPTED_SESSION, interruptionReason: 1 }],
  ['inUse', { ...INTERRUPTED_SESSION, interruptionReason: 3 }],
  ['multitasking', { ...INTERRUPTED_SESSION, interruptionReason: 4 }],
  ['overheated', { ...INTERRUPTED_SESSION, interruptionReason: 5 }],
])('reports %s for the session %j', async (expectedState, session) => {
  const { feed } = await mountPreview();
  cameraFrames.getSessionState.mockResolvedValue(session);

  expect(await feed.getState()).toBe(expectedState);
});

test('never asks an interrupted session for a photo', async () => {
  const { feed } = await mountPreview();
  cameraFrames.getSessionState.mockResolvedValue(INTERRUPTED_SESSION);

  await expect(feed.takePhoto()).rejects.toThrow('must be running, received multitasking');
  expect(takePicture).not.toHaveBeenCalled();
});

test.each([
  [1, 0],
  [6, 90],
  [3, 180],
  [8, 270],
])('converts EXIF orientation %d to %d°', async (Orientation, exifRotation) => {
  const { feed } = await mountPreview();
  takePicture.mockResolvedValue({ ...PICTURE, exif: { Orientation } });

  expect(await feed.takePhoto()).toMatchObject({ uri: PICTURE.uri, exifRotation });
});

test('returns the size and the focal length of a photo', async () => {
  const { feed } = await mountPreview();

  expect(await feed.takePhoto()).toMatchObject({ width: 3024, height: 4032, focalLength: 26 });
});

test('rejects with StorageFullError for a photo that a full disk left without a uri', async () => {
  const { feed } = await mountPreview();
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  takePicture.mockResolvedValue({ ...PICTURE, uri: undefined });

  await expect(feed.takePhoto()).rejects.toBeInstanceOf(StorageFullError);
});

test('takes a photo after the frame output failed to attach', async () => {
  cameraFrames.attachToCameraView.mockRejectedValue(
    createNativeError(
      'attachToCameraView',
      'ERR_CAMERA_VIEW_NOT_FOUND',
      'no camera view has viewTag 42',
    ),
  );

  const { feed } = await mountPreview();

  expect(await feed.takePhoto()).toMatchObject({ uri: PICTURE.uri });
});
