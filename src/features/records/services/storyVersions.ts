import { startRetention } from '@/lib/database/retention';
import { storyVersions } from '@/lib/database/schema/local';
import type { Transaction } from '@/lib/database/types';

import { isPurged, type SyncRecord } from '../schema';

/** Returns whether `story` has all of `earlierStory`, as it does when text was only added. */
export function includesStory(story: string, earlierStory: string): boolean {
  return story.includes(earlierStory.trim());
}

/** Saves the story of `loser` as an earlier version, unless the story of `winner` includes it. */
export async function keepLosingStory(
  transaction: Transaction,
  loser: SyncRecord,
  winner: SyncRecord,
): Promise<void> {
  if (loser.table !== 'drawings' || winner.table !== 'drawings' || isPurged(winner)) return;
  if (includesStory(winner.fields.note, loser.fields.note)) return;
  await saveStoryVersion(transaction, loser.id, loser.fields.note);
}

/** Restarts the retention if the drawing already has a version with `text`. */
export async function saveStoryVersion(
  { db, now, reportChange }: Transaction,
  drawingId: string,
  text: string,
): Promise<void> {
  const retention = startRetention(now);
  await db
    .insert(storyVersions)
    .values({ drawingId, text, retention })
    .onConflictDoUpdate({
      target: [storyVersions.drawingId, storyVersions.text],
      set: { retention },
    });
  reportChange({ table: 'storyVersions' });
}
