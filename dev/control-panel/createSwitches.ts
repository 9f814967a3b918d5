import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Creates a stand-in's settings. They survive a reload, and the control panel's Reset clears them. */
export function createSwitches<State extends object>(
  name: string,
  defaults: State,
): StoreApi<State> {
  return createStore<State>()(persist(() => defaults, { name: `cornersun-${name}` }));
}
