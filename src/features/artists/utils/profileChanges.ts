import type { ArtistProfile } from '../schema';

/**
 * Returns only the edited fields, so that saving does not overwrite another device's edit of a
 * different field. The two avatar fields are returned together, because neither is valid alone.
 */
export function getProfileChanges(
  initial: ArtistProfile,
  { name, birthday, avatarKind, avatarRef }: ArtistProfile,
): Partial<ArtistProfile> {
  return {
    ...(name.trim() !== initial.name && { name }),
    ...(birthday !== initial.birthday && { birthday }),
    ...(avatarRef !== initial.avatarRef && { avatarKind, avatarRef }),
  };
}
