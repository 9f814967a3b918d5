import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDrawnAge, formatDrawnCalendarDate, getImageSize } from '@/features/drawings';
import type { Artist, Drawing } from '@/lib/database/schema/records';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { exportStrings, isolateText } from '@/shared/strings/export';
import { spacing } from '@/shared/theme/tokens';
import { formatStoryParagraph } from '@/shared/utils/formatStory';

import { CARD_CONTENT_WIDTH, CardText } from './CardFrame';
import { CardImage } from './CardImage';

const MAX_LARGE_TITLE_LENGTH = 40;
const MAX_LARGE_STORY_LENGTH = 120;
const MAX_STORY_LINE_COUNT = 7;

interface DrawingCardProps {
  drawing: Drawing;
  artist?: Artist | null;
}

/** The content of a `CardFrame`. The drawing shrinks to the height that its caption leaves. */
export function DrawingCard({ drawing, artist }: DrawingCardProps): ReactElement {
  const [imageBounds, handleLayout] = useLayoutSize();
  const { width, height } = getImageSize(drawing);
  const maxHeight = (CARD_CONTENT_WIDTH * height) / width;
  const title = drawing.title.trim();
  const story = formatStoryParagraph(drawing.note);
  const birthday = artist?.birthday ?? null;
  const bylineParts = compact([
    artist && isolateText(artist.name),
    formatDrawnAge(drawing, birthday),
    formatDrawnCalendarDate(drawing, birthday),
  ]);

  return (
    <>
      <View onLayout={handleLayout} style={[styles.imageArea, { maxHeight }]}>
        {imageBounds && <CardImage drawing={drawing} bounds={imageBounds} />}
      </View>
      {title !== '' && (
        <CardText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'display'}
          typeface="title"
        >
          {title}
        </CardText>
      )}
      {story !== null && (
        <CardText
          variant={story.length > MAX_LARGE_STORY_LENGTH ? 'story' : 'largeStory'}
          typeface="story"
          numberOfLines={MAX_STORY_LINE_COUNT}
        >
          {story}
        </CardText>
      )}
      <CardText variant="body" color="textSecondary" style={styles.byline}>
        {exportStrings.formatByline(bylineParts)}
      </CardText>
    </>
  );
}

const styles = StyleSheet.create({
  imageArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.lg,
    marginBottom: spacing.md,
  },
  byline: { marginTop: spacing.xs },
});
