import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';

import { DrawingImage } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { IconIllustration } from '@/shared/components/IconIllustration';
import { PaperFan } from '@/shared/components/PaperFan';
import { sizes } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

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
          resolution={itemBounds.width > sizes.maxThumbnailLength ? 'full' : 'thumbnail'}
          bounds={itemBounds}
        />
      )}
    />
  );
}
