import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { rotateSize } from '@/shared/utils/imageSize';

import type { Rectangle } from '../utils/cropGeometry';

interface OriginalPhotoProps extends Pick<Drawing, 'originalPath' | 'rotation'> {
  /** The area of the parent that the photo fills after `rotation`. */
  frame: Rectangle;
}

export function OriginalPhoto({ originalPath, rotation, frame }: OriginalPhotoProps): ReactElement {
  const { files } = useServices();
  const { width, height } = rotateSize(frame, rotation);

  // expo-image measures its own frame, which a transform changes, so a wrapper rotates it.
  return (
    <View
      style={{
        position: 'absolute',
        left: frame.x + (frame.width - width) / 2,
        top: frame.y + (frame.height - height) / 2,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    >
      <Image
        source={{ uri: files.getDocumentUri(originalPath) }}
        contentFit="fill"
        enforceEarlyResizing
        cachePolicy="none"
        accessibilityIgnoresInvertColors
        style={{ width, height }}
      />
    </View>
  );
}
