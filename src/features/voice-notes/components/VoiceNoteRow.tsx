import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { canEditArtist, requestPremium, useAccess } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { commonStrings } from '@/shared/strings/common';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';
import { spacing } from '@/shared/theme/tokens';

import { useDeleteVoiceNote } from '../hooks/useDeleteVoiceNote';
import { useRecording } from '../hooks/useRecording';
import { useVoiceNote } from '../hooks/useVoiceNote';
import { PlayerRow } from './PlayerRow';
import { PromptRow } from './PromptRow';
import { RecorderRow } from './RecorderRow';
import { RowFrame } from './RowFrame';

interface VoiceNoteRowProps {
  /** Use its id as the `key`, so that a recording ends and is saved when the drawing changes. */
  drawing: Drawing;
  /** Starts recording on mount, with Premium and if the drawing has no voice note. */
  autoRecord: boolean;
}

export function VoiceNoteRow({ drawing, autoRecord }: VoiceNoteRowProps): ReactElement | null {
  const access = useAccess();
  const { status, voiceNote } = useVoiceNote(drawing.voiceNoteId);
  const recording = useRecording(drawing.id);

  const handleMount = useEffectEvent(() => {
    if (autoRecord && access?.isPremium && status === 'absent') recording.startRecording();
  });
  useEffect(() => handleMount(), []);

  if (recording.progress) {
    return (
      <RecorderRow
        progress={recording.progress}
        onStop={() => recording.endRecording('stopped')}
        onCancel={voiceNote && (() => recording.endRecording('cancelled'))}
      />
    );
  }
  if (!access || status === 'loading') return <RowFrame />;

  const isEditable = canEditArtist(access, drawing.artistId);
  if (voiceNote) {
    return (
      <View style={styles.rows}>
        <PlayerRow
          key={voiceNote.id}
          voiceNote={voiceNote}
          isEditable={isEditable}
          isPremium={access.isPremium}
          onRecordAgain={recording.startRecording}
        />
        {recording.isMicrophoneDenied && <MicrophoneDeniedRow />}
      </View>
    );
  }
  if (status === 'pending') return <PendingRow drawingId={drawing.id} isEditable={isEditable} />;
  if (!isEditable) return null;
  if (!access.isPremium) {
    return (
      <PromptRow
        icon={Mic}
        title={voiceNoteStrings.title}
        message={voiceNoteStrings.lockedHint}
        trailingIcon={Lock}
        onPress={() => requestPremium('voiceNote')}
      />
    );
  }
  if (recording.isMicrophoneDenied) return <MicrophoneDeniedRow />;
  return (
    <PromptRow
      icon={Mic}
      title={voiceNoteStrings.record}
      message={voiceNoteStrings.recordHint}
      onPress={recording.startRecording}
    />
  );
}

interface PendingRowProps {
  drawingId: string;
  isEditable: boolean;
}

/** Audio that never arrives, as from a lost device, must not prevent a new recording. */
function PendingRow({ drawingId, isEditable }: PendingRowProps): ReactElement {
  const deleteMutation = useDeleteVoiceNote(drawingId);

  return (
    <PromptRow
      icon={CloudDownload}
      title={voiceNoteStrings.title}
      message={voiceNoteStrings.pending}
      actionLabel={isEditable ? voiceNoteStrings.delete : undefined}
      onPress={isEditable ? deleteMutation.mutate : undefined}
    />
  );
}

function MicrophoneDeniedRow(): ReactElement {
  const { system } = useServices();

  return (
    <PromptRow
      icon={MicOff}
      title={voiceNoteStrings.deniedTitle}
      message={voiceNoteStrings.deniedMessage}
      actionLabel={commonStrings.openSettings}
      onPress={system.openAppSettings}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
