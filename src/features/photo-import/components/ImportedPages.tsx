import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage, useDrawing } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Spinner } from '@/shared/components/Spinner';
import type { TaskProgressProps } from '@/shared/feedback/ProgressSheet';
import { formatCount } from '@/shared/strings/common';
import { photoStrings } from '@/shared/strings/photos';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

const LATEST_PAGE_BOUNDS = { width: 264, height: 200 };
const SLOT_BOUNDS = { width: 46, height: 46 };
const SLOT_COUNT = 5;

/** Shows the page that an import saved last, above a strip of its saved and remaining pages. */
export function ImportedPages({ task }: TaskProgressProps): ReactElement {
  const styles = useStyles();
  const { resultIds = [], completedCount, totalCount } = task;
  const latestId = resultIds.at(-1);

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.latestPage}>
        {latestId ? <PageThumbnail id={latestId} bounds={LATEST_PAGE_BOUNDS} /> : <Spinner />}
      </View>
      <PageStrip drawingIds={resultIds} pendingCount={totalCount - completedCount + 1} />
    </View>
  );
}

interface PageStripProps {
  drawingIds: string[];
  /** The number of empty slots after the pages, as far as they fit. */
  pendingCount?: number;
}

/** Shows the last of `drawingIds`, after a count of those that do not fit. */
export function PageStrip({ drawingIds, pendingCount = 0 }: PageStripProps): ReactElement {
  const styles = useStyles();
  const hiddenCount = drawingIds.length > SLOT_COUNT ? drawingIds.length - SLOT_COUNT + 1 : 0;
  const emptySlotCount = Math.min(pendingCount, Math.max(0, SLOT_COUNT - drawingIds.length));

  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(drawingIds.length, 'drawing')}
      style={styles.strip}
    >
      {hiddenCount > 0 && (
        <View style={[styles.slot, styles.placeholderSlot]}>
          <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
            {photoStrings.formatHiddenCount(hiddenCount)}
          </AppText>
        </View>
      )}
      {drawingIds.slice(hiddenCount).map((id) => (
        <View key={id} style={styles.slot}>
          <PageThumbnail id={id} bounds={SLOT_BOUNDS} />
        </View>
      ))}
      {range(emptySlotCount).map((index) => (
        <View key={index} style={[styles.slot, styles.placeholderSlot]} />
      ))}
    </View>
  );
}

interface PageThumbnailProps {
  id: string;
  bounds: Size;
}

function PageThumbnail({ id, bounds }: PageThumbnailProps): ReactElement | null {
  const drawing = useDrawing(id);
  return drawing ? <DrawingImage drawing={drawing} resolution="thumbnail" bounds={bounds} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md },
  latestPage: { height: LATEST_PAGE_BOUNDS.height, alignItems: 'center', justifyContent: 'center' },
  strip: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  slot: { ...SLOT_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  placeholderSlot: { borderRadius: radii.sm, backgroundColor: colors.surfaceInset },
}));
