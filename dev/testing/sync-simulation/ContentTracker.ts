import { storyVersions } from '@/lib/database/schema/local';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';

import { listAllDrawings, listAllVoiceNotes } from '../queries';

const RETENTION_DAYS = 30;

/** An original, a story or a recording that a device can show or bring back. */
export interface Content {
  kind: 'original' | 'story' | 'recording';
  drawingId: string;
  /** A story's text or a file's path. The simulation never repeats one. */
  value: string;
  isOnPage: boolean;
}

/** Checks, without reading the app's own countdowns, that one device loses no content early. */
export class ContentTracker {
  private entries: { content: Content; daysOffPage: number }[] = [];

  addElapsedDays(dayCount: number): void {
    for (const entry of this.entries) {
      if (!entry.content.isOnPage) entry.daysOffPage += dayCount;
    }
  }

  /** Rejects if content has gone since the last call, unless it expired or `isErasedByUser`. */
  async assertNoLoss(
    device: Services,
    isErasedByUser?: (content: Content) => boolean,
  ): Promise<void> {
    const contents = await listContents(device);
    for (const { content, daysOffPage } of this.entries) {
      const isKept = contents.some(({ value }) => value === content.value);
      if (isKept || daysOffPage >= RETENTION_DAYS || isErasedByUser?.(content)) continue;
      throw new Error(`${content.kind} "${content.value}" was lost after ${daysOffPage} days`);
    }

    this.entries = contents.map((content) => {
      const previous = this.entries.find((entry) => entry.content.value === content.value);
      return { content, daysOffPage: content.isOnPage ? 0 : (previous?.daysOffPage ?? 0) };
    });
  }
}

async function listContents(device: Services): Promise<Content[]> {
  const { database, files } = device;
  const allNotes = await listAllVoiceNotes(device);
  const allStories = await database.read(({ db }) => db.select().from(storyVersions));
  const contents: Content[] = [];

  for (const drawing of await listAllDrawings(device)) {
    const { id: drawingId, deleted, note, originalPath, voiceNoteId } = drawing;
    if (drawing.purgedAt !== null) continue;

    if (await hasDocumentFile(files, originalPath)) {
      contents.push({ kind: 'original', drawingId, value: originalPath, isOnPage: !deleted });
    }
    if (note !== '') contents.push({ kind: 'story', drawingId, value: note, isOnPage: !deleted });
    for (const { text } of allStories.filter((story) => story.drawingId === drawingId)) {
      contents.push({ kind: 'story', drawingId, value: text, isOnPage: false });
    }
    for (const { id, path, ...row } of allNotes.filter((row) => row.drawingId === drawingId)) {
      if (!(await hasDocumentFile(files, path))) continue;
      const isOnPage = !deleted && !row.deleted && id === voiceNoteId;
      contents.push({ kind: 'recording', drawingId, value: path, isOnPage });
    }
  }
  return contents;
}
