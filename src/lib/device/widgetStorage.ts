import { ExtensionStorage } from '@bacons/apple-targets';
import { Paths } from 'expo-file-system';

import { joinUri } from '@/lib/files/fileUris';
import type { WidgetStorage } from '@/lib/services/widgetStorage';

// targets/widget/AppGroup.swift has the same three values.
const APP_GROUP_ID = 'group.app.cornersun';
const SCHEDULE_KEY = 'widgetSchedule';
const IMAGE_DIRECTORY_NAME = 'widget-images';

export function createWidgetStorage(): WidgetStorage {
  const storage = new ExtensionStorage(APP_GROUP_ID);

  return {
    getImageDirectoryUri: () =>
      joinUri(Paths.appleSharedContainers[APP_GROUP_ID].uri, IMAGE_DIRECTORY_NAME),
    readSchedule() {
      const json = storage.get(SCHEDULE_KEY);
      return json ? JSON.parse(json) : null;
    },
    saveSchedule(schedule) {
      storage.set(SCHEDULE_KEY, JSON.stringify(schedule));
      ExtensionStorage.reloadWidget();
    },
  };
}
