import Crop from 'lucide-react-native/icons/crop';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDrawnDate, getDisplayTitle, useDrawing } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { drawingStrings } from '@/shared/strings/drawings';
import { galleryStrings } from '@/shared/strings/gallery';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii } from '@/shared/theme/tokens';
import { type CalendarDate, formatShortCalendarMonth } from '@/shared/utils/calendarDate';

import type { CellBehavior } from '../utils/cellBehavior';
import { Thumbnail } from './Thumbnail';

const BADGE_SIZE = 20;

interface DrawingCellProps extends CellBehavior {
  id: string;
  /** The drawing in the preceding cell, if there is one. */
  previousId: string | undefined;
  birthday: CalendarDate | null;
  tileSize: number;
}

export function DrawingCell({
  id,
  previousId,
  birthday,
  tileSize,
  ...behavior
}: DrawingCellProps): ReactElement | null {
  const styles = useStyles();
  const drawing = useDrawing(id);
  if (!drawing) return null;

  const { favorite, needsReview } = drawing;
  const labelParts = [
    getDisplayTitle(drawing),
    drawingStrings.formatDrawnDate(formatDrawnDate(drawing, birthday)),
    favorite && galleryStrings.favoriteState,
    needsReview && drawingStrings.checkCrop,
  ];
  const badges = (
    <>
      {favorite && <Icon icon={Star} size={BADGE_SIZE} color="highlightOutline" fill="highlight" />}
      {needsReview && (
        <View style={styles.cropBadge}>
          <Icon icon={Crop} size={13} color="textOnHighlight" />
        </View>
      )}
    </>
  );

  return (
    <Thumbnail
      drawing={drawing}
      tileSize={tileSize}
      labelParts={labelParts}
      badges={badges}
      {...behavior}
    >
      {behavior.isSelected !== undefined && (
        <DateCaption drawing={drawing} previousId={previousId} birthday={birthday} />
      )}
    </Thumbnail>
  );
}

interface DateCaptionProps extends Pick<DrawingCellProps, 'previousId' | 'birthday'> {
  drawing: Drawing;
}

/** Shows the drawn date only where it differs from that of `previousId`. */
function DateCaption({
  drawing,
  previousId = '',
  birthday,
}: DateCaptionProps): ReactElement | null {
  const styles = useStyles();
  const previous = useDrawing(previousId);
  const { drawnAt, drawnPrecision } = drawing;
  const isRepeated = previous?.drawnAt === drawnAt && previous.drawnPrecision === drawnPrecision;
  if (previous === undefined || isRepeated) return null;

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScales.bar}
      style={styles.caption}
    >
      {drawnPrecision === 'month'
        ? formatShortCalendarMonth(drawnAt)
        : formatDrawnDate(drawing, birthday)}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cropBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  caption: { flexShrink: 1 },
}));
