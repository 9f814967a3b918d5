import AudioLines from 'lucide-react-native/icons/audio-lines';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/features/drawings';
import type { Artist, Drawing, VoiceNote } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchItem } from '@/shared/components/SwitchItem';
import { exportStrings } from '@/shared/strings/export';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';

import { CardPreview } from '../card/CardPreview';
import { DrawingCard } from '../card/DrawingCard';
import type { CaptureCard } from '../card/useCardCapture';
import { sharePage } from '../services/sharePage';
import type { ExportImage } from '../types';
import { PreviewArea } from './PreviewArea';
import type { RenderShareButton } from './SharePreviewSheet';

interface SharePageFormProps {
  drawing: Drawing;
  artist: Artist | null | undefined;
  voiceNote: VoiceNote | undefined;
  renderShareButton: RenderShareButton;
}

export function SharePageForm({
  drawing,
  artist,
  voiceNote,
  renderShareButton,
}: SharePageFormProps): ReactElement {
  const services = useServices();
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
    <>
      <SegmentedControl labels={exportStrings.shareFormats} value={format} onChange={setFormat} />
      <PreviewArea renderPreview={renderPreview} />
      {voiceNote && (
        <View style={styles.voiceNote}>
          <SwitchItem
            icon={AudioLines}
            title={exportStrings.includeVoiceNote}
            hasSeparator={false}
            value={includesVoiceNote}
            onChange={setIncludesVoiceNote}
          />
        </View>
      )}
      {renderShareButton(handleShare)}
    </>
  );
}

const styles = StyleSheet.create({
  voiceNote: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
