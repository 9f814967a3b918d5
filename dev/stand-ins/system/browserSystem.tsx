import { noop } from 'es-toolkit/function';

import type { System } from '@/lib/services/system';

import { DateWheels } from './DateWheels';
import { presentDialog } from './presentDialog';

interface AlertButton {
  label: string;
  isDestructive?: boolean;
}

export function createBrowserSystem(): System {
  return {
    DatePicker: DateWheels,
    showAlert,
    async requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
      const buttons = [{ label: cancelLabel }, { label: confirmLabel, isDestructive }];
      return (await presentAlert(title, message, buttons)) === confirmLabel;
    },
    openAppSettings: () =>
      showAlert('Settings', 'A phone opens Settings here. In the preview, use the control panel.'),
    openUrl: (url) => showAlert('Link', `A phone opens ${url}`),
    playHaptic: noop,
    moveAccessibilityFocus: noop,
    acquireWakeLock: () => noop,
  };
}

async function showAlert(title: string, message: string): Promise<void> {
  await presentAlert(title, message, [{ label: 'OK' }]);
}

/** Resolves to the label of the pressed button. */
export function presentAlert(
  title: string,
  message: string,
  buttons: AlertButton[],
): Promise<string> {
  return presentDialog('alert', title, (close) => (
    <>
      <h2>{title}</h2>
      <p>{message}</p>
      <footer>
        {buttons.map(({ label, isDestructive }) => (
          <button
            key={label}
            className={isDestructive ? 'destructive' : undefined}
            onClick={() => close(label)}
          >
            {label}
          </button>
        ))}
      </footer>
    </>
  ));
}
