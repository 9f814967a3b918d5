import type { MemoryFileStore } from '@dev/testing/memoryFileStore';

import type { DirectoryPicker } from '@/lib/services/directoryPicker';

import { createFakeFileProvider, type FakeFileProvider } from './fakeFileProvider';

interface NodeDirectoryPicker extends DirectoryPicker, FakeFileProvider {
  /** The result of every pick. Null cancels. */
  pickedUri: string | null;
  /** Whether an evicted file can be downloaded. */
  isOnline: boolean;
}

export function createNodeDirectoryPicker(files: MemoryFileStore): NodeDirectoryPicker {
  const picker: NodeDirectoryPicker = {
    ...createFakeFileProvider({
      files,
      listUris: async (prefix) => files.listAllFiles().filter((uri) => uri.startsWith(prefix)),
      isOnline: () => picker.isOnline,
    }),
    pickedUri: 'file:///picked/',
    isOnline: true,
    pickDirectory: async () => picker.pickedUri,
  };
  return picker;
}
