import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { IconIllustration } from '@/shared/components/IconIllustration';
import { PaperFan } from '@/shared/components/PaperFan';
import type { Size } from '@/shared/types/geometry';

/** A thumbnail is sharp up to this length. */
const MAX_THUMBNAIL_LENGTH = 170;

interface DrawingFanProps {
  drawings: Drawing[];
  bounds: Size;
}

export function DrawingFan({ drawings, bounds }: DrawingFanProps): ReactElement {
  if (drawings.length === 0) return <IconIllustration icon={InfinityIcon} bounds={bounds} />;

  return (
    <PaperFan
      items={drawings}
      bounds={bounds}
      renderItem={(drawing, itemBounds) => (
        <DrawingImage
          drawing={drawing}
          resolution={itemBounds.width > MAX_THUMBNAIL_LENGTH ? 'full' : 'thumbnail'}
          bounds={itemBounds}
        />
      )}
    />
  );
}
