import { router } from 'expo-router';

/** The active artist's drawings that an album starts with. The default is the whole sketchbook. */
export interface AlbumSource {
  year?: number;
  /** Takes precedence over `year`. */
  ids?: string[];
}

/** Defined here because its callers cannot import the `album` feature. */
export function openAlbumBuilder({ year, ids }: AlbumSource = {}): void {
  router.navigate({ pathname: '/album', params: { year, ids: ids?.join(',') } });
}

/** Reverses `openAlbumBuilder`. Ignores a `year` that is not a number. */
export function parseAlbumSource({ year, ids }: { year?: string; ids?: string }): AlbumSource {
  return { year: Number(year) || undefined, ids: ids?.split(',') };
}
