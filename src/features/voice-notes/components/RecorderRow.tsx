import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { formatDuration, voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { MAX_DURATION_MS, type RecordingProgress } from '../services/recordAudio';
import { LevelMeter } from './LevelMeter';
import { RowFrame, RowIcon, RowTime } from './RowFrame';

interface RecorderRowProps {
  progress: RecordingProgress;
  onStop: () => void;
  onCancel?: () => void;
}

export function RecorderRow({ progress, onStop, onCancel }: RecorderRowProps): ReactElement {
  const remainingTime = formatDuration(MAX_DURATION_MS - progress.durationMs);

  return (
    <RowFrame
      action={
        onCancel && (
          <IconButton icon={X} label={voiceNoteStrings.cancelRecording} onPress={onCancel} />
        )
      }
    >
      <Touchable aria-label={voiceNoteStrings.stopRecording} onPress={onStop}>
        <RowIcon icon={Square} fill="destructive" />
      </Touchable>
      <LevelMeter levels={progress.levels} />
      <RowTime>{voiceNoteStrings.formatRemainingTime(remainingTime)}</RowTime>
    </RowFrame>
  );
}
