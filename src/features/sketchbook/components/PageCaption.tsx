import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DrawingDates, openCropEditor } from '@/features/drawings';
import { useIsArtistReadOnly } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { drawingStrings } from '@/shared/strings/drawings';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing, typography } from '@/shared/theme/tokens';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { formatStoryParagraph } from '@/shared/utils/formatStory';

interface PageCaptionProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
  /** The story gets every line that fits in this height under the title and dates, or else one. */
  maxHeight: number;
}

export function PageCaption({ drawing, birthday, maxHeight }: PageCaptionProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const titleLineCount = useHasLargeText() ? 1 : 2;
  const isEditable = !useIsArtistReadOnly(drawing.artistId);
  const title = drawing.title.trim();
  const story = formatStoryParagraph(drawing.note);

  const storyHeight = headerSize ? maxHeight - headerSize.height - spacing.sm : 0;
  const lineHeight = typography.story.lineHeight * Math.min(fontScale, maxFontScales.content);
  const storyLineCount = Math.max(1, Math.floor(storyHeight / lineHeight));

  return (
    <View style={styles.caption}>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {title !== '' && (
          <AppText variant="heading" typeface="title" numberOfLines={titleLineCount}>
            {title}
          </AppText>
        )}
        <DrawingDates drawing={drawing} birthday={birthday} />
        {isEditable && title === '' && (
          <AppText variant="caption" weight="medium" color="textSecondary" style={styles.prompt}>
            {drawingStrings.addTitle}
          </AppText>
        )}
        {isEditable && drawing.needsReview && (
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
      {story !== null && (
        <AppText variant="story" typeface="story" numberOfLines={storyLineCount}>
          {story}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { gap: spacing.sm },
  header: { gap: spacing.xs },
  prompt: { textDecorationLine: 'underline' },
  chip: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
