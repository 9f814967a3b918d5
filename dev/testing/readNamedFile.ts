import path from 'node:path';

import type { FileStore } from '@/lib/services/fileStore';

/** A file as another app receives it. */
export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export async function readNamedFile(files: FileStore, uri: string): Promise<NamedFile> {
  return { name: decodeURIComponent(path.basename(uri)), bytes: await files.readBytes(uri) };
}
