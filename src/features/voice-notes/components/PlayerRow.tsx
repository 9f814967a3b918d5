import { useMutation } from '@tanstack/react-query';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { requestPremium } from '@/features/premium';
import type { VoiceNote } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import type { Confirmation } from '@/lib/services/system';
import { IconButton } from '@/shared/components/IconButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { commonStrings } from '@/shared/strings/common';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { useDeleteVoiceNote } from '../hooks/useDeleteVoiceNote';
import { usePlayback } from '../hooks/usePlayback';
import { formatDuration } from '../utils/formatDuration';
import { TransportRow } from './TransportRow';

const REPLACE_CONFIRMATION: Confirmation = {
  title: voiceNoteStrings.replaceTitle,
  message: voiceNoteStrings.replaceMessage,
  confirmLabel: voiceNoteStrings.replaceConfirm,
  cancelLabel: commonStrings.cancel,
  isDestructive: false,
};

interface PlayerRowProps {
  voiceNote: VoiceNote;
  isEditable: boolean;
  isPremium: boolean;
  onRecordAgain: () => void;
}

export function PlayerRow({
  voiceNote,
  isEditable,
  isPremium,
  onRecordAgain,
}: PlayerRowProps): ReactElement {
  const services = useServices();
  const { drawingId, durationMs } = voiceNote;

  const replaceMutation = useMutation({
    async mutationFn() {
      if (!isPremium && !(await requestPremium('voiceNote'))) return;
      if (await services.system.requestConfirmation(REPLACE_CONFIRMATION)) onRecordAgain();
    },
  });
  const deleteMutation = useDeleteVoiceNote(drawingId);
  const isConfirming = replaceMutation.isPending || deleteMutation.isPending;
  const { isPlaying, positionMs, togglePlayback } = usePlayback(voiceNote, !isConfirming);

  return (
    <TransportRow
      button={{
        icon: isPlaying ? Pause : Play,
        label: isPlaying ? voiceNoteStrings.pauseLabel : voiceNoteStrings.playLabel,
        color: 'textPrimary',
        onPress: togglePlayback,
      }}
      title={voiceNoteStrings.title}
      time={`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
      indicator={<ProgressBar fraction={positionMs / durationMs} />}
    >
      {isEditable && (
        <>
          <IconButton
            icon={Mic}
            label={voiceNoteStrings.recordAgain}
            onPress={() => replaceMutation.mutate()}
          />
          <IconButton
            icon={Trash}
            label={voiceNoteStrings.delete}
            onPress={() => deleteMutation.mutate()}
          />
        </>
      )}
    </TransportRow>
  );
}
