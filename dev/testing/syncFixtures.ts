import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { millisecondsInDay } from 'date-fns/constants';

import { runRestoreBackupFlow } from '@/features/backup/services/backupFlows';
import { createBackup } from '@/features/backup/services/createBackup';
import { purgeExpiredContent } from '@/features/drawings';
import { enableSync } from '@/features/sync';
import { runSync } from '@/features/sync/engine/runSync';
import { listEarlierVersions } from '@/features/versions/services/earlierVersions';
import type { EarlierVersion } from '@/features/versions/types';
import { type Drawing, drawings, type VoiceNote, voiceNotes } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import { createTestServices, type TestServices } from './createTestServices';
import { addTestArtist, addTestDrawing } from './fixtures';
import { NOOP_TASK_CONTROL } from './progress';
import { readDocumentText } from './queries';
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

export function readServerFields(
  { syncStore }: TestServices,
  key: string,
): Record<string, unknown> {
  return JSON.parse(syncStore.zones.primary.findRecord(key)!.payload).fields;
}

/** Opens the app once a day for `dayCount` days. */
export async function advanceDays(device: TestServices, dayCount: number): Promise<void> {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    device.clock.now += millisecondsInDay;
    await purgeExpiredContent(device);
  }
}

/** The content of each file of a backup, by its path inside the backup's directory. */
export type TestBackup = Record<string, Uint8Array>;

export async function createTestBackup(device: TestServices): Promise<TestBackup> {
  const { files } = device;
  const { backupUri } = (await createBackup(device, 'file:///backups', NOOP_TASK_CONTROL))!;
  const backup: TestBackup = {};
  for (const uri of files.listAllFiles().filter((uri) => uri.startsWith(`${backupUri}/`))) {
    backup[uri.slice(backupUri.length + 1)] = await files.readBytes(uri);
  }
  await files.deleteDirectory(backupUri);
  return backup;
}

/** Restores as a parent does, answering each question with `device.system.confirmationResult`. */
export async function restoreTestBackup(device: TestServices, backup: TestBackup): Promise<void> {
  const backupUri = 'file:///backups/restored';
  for (const [path, bytes] of Object.entries(backup)) {
    await device.files.writeBytes(`${backupUri}/${path}`, bytes);
  }
  device.directoryPicker.pickedUri = backupUri;
  await runRestoreBackupFlow(device);
  await device.files.deleteDirectory(backupUri);
}

export function listAllDrawings({ database }: Services): Promise<Drawing[]> {
  return database.read(({ db }) =>
    db.select().from(drawings).orderBy(drawings.savedAt, drawings.id),
  );
}

export function listAllVoiceNotes({ database }: Services): Promise<VoiceNote[]> {
  return database.read(({ db }) => db.select().from(voiceNotes));
}

export function listVersions(
  { database, files }: Services,
  drawingId: string,
): Promise<EarlierVersion[]> {
  return database.read((context) => listEarlierVersions(context, files, drawingId));
}

/** Returns the text of each earlier story, and the file content of each earlier recording. */
export async function listVersionTexts(
  device: Services,
  drawingId: string,
): Promise<(string | null)[]> {
  const texts = (await listVersions(device, drawingId)).map((version) =>
    version.kind === 'story' ? version.text : readDocumentText(device, version.path),
  );
  return Promise.all(texts);
}
