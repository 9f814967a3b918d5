import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

import type { CropState } from '../hooks/useCropState';
import { getPhotoFrame } from '../utils/cropGeometry';
import { CornerHandle, HANDLE_TOUCH_SIZE } from './CornerHandle';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';

interface CropCanvasProps {
  drawing: Drawing;
  crop: CropState;
}

export function CropCanvas({ drawing, crop }: CropCanvasProps): ReactElement {
  const { files } = useServices();
  const [viewport, handleLayout] = useLayoutSize();
  const photoUri = files.getDocumentUri(drawing.originalPath);
  const photoSize = { width: drawing.originalWidth, height: drawing.originalHeight };
  const frame = viewport && getPhotoFrame(photoSize, crop.bounds, viewport, HANDLE_TOUCH_SIZE / 2);

  return (
    <View onLayout={handleLayout} style={styles.canvas}>
      {frame && (
        <>
          <Image
            source={{ uri: photoUri }}
            contentFit="fill"
            enforceEarlyResizing
            cachePolicy="none"
            accessibilityIgnoresInvertColors
            style={[
              styles.photo,
              { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
            ]}
          />
          <CropOutline corners={crop.liveCorners} photoFrame={frame} viewport={viewport} />
          {crop.corners.map((_corner, index) => (
            <CornerHandle key={index} crop={crop} cornerIndex={index} photoFrame={frame} />
          ))}
          <Magnifier
            crop={crop}
            photoUri={photoUri}
            photoFrame={frame}
            viewportWidth={viewport.width}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  photo: { position: 'absolute' },
});
