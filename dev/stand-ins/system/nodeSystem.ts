import { noop } from 'es-toolkit/function';

import type { System } from '@/lib/services/system';

export interface NodeSystem extends System {
  /** The alerts and confirmations shown so far. */
  alerts: { title: string; message: string }[];
  /** The answer to every confirmation. */
  confirmationResult: boolean;
}

export function createNodeSystem(): NodeSystem {
  const system: NodeSystem = {
    alerts: [],
    confirmationResult: true,
    DatePicker: () => null,
    async showAlert(title, message) {
      system.alerts.push({ title, message });
    },
    async requestConfirmation({ title, message }) {
      system.alerts.push({ title, message });
      return system.confirmationResult;
    },
    openAppSettings: () => Promise.resolve(),
    openUrl: () => Promise.resolve(),
    playHaptic: noop,
    moveAccessibilityFocus: noop,
    acquireWakeLock: () => noop,
  };
  return system;
}
