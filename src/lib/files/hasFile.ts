import type { FileStore } from '@/lib/services/fileStore';

export async function hasFile(files: FileStore, uri: string): Promise<boolean> {
  return (await files.getFileSize(uri)) !== null;
}
