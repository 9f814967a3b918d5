import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';

import { listArtists } from '@/features/artists';
import { getDrawing } from '@/features/drawings';
import { enableSync, hasDocumentFile } from '@/features/sync';
import { runSync } from '@/features/sync/engine/runSync';
import { findRecord, type RecordFields, updateRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import { createTestServices, type TestServices } from './createTestServices';
import { addTestArtist, addTestDrawing } from './fixtures';
import { createTextImageServices } from './textImageServices';

/** Creates a device that can render the drawings of `addTestDrawing`, whose files are not JPEGs. */
export function createTestDevice(): TestServices {
  const services = createTestServices();
  return { ...services, ...createTextImageServices(services) };
}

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

/** Writes `fields` without the artist form's rules. */
export function editTestArtist(
  { database }: Services,
  id: string,
  fields: Partial<RecordFields<'artists'>>,
): Promise<void> {
  return database.write(async (transaction) => {
    const artist = await findRecord(transaction, 'artists', id);
    await updateRecord(transaction, 'artists', artist!, fields);
  });
}

export function readDrawing({ database }: Services, id: string): Promise<Drawing> {
  return database.read((context) => getDrawing(context, id));
}

export async function listArtistNames({ database }: Services): Promise<string[]> {
  return (await database.read(listArtists)).map(({ name }) => name);
}

/** Returns the text of the file at `path` in the documents directory, or null if there is none. */
export async function readDocument({ files }: Services, path: string): Promise<string | null> {
  if (!(await hasDocumentFile(files, path))) return null;
  return Buffer.from(await files.readBytes(files.getDocumentUri(path))).toString();
}
