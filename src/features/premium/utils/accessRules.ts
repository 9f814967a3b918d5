export const FREE_DRAWING_LIMIT = 30;

/** The facts that every free-tier and lapse rule depends on. */
export interface Access {
  isPremium: boolean;
  /** The non-deleted drawings of all artists, counted up to `FREE_DRAWING_LIMIT`. */
  usedDrawingCount: number;
  artistCount: number;
  /** The oldest non-deleted artist, or null if there is none. */
  firstArtistId: string | null;
}

export const PAYWALL_REASONS = [
  'drawingLimit',
  'additionalArtist',
  'readOnlyArtist',
  'voiceNote',
  'pdfAlbum',
  'sync',
] as const;

/** The rule that an action needs Premium to pass. */
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** Returns how many more drawings can be added, which is Infinity with Premium. */
export function getRemainingDrawingCount(access: Access): number {
  return access.isPremium ? Infinity : FREE_DRAWING_LIMIT - access.usedDrawingCount;
}

export function canAddArtist(access: Access): boolean {
  return access.isPremium || access.firstArtistId === null;
}

/** Returns whether the artist and their drawings can be changed. */
export function canEditArtist(access: Access, artistId: string): boolean {
  return access.isPremium || artistId === access.firstArtistId;
}
