import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Artist } from '@/lib/database/schema/records';

import { useAvatarPhotoUri } from '../hooks/useAvatarPhotoUri';
import { getAvatarPreset } from '../utils/avatarPresets';
import { AvatarPhoto } from './AvatarPhoto';
import { IconBadge } from './IconBadge';

interface AvatarProps {
  artist: Pick<Artist, 'avatarKind' | 'avatarRef'>;
  size: number;
}

export function Avatar({ artist, size }: AvatarProps): ReactElement {
  const photoUri = useAvatarPhotoUri(artist);
  if (photoUri === undefined) return <View style={{ width: size, height: size }} />;
  if (photoUri !== null) return <AvatarPhoto uri={photoUri} size={size} />;

  const { icon, color } = getAvatarPreset(artist.avatarRef);
  return <IconBadge icon={icon} color={color} size={size} />;
}
