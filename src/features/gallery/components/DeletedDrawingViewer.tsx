import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DrawingImage, formatDrawnDate, getDisplayTitle } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { commonStrings } from '@/shared/strings/common';
import { deletionStrings } from '@/shared/strings/deletion';
import { sizes, spacing } from '@/shared/theme/tokens';
import { formatStory } from '@/shared/utils/formatStory';

import { useDeletedDrawing } from '../hooks/useDeletedDrawing';
import { DeletedDrawingToolbar } from './DeletedDrawingToolbar';

interface DeletedDrawingViewerProps {
  id: string;
  onClose: () => void;
}

/** Covers Recently deleted with one drawing at full size. */
export function DeletedDrawingViewer({
  id,
  onClose,
}: DeletedDrawingViewerProps): ReactElement | null {
  const deletedDrawing = useDeletedDrawing(id);
  const [bounds, handleLayout] = useLayoutSize();
  if (!deletedDrawing) return null;

  const { drawing, artist, remainingDayCount } = deletedDrawing;
  const title = getDisplayTitle(drawing);
  const details = [
    artist && deletionStrings.formatArtist(artist.name),
    formatDrawnDate(drawing, artist?.birthday ?? null),
  ];

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(180)}
      style={StyleSheet.absoluteFill}
    >
      <Screen appearance="viewer">
        <NavigationHeader
          title={deletionStrings.formatRemainingDays(remainingDayCount)}
          leading={<TextButton label={commonStrings.close} weight="medium" onPress={onClose} />}
        />
        <View onLayout={handleLayout} style={styles.imageArea}>
          {bounds && (
            <DrawingImage
              drawing={drawing}
              resolution="full"
              bounds={bounds}
              style={styles.image}
            />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="heading" typeface="title" isCentered numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered numberOfLines={2}>
            {compact(details).join(' · ')}
          </AppText>
          {drawing.note !== '' && (
            <AppText typeface="story" isCentered numberOfLines={2}>
              {formatStory(drawing.note)}
            </AppText>
          )}
        </View>
        <DeletedDrawingToolbar ids={[id]} onRemoved={onClose} />
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  imageArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.md },
  image: { position: 'absolute' },
  text: {
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
});
