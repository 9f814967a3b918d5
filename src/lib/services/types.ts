import type { Database } from '@/lib/database/types';

import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { DirectoryPicker } from './directoryPicker';
import type { FileStore } from './fileStore';
import type { ImageJobs } from './imageJobs';
import type { ImageNormalizer } from './imageNormalizer';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { ShareSheet } from './shareSheet';
import type { SyncStore } from './syncStore';
import type { System } from './system';
import type { ViewCapture } from './viewCapture';
import type { WidgetStorage } from './widgetStorage';

/** Everything that the app needs from the device. An entry point passes it to `AppRoot`. */
export interface Services {
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
  audio: Audio;
  billing: Billing;
  camera: Camera;
  connectivity: Connectivity;
  database: Database;
  directoryPicker: DirectoryPicker;
  files: FileStore;
  imageJobs: ImageJobs;
  imageNormalizer: ImageNormalizer;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  syncStore: SyncStore;
  system: System;
  viewCapture: ViewCapture;
  widgetStorage: WidgetStorage;
}
