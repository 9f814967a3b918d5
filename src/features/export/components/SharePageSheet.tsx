import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useArtist } from '@/features/artists';
import { DrawingImage } from '@/features/drawings';
import { useVoiceNote } from '@/features/voice-notes';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { ListItem } from '@/shared/components/ListItem';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { exportStrings } from '@/shared/strings/export';
import { spacing } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/useColors';
import type { Size } from '@/shared/types/geometry';

import { CardPreview } from '../card/CardPreview';
import { DrawingCard } from '../card/DrawingCard';
import type { CaptureCard } from '../card/useCardCapture';
import { sharePage } from '../services/sharePage';
import type { ExportImage } from '../types';
import { PreviewArea } from './PreviewArea';
import { SharePreviewSheet } from './SharePreviewSheet';

interface SharePageSheetProps {
  drawing: Drawing;
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because sharing starts when the sheet has closed. */
export function SharePageSheet({ drawing, isOpen, onClose }: SharePageSheetProps): ReactElement {
  const services = useServices();
  const colors = useColors();
  const artist = useArtist(drawing.artistId);
  const { voiceNote } = useVoiceNote(drawing.voiceNoteId);
  const [format, setFormat] = useState<'card' | 'image'>('card');
  const [includesVoiceNote, setIncludesVoiceNote] = useState(true);

  function handleShare(captureCard: CaptureCard): Promise<void> {
    const captureDrawingCard = (image: ExportImage): Promise<string> =>
      captureCard(<DrawingCard drawing={image.drawing} artist={image.artist} />, [drawing.id]);
    return sharePage(services, drawing.id, {
      captureCard: format === 'card' ? captureDrawingCard : undefined,
      voiceNote: includesVoiceNote ? voiceNote : undefined,
    });
  }

  function renderPreview(bounds: Size): ReactElement {
    return format === 'card' ? (
      <CardPreview bounds={bounds}>
        <DrawingCard drawing={drawing} artist={artist} />
      </CardPreview>
    ) : (
      <DrawingImage drawing={drawing} resolution="full" bounds={bounds} />
    );
  }

  return (
    <SharePreviewSheet
      isOpen={isOpen}
      title={exportStrings.sharePageTitle}
      onClose={onClose}
      onShare={handleShare}
    >
      <SegmentedControl labels={exportStrings.shareFormats} value={format} onChange={setFormat} />
      <PreviewArea renderPreview={renderPreview} />
      {voiceNote && (
        <View style={styles.voiceNote}>
          <ListItem
            icon={AudioLines}
            title={exportStrings.includeVoiceNote}
            hasSeparator={false}
            trailing={
              <Switch
                accessibilityLabel={exportStrings.includeVoiceNote}
                value={includesVoiceNote}
                trackColor={{ true: colors.controlActive, false: colors.separator }}
                onValueChange={setIncludesVoiceNote}
                style={styles.switch}
              />
            }
          />
        </View>
      )}
    </SharePreviewSheet>
  );
}

const styles = StyleSheet.create({
  voiceNote: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  switch: { alignSelf: 'center' },
});
