import { useQuery } from '@tanstack/react-query';

import type { Drawing } from '@/lib/database/schema/records';
import { hasDocumentFile } from '@/lib/files/documentFiles';
import { useServices } from '@/lib/services/context';

/** Sync can deliver a drawing before its original, and a damaged backup can lack the original. */
export function useHasOriginal({ id, originalPath, imagePath }: Drawing): boolean {
  const { files } = useServices();
  const { data } = useQuery({
    queryKey: ['editor', 'hasOriginal', originalPath],
    queryFn: () => hasDocumentFile(files, originalPath),
    meta: { dependencies: [{ table: 'drawings', id }] },
    gcTime: 0,
  });
  return data ?? imagePath !== null;
}
