import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { showToast } from '@/shared/feedback/toast';
import { formatDuration, voiceNoteStrings } from '@/shared/strings/voiceNotes';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { usePlayback } from '../hooks/usePlayback';
import { useVoiceNote } from '../hooks/useVoiceNote';
import { RowTime } from './RowFrame';

interface ListenButtonProps {
  drawing: Drawing;
  /** Playback stops when this turns false. */
  isActive: boolean;
}

export function ListenButton({ drawing, isActive }: ListenButtonProps): ReactElement | null {
  const { voiceNoteId } = drawing;
  if (voiceNoteId === null) return null;
  return <PlaybackButton key={voiceNoteId} voiceNoteId={voiceNoteId} isActive={isActive} />;
}

interface PlaybackButtonProps {
  voiceNoteId: string;
  isActive: boolean;
}

function PlaybackButton({ voiceNoteId, isActive }: PlaybackButtonProps): ReactElement | null {
  const styles = useStyles();
  const { status, voiceNote } = useVoiceNote(voiceNoteId);
  const { isPlaying, positionMs, togglePlayback } = usePlayback(
    voiceNote,
    isActive && status !== 'pending',
  );

  if (status === 'absent') return null;

  return (
    <Touchable
      aria-label={isPlaying ? voiceNoteStrings.pause : voiceNoteStrings.listen}
      onPress={status === 'pending' ? () => showToast(voiceNoteStrings.pending) : togglePlayback}
      style={styles.button}
    >
      {status === 'pending' ? (
        <Icon icon={CloudDownload} size={sizes.smallIcon} />
      ) : (
        <Icon icon={isPlaying ? Pause : Play} size={14} fill="textPrimary" />
      )}
      <AppText weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
        {isPlaying ? voiceNoteStrings.pause : voiceNoteStrings.listen}
      </AppText>
      {voiceNote && <RowTime>{formatDuration(voiceNote.durationMs - positionMs)}</RowTime>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
}));
