import { installNativeModule } from '@dev/testing/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const CONFIRMATION = {
  title: 'Delete this drawing?',
  message: 'It moves to Recently deleted.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

// The shapes are those of HapticsModule.swift, KeepAwakeModule.swift, CryptoModule.swift,
// RCTAlertManager.mm and RNDateTimePickerComponentView.mm.
const activeWakeLockTags = new Set();
installNativeModule('ExpoKeepAwake', {
  activate: async (tag) => activeWakeLockTags.add(tag),
  deactivate: async (tag) => activeWakeLockTags.delete(tag),
});
installNativeModule('ExpoCrypto', { randomUUID: () => crypto.randomUUID() });
const hapticsModule = installNativeModule('ExpoHaptics', {
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
});
const { createSystem } = jest.requireActual('./system');

/** The native alert receives each button as `{ [key]: label }`, and replies with the key. */
function pressAlertButton(label) {
  const [{ buttons }, reply] = NativeModules.AlertManager.alertWithArgs.mock.lastCall;
  const [key] = buttons.flatMap(Object.entries).find(([, text]) => text === label);
  reply(key);
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('a confirmation answered with %s resolves to %s', async (label, expected) => {
  const confirmation = createSystem().requestConfirmation(CONFIRMATION);

  pressAlertButton(label);

  expect(await confirmation).toBe(expected);
});

test('an alert resolves when it is dismissed', async () => {
  const alert = createSystem().showAlert('Backup finished', '40 drawings');

  pressAlertButton('OK');

  await expect(alert).resolves.toBeUndefined();
});

test.each([
  ['selection', 'selectionAsync', []],
  ['lightImpact', 'impactAsync', ['light']],
  ['mediumImpact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('the %s haptic calls %s with %j', (kind, functionName, expectedArguments) => {
  createSystem().playHaptic(kind);

  expect(hapticsModule[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});

test('releasing one wake lock leaves another active', () => {
  const system = createSystem();
  const releaseFirstLock = system.acquireWakeLock();
  system.acquireWakeLock();

  releaseFirstLock();

  expect(activeWakeLockTags.size).toBe(1);
});

test('the date picker reports the local day of the native timestamp', () => {
  const { DatePicker } = createSystem();
  const onChange = jest.fn();
  render(
    <DatePicker value="2024-04-15" maximumDate="2025-06-15" textColor="#000" onChange={onChange} />,
  );

  const timestamp = new Date(2024, 1, 29, 23, 30).getTime();
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp, utcOffset: 0 },
  });

  expect(onChange.mock.calls).toEqual([['2024-02-29']]);
});

test('the date picker uses the Gregorian calendar', () => {
  const { DatePicker } = createSystem();

  render(<DatePicker value="2024-04-15" maximumDate="2025-06-15" textColor="#000" />);

  expect(screen.toJSON()).toMatchObject({
    type: 'ViewManagerAdapter_GregorianCalendar',
    children: [{ type: 'RNDateTimePicker', props: { locale: 'en-US-u-ca-gregory-nu-latn' } }],
  });
});
