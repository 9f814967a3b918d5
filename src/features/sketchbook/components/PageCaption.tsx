import { router } from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DrawingDates, openCropEditor } from '@/features/drawings';
import { useIsArtistReadOnly } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { drawingStrings } from '@/shared/strings/drawings';
import {
  getMaxFontScale,
  highlightColors,
  sizes,
  spacing,
  typography,
} from '@/shared/theme/tokens';
import { ColorsContext } from '@/shared/theme/useColors';
import type { Size } from '@/shared/types/geometry';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { formatStoryParagraph } from '@/shared/utils/formatStory';

/** From this width, as on an iPad in portrait, the title and the story are in larger type. */
const MIN_WIDE_CAPTION_WIDTH = 600;

interface PageCaptionProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
  /** The story gets as many lines as keep the caption within this size, and at least one. */
  bounds: Size;
}

export function PageCaption({ drawing, birthday, bounds }: PageCaptionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const hasLargeText = useHasLargeText();
  const isReadOnly = useIsArtistReadOnly(drawing.artistId);
  const title = drawing.title.trim();
  const story = formatStoryParagraph(drawing.note);
  const canCheckCrop = drawing.needsReview && drawing.imagePath !== null;
  const hasPrompts = !isReadOnly && (title === '' || canCheckCrop);
  const isWide = bounds.width >= MIN_WIDE_CAPTION_WIDTH;
  const titleVariant = isWide ? 'display' : 'heading';
  const storyVariant = isWide ? 'largeStory' : 'story';

  const promptsHeight = hasPrompts ? sizes.touchTarget + spacing.sm : 0;
  const storyHeight = headerSize
    ? bounds.height - headerSize.height - spacing.sm - promptsHeight
    : 0;
  const lineHeight =
    typography[storyVariant].lineHeight * Math.min(fontScale, getMaxFontScale(storyVariant));
  const storyLineCount = Math.max(1, Math.floor(storyHeight / lineHeight));

  function openTitleField(): void {
    router.navigate({ pathname: '/drawings/[id]', params: { id: drawing.id, action: 'title' } });
  }

  return (
    <View style={styles.caption}>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {title !== '' && (
          <AppText variant={titleVariant} typeface="title" numberOfLines={hasLargeText ? 1 : 3}>
            {title}
          </AppText>
        )}
        <DrawingDates drawing={drawing} birthday={birthday} />
      </View>
      {story !== null && (
        <AppText variant={storyVariant} typeface="story" numberOfLines={storyLineCount}>
          {story}
        </AppText>
      )}
      {hasPrompts && (
        <View style={styles.prompts}>
          {title === '' && (
            <Chip
              icon={hasLargeText ? undefined : Pencil}
              label={drawingStrings.addTitle}
              onPress={openTitleField}
              style={styles.prompt}
            />
          )}
          {canCheckCrop && (
            <ColorsContext value={highlightColors}>
              <Chip
                icon={hasLargeText ? undefined : Crop}
                label={drawingStrings.checkCrop}
                onPress={() => openCropEditor(drawing.id)}
                style={styles.prompt}
              />
            </ColorsContext>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.sm },
  header: { gap: spacing.xs },
  prompts: { flexDirection: 'row', gap: spacing.sm },
  prompt: { flexShrink: 1 },
});
