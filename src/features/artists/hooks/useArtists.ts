import { findRecord } from '@/lib/database/records';
import type { Artist } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';

import { artistQueryKeys } from '../queryKeys';
import {
  type DeletionBlocker,
  findActiveArtist,
  findDeletionBlocker,
  listArtists,
} from '../services/artistQueries';

export function useArtists(): Artist[] | undefined {
  return useDatabaseQuery({
    queryKey: artistQueryKeys.list,
    dependencies: [{ table: 'artists' }],
    read: listArtists,
  });
}

/** Returns every artist except the one with `artistId`, and none while loading. */
export function useOtherArtists(artistId: string): Artist[] {
  return useArtists()?.filter(({ id }) => id !== artistId) ?? [];
}

export function useArtist(id: string): Artist | null | undefined {
  return useDatabaseQuery({
    queryKey: artistQueryKeys.record(id),
    dependencies: [{ table: 'artists', id }],
    read: (context) => findRecord(context, 'artists', id),
  });
}

export function useActiveArtist(): Artist | null | undefined {
  return useDatabaseQuery({
    queryKey: artistQueryKeys.active,
    dependencies: [{ table: 'artists' }, { table: 'settings', fields: ['activeArtistId'] }],
    read: findActiveArtist,
  });
}

export function useDeletionBlocker(artistId: string): DeletionBlocker | null | undefined {
  return useDatabaseQuery({
    queryKey: artistQueryKeys.deletionBlocker(artistId),
    dependencies: [{ table: 'artists' }, { table: 'drawings', fields: ['artistId', 'deleted'] }],
    read: (context) => findDeletionBlocker(context, artistId),
  });
}
