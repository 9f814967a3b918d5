import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/IconButton';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { MAX_DURATION_MS, type RecordingProgress } from '../services/recordAudio';
import { formatDuration } from '../utils/formatDuration';
import { LevelMeter } from './LevelMeter';
import { TransportRow } from './TransportRow';

interface RecorderRowProps {
  progress: RecordingProgress;
  onStop: () => void;
  onCancel?: () => void;
}

export function RecorderRow({ progress, onStop, onCancel }: RecorderRowProps): ReactElement {
  const remainingTime = formatDuration(MAX_DURATION_MS - progress.durationMs);

  return (
    <TransportRow
      button={{
        icon: Square,
        label: voiceNoteStrings.stopRecording,
        color: 'destructive',
        onPress: onStop,
      }}
      title={voiceNoteStrings.recording}
      time={voiceNoteStrings.formatRemainingTime(remainingTime)}
      indicator={<LevelMeter levels={progress.levels} />}
    >
      {onCancel && (
        <IconButton icon={X} label={voiceNoteStrings.cancelRecording} onPress={onCancel} />
      )}
    </TransportRow>
  );
}
