// Runs an adapter against its library's real JavaScript, with only the Swift module replaced.
import { jest } from '@jest/globals';
import type { NativeModule, PermissionResponse } from 'expo';

type NativeEvents = Record<string, (payload?: unknown) => void>;
type ModuleLoaders = Record<string, (name: string) => unknown>;

// jest-expo prefers a package's own mock and copies each module, which detaches its events.
const expoModulesCore = jest.requireMock<ModuleLoaders>('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireDefaultMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) => expo.modules[name] ?? requireDefaultMock(name);
}

/**
 * Registers `members` as the Expo module `name`. A library reads its module on import, so load the
 * adapter afterwards, with `jest.requireActual`. Call `emit` on the result to send an event.
 */
export function installNativeModule<Members extends object>(
  name: string,
  members: Members,
): InstanceType<typeof NativeModule<NativeEvents>> & Members {
  const nativeModule = Object.assign(new expo.NativeModule<NativeEvents>(), members);
  expo.modules[name] = nativeModule;
  return nativeModule;
}

/** Returns what JavaScript receives when the Swift function `functionName` throws an `Exception`. */
export function createNativeError(functionName: string, code: string, reason: string): Error {
  const message = `Calling the '${functionName}' function has failed\n→ Caused by: ${reason}`;
  return Object.assign(new Error(message), { code });
}

/** Returns the reply that Expo's permission service gives for `status`. */
export function createPermissionResponse(
  status: `${PermissionResponse['status']}`,
): PermissionResponse {
  return {
    status: status as PermissionResponse['status'],
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}
