import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingDates, FavoriteButton, openCropEditor } from '@/features/drawings';
import { useIsArtistReadOnly } from '@/features/premium';
import { ListenButton } from '@/features/voice-notes';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { drawingStrings } from '@/shared/strings/drawings';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';

import { formatNoteExcerpt } from '../utils/noteExcerpt';

interface PageCaptionProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
  isCurrent: boolean;
}

export function PageCaption({ drawing, birthday, isCurrent }: PageCaptionProps): ReactElement {
  const styles = useStyles();
  // Large text gets fewer lines, so that the drawing keeps its share of the page.
  const maxLineCount = useHasLargeText() ? 1 : 2;
  const isReadOnly = useIsArtistReadOnly(drawing.artistId);
  const placeholder = isReadOnly ? drawingStrings.untitled : drawingStrings.addTitle;
  const title = drawing.title.trim();
  const noteExcerpt = formatNoteExcerpt(drawing.note);

  return (
    <View style={styles.caption}>
      <View style={styles.titleRow}>
        <View style={styles.titleColumn}>
          <AppText
            variant="heading"
            weight={title ? 'bold' : 'medium'}
            color={title ? 'textPrimary' : 'textSecondary'}
            numberOfLines={maxLineCount}
          >
            {title || placeholder}
          </AppText>
          <DrawingDates drawing={drawing} birthday={birthday} />
        </View>
        <FavoriteButton drawing={drawing} />
      </View>
      {noteExcerpt !== null && (
        <AppText color="textSecondary" numberOfLines={maxLineCount}>
          {noteExcerpt}
        </AppText>
      )}
      {(drawing.voiceNoteId !== null || drawing.needsReview) && (
        <View style={styles.actions}>
          <ListenButton drawing={drawing} isActive={isCurrent} />
          {drawing.needsReview && (
            <Touchable onPress={() => openCropEditor(drawing.id)} style={styles.chip}>
              <Icon icon={Crop} size={sizes.smallIcon} color="textOnHighlight" />
              <AppText
                weight="semibold"
                color="textOnHighlight"
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {drawingStrings.checkCrop}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  titleColumn: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
