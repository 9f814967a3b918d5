import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { usePlayback, useVoiceNote } from '@/features/voice-notes';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

export const LARGE_BUTTON_SIZE = 76;

interface VoiceNoteButtonProps {
  voiceNoteId: string;
  /** The slideshow plays the voice note itself, so the button then stops the slideshow. */
  isSlideshowOn: boolean;
  onStopSlideshow: () => void;
}

export function VoiceNoteButton({
  voiceNoteId,
  isSlideshowOn,
  onStopSlideshow,
}: VoiceNoteButtonProps): ReactElement | null {
  const styles = useStyles();
  const { voiceNote } = useVoiceNote(voiceNoteId);
  const playback = usePlayback(voiceNote, !isSlideshowOn);
  const isPlaying = isSlideshowOn || playback.isPlaying;

  if (!voiceNote) return null;

  return (
    <Touchable
      aria-label={isPlaying ? voiceNoteStrings.pauseLabel : voiceNoteStrings.playLabel}
      onPress={isSlideshowOn ? onStopSlideshow : playback.togglePlayback}
      style={styles.button}
    >
      <Icon
        icon={isPlaying ? Pause : Play}
        size={32}
        color="textOnHighlight"
        fill="textOnHighlight"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: LARGE_BUTTON_SIZE,
    height: LARGE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
