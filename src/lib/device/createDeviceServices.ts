import { randomUUID } from 'expo-crypto';

import { createDatabase } from '@/lib/database/createDatabase';
import type { Services } from '@/lib/services/types';
import { ignoreRepeatedAlerts } from '@/shared/feedback/ignoreRepeatedAlerts';

import { createAudio } from './audio';
import { createBilling } from './billing';
import { createCamera } from './camera';
import { createConnectivity } from './connectivity';
import { createDirectoryPicker } from './directoryPicker';
import { createFileStore } from './fileStore';
import { createImageJobs } from './imageJobs';
import { createImageNormalizer } from './imageNormalizer';
import { createPhotoLibrary } from './photoLibrary';
import { createPhotoPicker } from './photoPicker';
import { createPrinter } from './printer';
import { createShareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { createSyncStore } from './syncStore';
import { createSystem } from './system';
import { createViewCapture } from './viewCapture';
import { createWidgetStorage } from './widgetStorage';

export function createDeviceServices(): Services {
  return {
    createId: randomUUID,
    getCurrentTime: Date.now,
    database: createDatabase(openSqliteConnection, Date.now),
    files: createFileStore(),
    audio: createAudio(),
    billing: createBilling(),
    camera: createCamera(),
    connectivity: createConnectivity(),
    directoryPicker: createDirectoryPicker(),
    imageJobs: createImageJobs(),
    imageNormalizer: createImageNormalizer(),
    photoLibrary: createPhotoLibrary(),
    photoPicker: createPhotoPicker(),
    printer: createPrinter(),
    shareSheet: createShareSheet(),
    syncStore: createSyncStore(),
    system: ignoreRepeatedAlerts(createSystem()),
    viewCapture: createViewCapture(),
    widgetStorage: createWidgetStorage(),
  };
}
