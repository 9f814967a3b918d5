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
import { highlightColors, maxFontScales, sizes, spacing, typography } from '@/shared/theme/tokens';
import { ColorsContext } from '@/shared/theme/useColors';
import type { CalendarDate } from '@/shared/utils/calendarDate';
import { formatStoryParagraph } from '@/shared/utils/formatStory';

interface PageCaptionProps {
  drawing: Drawing;
  birthday: CalendarDate | null;
  /** The story gets as many lines as keep the caption within this height, and at least one. */
  maxHeight: number;
}

export function PageCaption({ drawing, birthday, maxHeight }: PageCaptionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const hasLargeText = useHasLargeText();
  const isReadOnly = useIsArtistReadOnly(drawing.artistId);
  const title = drawing.title.trim();
  const story = formatStoryParagraph(drawing.note);
  const hasPrompts = !isReadOnly && (title === '' || drawing.needsReview);

  const promptsHeight = hasPrompts ? sizes.touchTarget + spacing.sm : 0;
  const storyHeight = headerSize ? maxHeight - headerSize.height - spacing.sm - promptsHeight : 0;
  const lineHeight = typography.story.lineHeight * Math.min(fontScale, maxFontScales.content);
  const storyLineCount = Math.max(1, Math.floor(storyHeight / lineHeight));

  function openTitleField(): void {
    router.navigate({ pathname: '/drawings/[id]', params: { id: drawing.id, action: 'title' } });
  }

  return (
    <View style={styles.caption}>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        {title !== '' && (
          <AppText variant="heading" typeface="title" numberOfLines={hasLargeText ? 1 : 2}>
            {title}
          </AppText>
        )}
        <DrawingDates drawing={drawing} birthday={birthday} />
      </View>
      {story !== null && (
        <AppText variant="story" typeface="story" numberOfLines={storyLineCount}>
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
          {drawing.needsReview && (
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
