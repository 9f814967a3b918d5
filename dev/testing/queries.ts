import { listArtists } from '@/features/artists';
import { getDrawing, listDrawingIds } from '@/features/drawings';
import {
  type EarlierVersion,
  listEarlierVersions,
} from '@/features/versions/services/earlierVersions';
import { type Drawing, drawings, type VoiceNote, voiceNotes } from '@/lib/database/schema/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';
import { toastStore } from '@/shared/feedback/toast';

import type { TestServices } from './createTestServices';

export function readDrawing({ database }: Services, id: string): Promise<Drawing> {
  return database.read((context) => getDrawing(context, id));
}

/** Returns the ids of the artist's non-deleted drawings, in page order. */
export function listPageIds({ database }: Services, artistId: string): Promise<string[]> {
  return database.read((context) => listDrawingIds(context, artistId));
}

export async function listArtistNames({ database }: Services): Promise<string[]> {
  return (await database.read(listArtists)).map(({ name }) => name);
}

export function readDocumentBytes({ files }: Services, path: string): Promise<Uint8Array> {
  return files.readBytes(files.getDocumentUri(path));
}

/** Returns the text of the file at `path` in the documents directory, or null if there is none. */
export async function readDocumentText(services: Services, path: string): Promise<string | null> {
  if (!(await hasDocumentFile(services.files, path))) return null;
  return Buffer.from(await readDocumentBytes(services, path)).toString();
}

export function listCacheFiles({ files }: TestServices): string[] {
  return files.listAllFiles().filter((uri) => uri.startsWith(files.getCacheUri('')));
}

export function getSharedFileNames({ shareSheet }: TestServices): string[] {
  return shareSheet.sharedFiles.map((file) => file.name);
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

export function getToastMessage(): string | undefined {
  return toastStore.getState().toast?.message;
}
