import { randomUUID } from 'node:crypto';
import { createNodeAudio } from '@dev/stand-ins/audio/nodeAudio';
import { createNodeBilling } from '@dev/stand-ins/billing/nodeBilling';
import { createNodeCamera } from '@dev/stand-ins/camera/nodeCamera';
import { createNodeConnectivity } from '@dev/stand-ins/connectivity/nodeConnectivity';
import { openNodeSqliteConnection } from '@dev/stand-ins/database/nodeSqliteConnection';
import { createNodeDirectoryPicker } from '@dev/stand-ins/directory-picker/nodeDirectoryPicker';
import { createNodeImageNormalizer } from '@dev/stand-ins/image-normalizer/nodeImageNormalizer';
import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createNodePhotoLibrary } from '@dev/stand-ins/photo-library/nodePhotoLibrary';
import { createNodePhotoPicker } from '@dev/stand-ins/photo-picker/nodePhotoPicker';
import { createNodePrinter } from '@dev/stand-ins/printer/nodePrinter';
import { createNodeShareSheet } from '@dev/stand-ins/share-sheet/nodeShareSheet';
import { createNodeSyncStore } from '@dev/stand-ins/sync-store/nodeSyncStore';
import { createNodeSystem } from '@dev/stand-ins/system/nodeSystem';
import { createNodeViewCapture } from '@dev/stand-ins/view-capture/nodeViewCapture';
import { createNodeWidgetStorage } from '@dev/stand-ins/widget-storage/nodeWidgetStorage';

import { createDatabase } from '@/lib/database/createDatabase';
import type { Services } from '@/lib/services/types';

import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createTextImageServices } from './textImageServices';

/** `Services`, with each stand-in's own type so that a test can control and inspect it. */
export interface TestServices extends Services {
  /** Starts at local noon on 2025-06-15, and advances by 1 ms at each reading. */
  clock: { now: number };
  files: MemoryFileStore;
  audio: ReturnType<typeof createNodeAudio>;
  billing: ReturnType<typeof createNodeBilling>;
  camera: ReturnType<typeof createNodeCamera>;
  connectivity: ReturnType<typeof createNodeConnectivity>;
  directoryPicker: ReturnType<typeof createNodeDirectoryPicker>;
  imageJobs: ReturnType<typeof createNodeImageJobs>;
  imageNormalizer: ReturnType<typeof createNodeImageNormalizer>;
  photoLibrary: ReturnType<typeof createNodePhotoLibrary>;
  photoPicker: ReturnType<typeof createNodePhotoPicker>;
  printer: ReturnType<typeof createNodePrinter>;
  shareSheet: ReturnType<typeof createNodeShareSheet>;
  syncStore: ReturnType<typeof createNodeSyncStore>;
  system: ReturnType<typeof createNodeSystem>;
  viewCapture: ReturnType<typeof createNodeViewCapture>;
  widgetStorage: ReturnType<typeof createNodeWidgetStorage>;
}

export function createTestServices(): TestServices {
  const files = createMemoryFileStore();
  const clock = { now: new Date(2025, 5, 15, 12).getTime() };
  const getCurrentTime = (): number => clock.now++;

  return {
    clock,
    createId: randomUUID,
    getCurrentTime,
    database: createDatabase(openNodeSqliteConnection, getCurrentTime),
    files,
    audio: createNodeAudio(files),
    billing: createNodeBilling(getCurrentTime),
    camera: createNodeCamera(files),
    connectivity: createNodeConnectivity(),
    directoryPicker: createNodeDirectoryPicker(files),
    imageJobs: createNodeImageJobs(files),
    imageNormalizer: createNodeImageNormalizer(files),
    photoLibrary: createNodePhotoLibrary(files),
    photoPicker: createNodePhotoPicker(files),
    printer: createNodePrinter(files),
    shareSheet: createNodeShareSheet(files),
    syncStore: createNodeSyncStore(files),
    system: createNodeSystem(),
    viewCapture: createNodeViewCapture(),
    widgetStorage: createNodeWidgetStorage(),
  };
}

/** Creates a device that can render the drawings of `addTestDrawing`, whose files are not JPEGs. */
export function createTestDevice(): TestServices {
  const services = createTestServices();
  return { ...services, ...createTextImageServices(services) };
}
