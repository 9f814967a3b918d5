import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { hasDocumentFile } from './documentFiles';

/**
 * Returns whether the documents directory has `path`, or undefined while checking. Sync and a
 * backup can deliver a record before its file, and both commit to `syncFiles` when it arrives.
 */
export function useHasFile(path: string | null): boolean | undefined {
  const { files } = useServices();
  const { data } = useQuery({
    queryKey: ['files', path],
    queryFn: path === null ? skipToken : () => hasDocumentFile(files, path),
    meta: { dependencies: [{ table: 'syncFiles' }] },
    staleTime: 0,
    throwOnError: true,
  });
  return path !== null && data;
}
