import { createSwitches } from '@dev/control-panel/createSwitches';
import { FILE_ROOT_URI } from '@dev/stand-ins/files/browserFileStore';

import type { WidgetSchedule, WidgetStorage } from '@/lib/services/widgetStorage';

export const widgetStore = createSwitches<{ schedule: WidgetSchedule | null }>('widget', {
  schedule: null,
});

export function createBrowserWidgetStorage(): WidgetStorage {
  return {
    getImageDirectoryUri: () => `${FILE_ROOT_URI}/app-group/widget-images`,
    readSchedule: () => widgetStore.getState().schedule,
    saveSchedule: (schedule) => widgetStore.setState({ schedule }),
  };
}
