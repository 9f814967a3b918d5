import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { formatDrawnDate, getDisplayTitle } from '@/features/drawings';
import { CaptionedDrawing } from '@/features/look-together';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { commonStrings } from '@/shared/strings/common';
import { deletionStrings } from '@/shared/strings/deletion';

import { useDeletedDrawing } from '../hooks/useDeletedDrawing';
import { DeletedDrawingToolbar } from './DeletedDrawingToolbar';
import { HintBar } from './HintBar';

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
  const [size, handleLayout] = useLayoutSize();
  if (!deletedDrawing) return null;

  const { drawing, artist, remainingDayCount } = deletedDrawing;
  const details = [
    artist && deletionStrings.formatArtist(artist.name),
    formatDrawnDate(drawing, artist?.birthday ?? null),
  ];

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      aria-label={getDisplayTitle(drawing)}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(180)}
      style={StyleSheet.absoluteFill}
    >
      <Screen appearance="viewer">
        <NavigationHeader
          title={deletionStrings.formatRemainingDays(remainingDayCount)}
          leading={<TextButton label={commonStrings.close} weight="medium" onPress={onClose} />}
        />
        <HintBar text={compact(details).join(' · ')} />
        <View onLayout={handleLayout} style={styles.content}>
          {size && <CaptionedDrawing drawing={drawing} size={size} />}
        </View>
        <DeletedDrawingToolbar ids={[id]} onRemoved={onClose} />
      </Screen>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
});
