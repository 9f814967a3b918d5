import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';

import { useDrawing } from '../hooks/useDrawings';

interface CoverThumbnailProps extends Pick<ImageProps, 'style'> {
  drawingId: string;
}

/** A thumbnail that is cropped to fill its frame. `DrawingImage` shows a drawing whole. */
export function CoverThumbnail({ drawingId, style }: CoverThumbnailProps): ReactElement {
  const { files } = useServices();
  const thumbPath = useDrawing(drawingId)?.thumbPath;

  return (
    <Image
      source={thumbPath ? { uri: files.getDocumentUri(thumbPath) } : null}
      contentFit="cover"
      cachePolicy="memory"
      accessibilityIgnoresInvertColors
      style={style}
    />
  );
}
