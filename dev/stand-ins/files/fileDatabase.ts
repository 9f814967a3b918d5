import { type DBSchema, type IDBPTransaction, openDB } from 'idb';

/** Entries share contents, so a copy takes no space, as on the phone's file system. */
interface FileSchema extends DBSchema {
  entries: { key: string; value: { contentId: string }; indexes: { contentId: string } };
  /** The first part of a content has its `contentId` as key. Each appended part adds a suffix. */
  contents: { key: string; value: File };
}

type FileTransaction = IDBPTransaction<FileSchema, ['entries', 'contents'], 'readwrite'>;

export const fileDatabase = openDB<FileSchema>('cornersun-files', 1, {
  upgrade(database) {
    database.createObjectStore('entries').createIndex('contentId', 'contentId');
    database.createObjectStore('contents');
  },
});

export async function readContent(uri: string): Promise<File | undefined> {
  const transaction = (await fileDatabase).transaction(['entries', 'contents']);
  const entry = await transaction.objectStore('entries').get(uri);
  if (!entry) return undefined;

  const parts = await transaction.objectStore('contents').getAll(getPrefixRange(entry.contentId));
  const { lastModified } = parts[parts.length - 1];
  return new File(parts, entry.contentId, { type: parts[0].type, lastModified });
}

export async function listUris(prefix: string): Promise<string[]> {
  return (await fileDatabase).getAllKeys('entries', getPrefixRange(prefix));
}

function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function writeContent(uri: string, content: Blob): Promise<void> {
  return runTransaction(async (transaction) => {
    const contentId = crypto.randomUUID();
    const file = new File([content], contentId, { type: content.type });
    await unlinkEntry(transaction, uri);
    await transaction.objectStore('contents').add(file, contentId);
    await transaction.objectStore('entries').add({ contentId }, uri);
  });
}

/** Takes the same time for any file size, as on the phone. `uri` must have no copy. */
export function appendContent(uri: string, part: BlobPart): Promise<void> {
  return runTransaction(async (transaction) => {
    const entry = await transaction.objectStore('entries').get(uri);
    if (!entry) throw new Error(`uri does not exist: ${uri}`);
    const contents = transaction.objectStore('contents');
    const partCount = await contents.count(getPrefixRange(entry.contentId));
    const key = `${entry.contentId}/${String(partCount).padStart(6, '0')}`;
    await contents.add(new File([part], key), key);
  });
}

export function copyEntry(sourceUri: string, ...destinationUris: string[]): Promise<void> {
  return runTransaction(async (transaction) => {
    const entries = transaction.objectStore('entries');
    const entry = await entries.get(sourceUri);
    if (!entry) throw new Error(`sourceUri does not exist: ${sourceUri}`);
    await Promise.all(destinationUris.map((uri) => entries.add(entry, uri)));
  });
}

export function deleteEntries(uris: string[]): Promise<void> {
  return runTransaction(async (transaction) => {
    for (const uri of uris) await unlinkEntry(transaction, uri);
  });
}

async function runTransaction(
  callback: (transaction: FileTransaction) => Promise<void>,
): Promise<void> {
  const database = await fileDatabase;
  const transaction: FileTransaction = database.transaction(['entries', 'contents'], 'readwrite');
  await Promise.all([callback(transaction), transaction.done]);
}

async function unlinkEntry(transaction: FileTransaction, uri: string): Promise<void> {
  const entries = transaction.objectStore('entries');
  const entry = await entries.get(uri);
  if (!entry) return;

  await entries.delete(uri);
  const otherUri = await entries.index('contentId').getKey(entry.contentId);
  if (!otherUri) await transaction.objectStore('contents').delete(getPrefixRange(entry.contentId));
}
