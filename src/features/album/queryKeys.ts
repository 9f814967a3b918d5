import type { AlbumSource } from '@/features/export';

export const albumQueryKeys = {
  selection: (artistId: string, source: AlbumSource) => ['album', artistId, source] as const,
};
