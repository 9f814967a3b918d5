import './dialogs.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows a stand-in for a system alert or sheet above the app, until its content calls `close`. */
export function presentDialog<Result>(
  kind: 'alert' | 'sheet',
  label: string,
  renderContent: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = `system-${kind}`;
  dialog.role = kind === 'alert' ? 'alertdialog' : 'dialog';
  dialog.ariaLabel = label;
  dialog.setAttribute('closedby', 'none');
  dialog.showModal();

  const root = createRoot(dialog);
  return new Promise((resolve) => {
    function closeDialog(result: Result): void {
      root.unmount();
      dialog.remove();
      resolve(result);
    }
    root.render(renderContent(closeDialog));
  });
}
