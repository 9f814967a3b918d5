import { installNativeModule } from '@dev/testing/nativeModules';

// The shapes are those of expo-network's NetworkModule.swift.
const WIFI_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const OFFLINE_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false };

const nativeModule = installNativeModule('ExpoNetwork', { getNetworkStateAsync: jest.fn() });
const { createConnectivity } = jest.requireActual('./connectivity');

test('is online when the network path is satisfied', async () => {
  nativeModule.getNetworkStateAsync.mockResolvedValue(WIFI_STATE);

  expect(await createConnectivity().isOnline()).toBe(true);
});

test('is offline without a network path', async () => {
  nativeModule.getNetworkStateAsync.mockResolvedValue(OFFLINE_STATE);

  expect(await createConnectivity().isOnline()).toBe(false);
});

test('reports network changes until the listener is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribeToChanges(listener);

  nativeModule.emit('onNetworkStateChanged', OFFLINE_STATE);
  unsubscribe();
  nativeModule.emit('onNetworkStateChanged', WIFI_STATE);

  expect(listener).toHaveBeenCalledTimes(1);
});
