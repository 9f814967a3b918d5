import type { DirectoryPicker } from '@/lib/services/directoryPicker';

interface NodeDirectoryPicker extends DirectoryPicker {
  /** The result of every pick. Null cancels. */
  pickedUri: string | null;
}

export function createNodeDirectoryPicker(): NodeDirectoryPicker {
  const picker: NodeDirectoryPicker = {
    pickedUri: 'file:///picked/',
    pickDirectory: async () => picker.pickedUri,
  };
  return picker;
}
