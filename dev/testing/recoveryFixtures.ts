import { editDrawings } from '@/features/drawings';
import { createDatabase } from '@/lib/database/createDatabase';
import type { Artist, Drawing } from '@/lib/database/schema/records';

import {
  createDatabaseFiles,
  type DatabaseFiles,
  openNodeSqliteConnection,
} from '../stand-ins/database/nodeSqliteConnection';
import { createTestServices, type TestServices } from './createTestServices';
import { addTestArtist, addTestDrawing } from './fixtures';
import { renderBlankImage } from './testPhotos';

const PAGE_BYTE_COUNT = 4096;

/** Returns the bytes of a database file after a fault, or null for a deleted file. */
type FileFault = (bytes: Uint8Array) => Uint8Array | null;

export const overwriteHeader: FileFault = (bytes) => bytes.slice().fill(7, 0, 100);
export const overwritePage: FileFault = (bytes) => bytes.slice().fill(7, -PAGE_BYTE_COUNT);
export const truncateFile: FileFault = (bytes) => bytes.slice(0, 3 * PAGE_BYTE_COUNT);
export const deleteFile: FileFault = () => null;

interface RecoveryFixture {
  services: TestServices;
  databaseFiles: DatabaseFiles;
  artist: Artist;
  jpeg: Buffer;
  older: Drawing;
  newer: Drawing;
  restartWithFault: (applyFault: FileFault) => void;
}

/** Creates a sketchbook whose snapshot has the `older` drawing and lacks the `newer` one. */
export async function createRecoveryFixture(): Promise<RecoveryFixture> {
  const databaseFiles = createDatabaseFiles();
  const services = createTestServices();
  const connection = await openNodeSqliteConnection(databaseFiles);
  services.database = createDatabase(async () => connection, services.getCurrentTime);

  const artist = await addTestArtist(services);
  const jpeg = await renderBlankImage(40, 30).jpeg().toBuffer();
  const older = await addTestDrawing(services, artist.id, jpeg);
  await editDrawings(services, [older.id], { title: 'Spotty' });
  await services.database.saveSnapshot();
  const newer = await addTestDrawing(services, artist.id, jpeg);

  function restartWithFault(applyFault: FileFault): void {
    connection.close();
    databaseFiles.database = applyFault(databaseFiles.database!);
    services.database = createDatabase(
      () => openNodeSqliteConnection(databaseFiles),
      services.getCurrentTime,
    );
  }

  return { services, databaseFiles, artist, jpeg, older, newer, restartWithFault };
}
