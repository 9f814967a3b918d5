import { runRestoreBackupFlow } from '@/features/backup/services/backupFlows';
import { createBackup } from '@/features/backup/services/createBackup';
import { editDrawings } from '@/features/drawings';
import type { Drawing, VoiceNote } from '@/lib/database/schema/records';

import { createTestDevice, type TestServices } from './createTestServices';
import { addTestArtist, addTestDrawing, setPhotoAvatar } from './fixtures';
import { NOOP_TASK_CONTROL } from './progress';
import { addTestVoiceNote } from './voiceNoteFixtures';

export const PICKED_URI = 'file:///picked/';

interface BackupSource {
  source: TestServices;
  drawing: Drawing;
  voiceNote: VoiceNote;
}

/** Creates a free-tier device with a photo avatar and one drawing that has text and audio. */
export async function createBackupSource(): Promise<BackupSource> {
  const source = createTestDevice();
  const artist = await addTestArtist(source);
  await setPhotoAvatar(source, artist.id, 'avatars/mia.jpg');

  const drawing = await addTestDrawing(source, artist.id, Buffer.from('photo'));
  await editDrawings(source, [drawing.id], { title: 'Our house 🏠', note: 'The door is blue' });
  const voiceNote = await addTestVoiceNote(source, drawing.id, Buffer.from('audio'));
  return { source, drawing, voiceNote };
}

/** Backs up `source` to the disk of `target`, whose directory picker then returns the backup. */
export async function transferBackup(source: TestServices, target: TestServices): Promise<string> {
  const { backupUri } = (await createBackup(source, PICKED_URI, NOOP_TASK_CONTROL))!;
  for (const uri of source.files.listAllFiles().filter((uri) => uri.startsWith(backupUri))) {
    await target.files.writeBytes(uri, await source.files.readBytes(uri));
  }
  target.directoryPicker.pickedUri = backupUri;
  return backupUri;
}

interface PreparedBackupRestore extends BackupSource {
  target: TestServices;
  backupUri: string;
}

/** Gives `target` a backup of a new `createBackupSource` device. */
export async function prepareBackupRestore(
  target = createTestDevice(),
): Promise<PreparedBackupRestore> {
  const backupSource = await createBackupSource();
  return { ...backupSource, target, backupUri: await transferBackup(backupSource.source, target) };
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
