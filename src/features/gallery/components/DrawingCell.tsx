import Crop from 'lucide-react-native/icons/crop';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDrawnDate, getDisplayTitle } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { drawingStrings } from '@/shared/strings/drawings';
import { galleryStrings } from '@/shared/strings/gallery';
import { maxFontScales } from '@/shared/theme/tokens';

import { useCellDrawing } from '../hooks/useGalleryQueries';
import type { CellBehavior } from '../utils/cellBehavior';
import { Thumbnail } from './Thumbnail';
import { Tile } from './Tile';

const BADGE_SIZE = 14;

interface DrawingCellProps extends CellBehavior {
  id: string;
  tileSize: number;
}

export function DrawingCell({ id, tileSize, ...behavior }: DrawingCellProps): ReactElement {
  const drawing = useCellDrawing(id);
  if (!drawing) return <Tile size={tileSize} />;

  const { title, favorite, needsReview } = drawing;
  const drawnDate = formatDrawnDate(drawing, null);
  // Dates in Select mode show which drawings have been dated already.
  const showsDate = title.trim() === '' || behavior.isSelected !== undefined;
  const labelParts = [
    getDisplayTitle(drawing),
    drawingStrings.formatDrawnDate(drawnDate),
    favorite && galleryStrings.favoriteState,
    needsReview && drawingStrings.checkCrop,
  ];

  return (
    <Thumbnail drawing={drawing} tileSize={tileSize} labelParts={labelParts} {...behavior}>
      <AppText
        variant="caption"
        weight={showsDate ? 'regular' : 'medium'}
        color={showsDate ? 'textSecondary' : 'textPrimary'}
        numberOfLines={1}
        maxFontSizeMultiplier={showsDate ? maxFontScales.bar : maxFontScales.content}
        style={styles.caption}
      >
        {showsDate ? drawnDate : title}
      </AppText>
      {needsReview && <Icon icon={Crop} size={BADGE_SIZE} color="textSecondary" />}
      {favorite && <Icon icon={Star} size={BADGE_SIZE} color="highlightOutline" fill="highlight" />}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
