import { useQuery } from '@tanstack/react-query';

import type { Artist } from '@/lib/database/schema/records';
import { hasFile } from '@/lib/files/hasFile';
import { useServices } from '@/lib/services/context';

/** Returns undefined while loading, and null for a preset or a photo that has not synced yet. */
export function useAvatarPhotoUri({
  avatarKind,
  avatarRef,
}: Pick<Artist, 'avatarKind' | 'avatarRef'>): string | null | undefined {
  const { files } = useServices();
  const { data, isLoading } = useQuery({
    queryKey: ['artists', 'photo', avatarRef],
    enabled: avatarKind === 'photo',
    meta: { dependencies: [{ table: 'artists' }, { table: 'syncFiles' }] },
    async queryFn() {
      const uri = files.getDocumentUri(avatarRef);
      return (await hasFile(files, uri)) ? uri : null;
    },
  });
  return isLoading ? undefined : (data ?? null);
}
