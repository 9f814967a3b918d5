import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { rotateSize } from '@/shared/utils/imageSize';

import type { CropState } from '../hooks/useCropState';
import { getPhotoFrame } from '../utils/cropGeometry';
import { CornerHandle, HANDLE_TOUCH_SIZE } from './CornerHandle';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';
import { OriginalPhoto } from './OriginalPhoto';

interface CropCanvasProps {
  drawing: Drawing;
  crop: CropState;
}

export function CropCanvas({ drawing, crop }: CropCanvasProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const photoSize = rotateSize(
    { width: drawing.originalWidth, height: drawing.originalHeight },
    crop.rotation,
  );
  const frame = viewport && getPhotoFrame(photoSize, crop.bounds, viewport, HANDLE_TOUCH_SIZE / 2);

  return (
    <View onLayout={handleLayout} style={styles.canvas}>
      {frame && (
        <>
          <OriginalPhoto
            originalPath={drawing.originalPath}
            rotation={crop.rotation}
            frame={frame}
          />
          <CropOutline corners={crop.liveCorners} photoFrame={frame} viewport={viewport} />
          {crop.corners.map((_corner, index) => (
            <CornerHandle key={index} crop={crop} cornerIndex={index} photoFrame={frame} />
          ))}
          <Magnifier
            crop={crop}
            originalPath={drawing.originalPath}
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
});
