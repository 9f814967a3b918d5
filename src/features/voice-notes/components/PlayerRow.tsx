import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestPremium } from '@/features/premium';
import type { VoiceNote } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import type { Confirmation } from '@/lib/services/system';
import { IconButton } from '@/shared/components/IconButton';
import { Menu, type MenuItem } from '@/shared/components/Menu';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Touchable } from '@/shared/components/Touchable';
import { commonStrings } from '@/shared/strings/common';
import { formatDuration, voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { useDeleteVoiceNote } from '../hooks/useDeleteVoiceNote';
import { usePlayback } from '../hooks/usePlayback';
import { RowFrame, RowIcon, RowTime } from './RowFrame';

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

  const menuItems: MenuItem[] = [
    { icon: Mic, title: voiceNoteStrings.recordAgain, onPress: replaceMutation.mutate },
    {
      icon: Trash,
      title: voiceNoteStrings.delete,
      color: 'destructive',
      onPress: deleteMutation.mutate,
    },
  ];

  return (
    <RowFrame
      action={
        isEditable && (
          <Menu
            title={voiceNoteStrings.title}
            items={menuItems}
            renderButton={(openMenu) => (
              <IconButton icon={Ellipsis} label={voiceNoteStrings.options} onPress={openMenu} />
            )}
          />
        )
      }
    >
      <Touchable
        aria-label={isPlaying ? voiceNoteStrings.pauseLabel : voiceNoteStrings.playLabel}
        onPress={togglePlayback}
      >
        <RowIcon icon={isPlaying ? Pause : Play} fill="textPrimary" />
      </Touchable>
      <View style={styles.progress}>
        <ProgressBar fraction={positionMs / durationMs} />
      </View>
      <RowTime>{formatDuration(durationMs - positionMs)}</RowTime>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
