import type { CloudKitResponse, CloudSyncModule } from '@modules/cloud-sync';

/** The server side of the fake: the zone of one iCloud account. */
export interface CloudZone extends Pick<
  CloudSyncModule,
  'createZone' | 'saveRecords' | 'fetchChanges' | 'deleteFile'
> {
  writeFile(path: string, bytes: Uint8Array): Promise<CloudKitResponse<null>>;
  readFile(path: string): Promise<CloudKitResponse<Uint8Array>>;
  /** Invalidates every change token issued so far. */
  expireTokens(): Promise<CloudKitResponse<null>>;
  /** Does what deleting the app's data in the iCloud settings does. */
  deleteZone(): Promise<CloudKitResponse<null>>;
}

export const ACCOUNTS = ['primary', 'secondary', 'signedOut', 'restricted'] as const;

export const SERVICE_CONDITIONS = [
  'normal',
  'slow',
  'unavailable',
  'throttled',
  'quotaExceeded',
  /** The first record of each save and every upload are rejected. */
  'recordFailures',
  /** The server saves each write, and the device gets a network error. */
  'lostResponses',
] as const;

/** How iCloud appears to one device. */
export interface CloudSwitches {
  account: (typeof ACCOUNTS)[number];
  condition: (typeof SERVICE_CONDITIONS)[number];
}
