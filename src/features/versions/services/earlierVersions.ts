import { desc, eq } from 'drizzle-orm';

import { createSearchText, getDrawing } from '@/features/drawings';
import { includesStory, saveStoryVersion } from '@/features/records';
import { replaceVoiceNote } from '@/features/voice-notes';
import { findRecord, updateRecord } from '@/lib/database/records';
import { type StoryVersion, storyVersions } from '@/lib/database/schema/local';
import { type Drawing, type VoiceNote, voiceNotes } from '@/lib/database/schema/records';
import type { ReadContext, Transaction } from '@/lib/database/types';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/types';

/** A story or recording of a drawing that this device has and the page does not show. */
export type EarlierVersion =
  ({ kind: 'story' } & StoryVersion) | ({ kind: 'voiceNote' } & VoiceNote);

/** Returns the stories and then the recordings, each with the latest first. */
export async function listEarlierVersions(
  context: ReadContext,
  files: FileStore,
  drawingId: string,
): Promise<EarlierVersion[]> {
  const { db } = context;
  const drawing = await getDrawing(context, drawingId);
  const stories = await db
    .select()
    .from(storyVersions)
    .where(eq(storyVersions.drawingId, drawingId))
    .orderBy(desc(storyVersions.id));
  const notes = await db
    .select()
    .from(voiceNotes)
    .where(eq(voiceNotes.drawingId, drawingId))
    .orderBy(desc(voiceNotes.createdAt));

  const versions: EarlierVersion[] = stories
    .filter(({ text }) => !includesStory(drawing.note, text))
    .map((story) => ({ kind: 'story', ...story }));
  for (const note of notes) {
    const isOnPage = note.id === drawing.voiceNoteId && !note.deleted;
    if (!isOnPage && (await hasDocumentFile(files, note.path))) {
      versions.push({ kind: 'voiceNote', ...note });
    }
  }
  return versions;
}

/** Exchanges `version` with the one on the page. It adds nothing, so no access rule applies. */
export function revertToVersion({ database }: Services, version: EarlierVersion): Promise<void> {
  return database.write(async (transaction) => {
    const drawing = await getDrawing(transaction, version.drawingId);
    if (version.kind === 'story') await revertToStory(transaction, drawing, version);
    else await revertToVoiceNote(transaction, drawing, version);
  });
}

/** Erases `version` from this device. A recording also leaves iCloud at the next sync. */
export async function purgeVersion(
  { database, files }: Services,
  version: EarlierVersion,
): Promise<void> {
  if (version.kind === 'story') {
    await database.write((transaction) => deleteStoryVersion(transaction, version));
    await database.eraseDeletedContent();
  } else {
    await database.write((transaction) => purgeVoiceNote(transaction, files, version));
  }
}

async function revertToStory(
  transaction: Transaction,
  drawing: Drawing,
  story: StoryVersion,
): Promise<void> {
  const note = story.text;
  await deleteStoryVersion(transaction, story);
  if (!includesStory(note, drawing.note))
    await saveStoryVersion(transaction, drawing.id, drawing.note);
  const searchText = createSearchText({ ...drawing, note });
  await updateRecord(transaction, 'drawings', drawing, { note, searchText });
}

async function revertToVoiceNote(
  transaction: Transaction,
  drawing: Drawing,
  { id }: VoiceNote,
): Promise<void> {
  await replaceVoiceNote(transaction, drawing, id);
  await updateVoiceNote(transaction, id, { deleted: false });
}

async function purgeVoiceNote(
  transaction: Transaction,
  files: FileStore,
  note: VoiceNote,
): Promise<void> {
  // A second deletion would outrank an undeletion on another device.
  if (!note.deleted) await updateVoiceNote(transaction, note.id, { deleted: true });
  await updateVoiceNote(transaction, note.id, { retention: null });
  await files.deleteFile(files.getDocumentUri(note.path));
}

async function updateVoiceNote(
  transaction: Transaction,
  id: string,
  fields: Partial<VoiceNote>,
): Promise<void> {
  const note = await findRecord(transaction, 'voiceNotes', id);
  if (!note) throw new Error(`no voice note has id ${id}`);
  await updateRecord(transaction, 'voiceNotes', note, fields);
}

async function deleteStoryVersion(transaction: Transaction, { id }: StoryVersion): Promise<void> {
  await transaction.db.delete(storyVersions).where(eq(storyVersions.id, id));
  transaction.reportChange({ table: 'storyVersions' });
}
