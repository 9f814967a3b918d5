import { getStagingUri } from '@/lib/files/staging';
import type { FileStore } from '@/lib/services/fileStore';

/**
 * Deletes the previous export's files and returns their directory's URI. An export cannot delete
 * its own files, because the receiving app can read them after the share sheet has closed.
 */
export async function resetStagingDirectory(files: FileStore): Promise<string> {
  const directoryUri = getStagingUri(files, 'exports');
  await files.deleteDirectory(directoryUri);
  return directoryUri;
}
