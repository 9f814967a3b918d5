import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArtist } from '@/features/artists';
import { DrawingImage, formatDrawnAge } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { exportStrings } from '@/shared/strings/export';
import { shadows, spacing } from '@/shared/theme/tokens';
import { fitSize } from '@/shared/utils/fitSize';

import { useShareCard } from '../hooks/useShareCard';
import { useShareDrawings } from '../hooks/useShareDrawings';
import { PreviewOption } from './PreviewOption';
import { CARD_SIZE, ShareCard } from './ShareCard';

interface SharePageSheetProps {
  /** The sheet does not open while `drawing.imagePath` is null. */
  drawing: Drawing;
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because sharing starts when the sheet has closed. */
export function SharePageSheet({
  drawing,
  isOpen,
  onClose,
}: SharePageSheetProps): ReactElement | null {
  const artist = useArtist(drawing.artistId);
  const shareDrawings = useShareDrawings();
  const { shareAsCard, captureHandlers } = useShareCard(drawing.id);
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);

  const { imagePath, thumbPath } = drawing;
  if (!artist || imagePath === null || thumbPath === null) return null;
  const hasAge = formatDrawnAge(drawing, artist.birthday) !== null;

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        title={exportStrings.sharePageTitle}
        onDismiss={onClose}
        onClosed={handleClosed}
      >
        <View style={styles.options}>
          <PreviewOption
            title={exportStrings.plainImage}
            subtitle={exportStrings.plainImageHint}
            renderPreview={(bounds) => (
              <DrawingImage drawing={drawing} resolution="thumbnail" bounds={bounds} />
            )}
            onPress={() => closeAndRun(() => shareDrawings([drawing.id]))}
          />
          <PreviewOption
            title={exportStrings.card}
            subtitle={exportStrings.formatCardHint(hasAge)}
            renderPreview={(bounds) => (
              <View style={styles.cardPreview}>
                <ShareCard
                  drawing={drawing}
                  artist={artist}
                  width={fitSize(CARD_SIZE, bounds).width}
                  imagePath={thumbPath}
                />
              </View>
            )}
            onPress={() => closeAndRun(shareAsCard)}
          />
        </View>
      </BottomSheet>
      {captureHandlers && (
        <View aria-hidden style={styles.offscreen}>
          <ShareCard
            drawing={drawing}
            artist={artist}
            width={CARD_SIZE.width}
            imagePath={imagePath}
            {...captureHandlers}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md },
  cardPreview: { boxShadow: shadows.image },
  offscreen: { position: 'absolute', top: 0, left: -2 * CARD_SIZE.width },
});
