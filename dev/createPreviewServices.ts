import { ignoreRepeatedAlerts } from '@/shared/feedback/ignoreRepeatedAlerts';
import { createBrowserAudio } from '@dev/stand-ins/audio/browserAudio';
import { createBrowserBilling } from '@dev/stand-ins/billing/browserBilling';
import { createBrowserCamera } from '@dev/stand-ins/camera/browserCamera';
import { createBrowserConnectivity } from '@dev/stand-ins/connectivity/browserConnectivity';
import { openBrowserSqliteConnection } from '@dev/stand-ins/database/browserSqliteConnection';
import { createBrowserDirectoryPicker } from '@dev/stand-ins/directory-picker/browserDirectoryPicker';
import { createBrowserFileStore } from '@dev/stand-ins/files/browserFileStore';
import { createBrowserImageNormalizer } from '@dev/stand-ins/image-normalizer/browserImageNormalizer';
import { createBrowserImageJobs } from '@dev/stand-ins/opencv/browserImageJobs';
import { createBrowserPhotoLibrary } from '@dev/stand-ins/photo-library/browserPhotoLibrary';
import { createBrowserPhotoPicker } from '@dev/stand-ins/photo-picker/browserPhotoPicker';
import { createBrowserPrinter } from '@dev/stand-ins/printer/browserPrinter';
import { createBrowserShareSheet } from '@dev/stand-ins/share-sheet/browserShareSheet';
import { createBrowserSyncStore } from '@dev/stand-ins/sync-store/browserSyncStore';
import { createBrowserSystem } from '@dev/stand-ins/system/browserSystem';
import { createBrowserViewCapture } from '@dev/stand-ins/view-capture/browserViewCapture';
import { createBrowserWidgetStorage } from '@dev/stand-ins/widget-storage/browserWidgetStorage';

import { createDatabase } from '@/lib/database/createDatabase';
import type { Services } from '@/lib/services/types';

export function createPreviewServices(): Services {
  const files = createBrowserFileStore();
  const getCurrentTime = (): number => Date.now();

  return {
    createId: () => crypto.randomUUID(),
    getCurrentTime,
    database: createDatabase(openBrowserSqliteConnection, getCurrentTime),
    files,
    audio: createBrowserAudio(files),
    billing: createBrowserBilling(),
    camera: createBrowserCamera(files),
    connectivity: createBrowserConnectivity(),
    directoryPicker: createBrowserDirectoryPicker(),
    imageJobs: createBrowserImageJobs(files),
    imageNormalizer: createBrowserImageNormalizer(files),
    photoLibrary: createBrowserPhotoLibrary(files),
    photoPicker: createBrowserPhotoPicker(files),
    printer: createBrowserPrinter(files),
    shareSheet: createBrowserShareSheet(),
    syncStore: createBrowserSyncStore(files),
    system: ignoreRepeatedAlerts(createBrowserSystem()),
    viewCapture: createBrowserViewCapture(files),
    widgetStorage: createBrowserWidgetStorage(),
  };
}
