import { type NamedFile, readNamedFile } from '@dev/testing/readNamedFile';

import type { FileStore } from '@/lib/services/fileStore';
import type { ShareSheet } from '@/lib/services/shareSheet';

interface NodeShareSheet extends ShareSheet {
  /** The files of the latest share sheet. Empty if none has opened. */
  sharedFiles: NamedFile[];
}

export function createNodeShareSheet(files: FileStore): NodeShareSheet {
  const shareSheet: NodeShareSheet = {
    sharedFiles: [],
    async shareFiles(uris) {
      if (uris.length === 0) throw new Error('uris must not be empty');
      shareSheet.sharedFiles = await Promise.all(uris.map((uri) => readNamedFile(files, uri)));
    },
  };
  return shareSheet;
}
