import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { usePlayback, useVoiceNote } from '@/features/voice-notes';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { LargeButton } from './LargeButton';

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
  const { voiceNote } = useVoiceNote(voiceNoteId);
  const playback = usePlayback(voiceNote, !isSlideshowOn);
  const isPlaying = isSlideshowOn || playback.isPlaying;

  if (!voiceNote) return null;

  return (
    <LargeButton
      isFilled
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? voiceNoteStrings.pauseLabel : voiceNoteStrings.playLabel}
      onPress={isSlideshowOn ? onStopSlideshow : playback.togglePlayback}
    />
  );
}
