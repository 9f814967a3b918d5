import { retry } from 'es-toolkit/function';

/** Where expo-sqlite keeps its files in the origin private file system. */
const DIRECTORY_NAME = 'expo-sqlite';
const RETRY_OPTIONS = { delay: 100, retries: 100 };

/** TypeScript's DOM types lack `move`. */
type MovableHandle = FileSystemHandle & { move(name: string): Promise<void> };

/**
 * After a reload, the previous page's SQLite worker keeps its locks until its current statement
 * ends. expo-sqlite cannot retry in the same page if it finds a locked file.
 */
export async function waitForUnlockedFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
  const files = (await Array.fromAsync<FileSystemHandle>(directory.values())) as MovableHandle[];
  // A move to the same name changes nothing, but fails while the file is locked.
  await Promise.all(files.map((file) => retry(() => file.move(file.name), RETRY_OPTIONS)));
}
