import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';

import { enableSync } from '@/features/sync';
import { runSync } from '@/features/sync/engine/runSync';
import type { Drawing } from '@/lib/database/schema/records';
import type { SyncStore } from '@/lib/services/syncStore';
import type { Services } from '@/lib/services/types';

import { createTestDevice, type TestServices } from './createTestServices';
import { addTestArtist, addTestDrawing } from './fixtures';

/** Creates a Premium device with sync on. It shares the iCloud account of `otherDevice`. */
export async function createSyncDevice(otherDevice?: TestServices): Promise<TestServices> {
  const device = createTestDevice();
  if (otherDevice) device.syncStore.zones = otherDevice.syncStore.zones;
  await setTestPremium(device, true);
  await enableSync(device);
  return device;
}

/** Syncs `devices` in order, and rejects with the error of the first one that fails. */
export async function syncDevices(...devices: Services[]): Promise<void> {
  for (const device of devices) {
    const { outcome, error } = await runSync(device);
    if (outcome !== 'success') throw error ?? new Error(`sync ended with outcome ${outcome}`);
  }
}

/** Runs a sync that is aborted after the first page of its pull. */
export async function syncFirstPage(device: Services): Promise<void> {
  const controller = new AbortController();
  const syncStore: SyncStore = {
    ...device.syncStore,
    pullChanges: (token) => device.syncStore.pullChanges(token).finally(() => controller.abort()),
  };
  await runSync({ ...device, syncStore }, controller.signal);
}

interface SyncedPair {
  phone: TestServices;
  tablet: TestServices;
  drawing: Drawing;
}

/** Creates two devices that both have Mia and one drawing. */
export async function createSyncedPair(): Promise<SyncedPair> {
  const phone = await createSyncDevice();
  const tablet = await createSyncDevice(phone);
  const drawing = await addTestDrawing(phone, (await addTestArtist(phone)).id);
  await syncDevices(phone, tablet);
  return { phone, tablet, drawing };
}

/** Writes `fields` to the record at `key` in iCloud, as another app version would. */
export async function editServerRecord(
  { clock, syncStore }: TestServices,
  key: string,
  fields: Record<string, unknown>,
): Promise<void> {
  const zone = syncStore.zones.primary;
  const { payload, version } = zone.findRecord(key)!;
  const record = JSON.parse(payload);
  for (const [field, value] of Object.entries(fields)) {
    record.fields[field] = value;
    record.fieldUpdatedAt[field] = clock.now;
  }
  await zone.saveRecords([{ key, payload: JSON.stringify(record), version }]);
}

export function readServerFields(
  { syncStore }: TestServices,
  key: string,
): Record<string, unknown> {
  return JSON.parse(syncStore.zones.primary.findRecord(key)!.payload).fields;
}

/** Runs `callback` after the device has built its next push, and before the server receives it. */
export function interceptNextPush(
  { syncStore }: TestServices,
  callback: () => Promise<void>,
): void {
  const { pushChanges } = syncStore;
  syncStore.pushChanges = async (changes) => {
    syncStore.pushChanges = pushChanges;
    await callback();
    return pushChanges(changes);
  };
}
