import { and, ne, or, type SQL, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';

import { updateRecords } from '@/lib/database/records';
import { type Drawing, drawings } from '@/lib/database/schema/records';
import { readSettings, updateSettings } from '@/lib/database/settings';
import type { Services } from '@/lib/services/types';
import { normalizeSearchText } from '@/shared/utils/normalizeSearchText';

/** Increase this when the result of `createSearchText` changes. */
const SEARCH_TEXT_VERSION = 2;

/** Each converts an ending between plural and singular. "cat" needs none to be found in "cats". */
const INFLECTIONS: [RegExp, string][] = [
  [/(..[^s])s$/, '$1'],
  [/(...)es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/(..)y$/, '$1ies'],
  [/(..)ves$/, '$1f'],
  [/(..)ves$/, '$1fe'],
  [/(..)fe?$/, '$1ves'],
];

/** Returns the normalized words of `title` and `note`, each followed by a space. */
export function createSearchText({ title, note }: Pick<Drawing, 'title' | 'note'>): string {
  return listNormalizedWords(`${title} ${note}`)
    .map((word) => `${word} `)
    .join('');
}

/** Punctuation separates the words of `query`, so "t-rex" finds both "T-Rex" and "T. rex". */
export function listSearchWords(query: string): string[] {
  return listNormalizedWords(query.replace(/\p{P}/gu, ' '));
}

function listNormalizedWords(text: string): string[] {
  return compact(normalizeSearchText(text).split(/\s+/));
}

/** Returns the condition that selects the drawings that contain every word of `query`. */
export function matchSearchWords(query: string): SQL | undefined {
  return and(...listSearchWords(query).map(matchWord));
}

function matchWord(word: string): SQL | undefined {
  // An inflected form must end a word, so that "cars" finds "car" and not "carrot".
  const inflectedForms = INFLECTIONS.filter(([ending]) => ending.test(word)).map(
    ([ending, replacement]) => `${word.replace(ending, replacement)} `,
  );
  // Unlike LIKE, instr gives no character a special meaning.
  return or(
    ...[word, ...inflectedForms].map((form) => sql`instr(${drawings.searchText}, ${form})`),
  );
}

/** Replaces the `searchText` values that an earlier version of the app stored. */
export async function rebuildSearchText({ database }: Services): Promise<void> {
  if ((await database.read(readSettings)).searchTextVersion === SEARCH_TEXT_VERSION) return;

  await database.write(async (transaction) => {
    const rows = await transaction.db.select().from(drawings).where(ne(drawings.searchText, ''));
    await updateRecords(transaction, 'drawings', rows, (drawing) => ({
      searchText: createSearchText(drawing),
    }));
    await updateSettings(transaction, { searchTextVersion: SEARCH_TEXT_VERSION });
  });
}
