import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import { millisecondsInDay } from 'date-fns/constants';

import { createArtist } from '@/features/artists';
import {
  deleteDrawings,
  insertDrawing,
  purgeDrawings,
  purgeExpiredContent,
} from '@/features/drawings';
import { FULL_FRAME_CORNERS } from '@/features/scanner';
import {
  findRecord,
  type RecordFields,
  type RecordTable,
  updateRecord,
} from '@/lib/database/records';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import { createTestServices, type TestServices } from './createTestServices';

/** Creates an artist. Any after the first requires Premium. */
export function addTestArtist(services: Services, name = 'Mia'): Promise<Artist> {
  return createArtist(services, { name, birthday: null, avatarKind: 'preset', avatarRef: 'cat' });
}

/** Adds a drawing without image processing. Its three files contain `bytes`. */
export async function addTestDrawing(
  { createId, database, files }: Services,
  artistId: string,
  bytes: Uint8Array = Uint8Array.of(1, 2, 3),
): Promise<Drawing> {
  const id = createId();
  const paths = {
    originalPath: `originals/${id}.jpg`,
    imagePath: `pages/${id}.jpg`,
    thumbPath: `thumbnails/${id}.jpg`,
  };
  for (const path of Object.values(paths)) {
    await files.writeBytes(files.getDocumentUri(path), bytes);
  }

  return database.write((transaction) =>
    insertDrawing(transaction, {
      ...paths,
      id,
      artistId,
      originalWidth: 400,
      originalHeight: 300,
      imageWidth: 400,
      imageHeight: 300,
      corners: FULL_FRAME_CORNERS,
      autoCorners: FULL_FRAME_CORNERS,
    }),
  );
}

/** Adds `drawingCount` drawings and returns their ids in page order. */
export async function addTestDrawings(
  services: Services,
  artistId: string,
  drawingCount: number,
): Promise<string[]> {
  const ids: string[] = [];
  while (ids.length < drawingCount) ids.push((await addTestDrawing(services, artistId)).id);
  return ids;
}

/** Adds one drawing per entry of `fieldSets`, and returns their ids in that order. */
export async function addDrawingsWithFields(
  services: Services,
  artistId: string,
  fieldSets: Partial<Drawing>[],
): Promise<string[]> {
  const ids = await addTestDrawings(services, artistId, fieldSets.length);
  for (const [index, fields] of fieldSets.entries()) {
    await setRecordFields(services, 'drawings', ids[index], fields);
  }
  return ids;
}

interface TwoArtists {
  services: TestServices;
  mia: Artist;
  leo: Artist;
}

/** Creates a Premium device on which Mia is the first artist and Leo is the active one. */
export async function createTwoArtists(): Promise<TwoArtists> {
  const services = createTestServices();
  await setTestPremium(services, true);
  const mia = await addTestArtist(services, 'Mia');
  const leo = await addTestArtist(services, 'Leo');
  return { services, mia, leo };
}

/** Writes `fields` without validation or access checks. */
export function setRecordFields<Table extends RecordTable>(
  { database }: Services,
  tableName: Table,
  id: string,
  fields: Partial<RecordFields<Table>>,
): Promise<void> {
  return database.write(async (transaction) => {
    const record = await findRecord(transaction, tableName, id);
    if (!record) throw new Error(`no record in ${tableName} has id ${id}`);
    await updateRecord(transaction, tableName, record, fields);
  });
}

/** Opens the app once a day for `dayCount` days. */
export async function advanceDays(device: TestServices, dayCount: number): Promise<void> {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    device.clock.now += millisecondsInDay;
    await purgeExpiredContent(device);
  }
}

export async function deleteAndPurgeDrawing(services: Services, id: string): Promise<void> {
  await deleteDrawings(services, [id]);
  await purgeDrawings(services, [id]);
}

export function deleteDocument({ files }: Services, path: string): Promise<void> {
  return files.deleteFile(files.getDocumentUri(path));
}

/** Gives the artist a photo avatar at `avatarRef`, whose file contains `text`. */
export async function setPhotoAvatar(
  services: Services,
  artistId: string,
  avatarRef: string,
  text = 'avatar',
): Promise<void> {
  await services.files.writeBytes(services.files.getDocumentUri(avatarRef), Buffer.from(text));
  await setRecordFields(services, 'artists', artistId, { avatarKind: 'photo', avatarRef });
}
