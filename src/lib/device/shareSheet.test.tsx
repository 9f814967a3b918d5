import { installNativeModule } from '@dev/testing/nativeModules';
import { NativeModules } from 'react-native';

const IMAGE_URI = 'file:///Caches/Mia%202024.jpg';
const AUDIO_URI = 'file:///Caches/Mia%202024.m4a';

// The replies are those of expo-sharing's SharingModule.swift and react-native-share's RNShare.mm.
const expoSharing = installNativeModule('ExpoSharing', { shareAsync: jest.fn(async () => null) });
const openSheet = jest.fn(async () => ({
  success: true,
  message: 'com.apple.UIKit.activity.Mail',
}));
NativeModules.RNShare = { getConstants: () => ({}), open: openSheet };
const { createShareSheet } = jest.requireActual('./shareSheet');

beforeEach(() => jest.clearAllMocks());

test('passes one URI to expo-sharing', async () => {
  await createShareSheet().shareFiles([IMAGE_URI]);

  expect(expoSharing.shareAsync.mock.calls).toEqual([[IMAGE_URI, {}]]);
});

test('passes several URIs to one sheet, with no message item', async () => {
  await createShareSheet().shareFiles([IMAGE_URI, AUDIO_URI]);

  expect(openSheet.mock.calls).toEqual([[{ urls: [IMAGE_URI, AUDIO_URI], failOnCancel: false }]]);
});

test('resolves if the user dismisses the sheet', async () => {
  openSheet.mockResolvedValueOnce({ success: false, message: '' });

  await expect(createShareSheet().shareFiles([IMAGE_URI, AUDIO_URI])).resolves.toBeUndefined();
});

test('rejects if the chosen activity fails', async () => {
  const error = Object.assign(new Error('activityError'), { code: 'error' });
  openSheet.mockRejectedValueOnce(error);

  await expect(createShareSheet().shareFiles([IMAGE_URI, AUDIO_URI])).rejects.toBe(error);
});
