import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface AvatarPhotoProps {
  uri: string;
  size: number;
}

export function AvatarPhoto({ uri, size }: AvatarPhotoProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={{ uri }}
        contentFit="cover"
        cachePolicy="memory"
        accessibilityIgnoresInvertColors
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    </View>
  );
}
