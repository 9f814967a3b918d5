import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Artist } from '@/lib/database/schema/records';
import { useHasFile } from '@/lib/files/useHasFile';
import { useServices } from '@/lib/services/context';

import { getAvatarPreset } from '../utils/avatarPresets';
import { AvatarPhoto } from './AvatarPhoto';
import { IconBadge } from './IconBadge';

interface AvatarProps {
  artist: Pick<Artist, 'avatarKind' | 'avatarRef'>;
  size: number;
}

export function Avatar({ artist, size }: AvatarProps): ReactElement {
  const { files } = useServices();
  const hasPhoto = useHasFile(artist.avatarKind === 'photo' ? artist.avatarRef : null);
  if (hasPhoto === undefined) return <View style={{ width: size, height: size }} />;
  if (hasPhoto) return <AvatarPhoto uri={files.getDocumentUri(artist.avatarRef)} size={size} />;

  const { icon, color } = getAvatarPreset(artist.avatarRef);
  return <IconBadge icon={icon} color={color} size={size} />;
}
