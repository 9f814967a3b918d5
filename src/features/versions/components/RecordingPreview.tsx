import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VoiceNote } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Touchable } from '@/shared/components/Touchable';
import { versionStrings } from '@/shared/strings/versions';
import { formatDuration } from '@/shared/strings/voiceNotes';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import type { PreviewPlayback } from '../hooks/usePreviewPlayback';

interface RecordingPreviewProps {
  voiceNote: VoiceNote;
  playback: PreviewPlayback;
}

export function RecordingPreview({ voiceNote, playback }: RecordingPreviewProps): ReactElement {
  const styles = useStyles();
  const { durationMs } = voiceNote;
  const isPlaying = playback.playingId === voiceNote.id;
  const positionMs = isPlaying ? Math.min(playback.positionMs, durationMs) : 0;

  return (
    <Touchable
      aria-label={isPlaying ? versionStrings.stopLabel : versionStrings.playLabel}
      onPress={() => playback.togglePlayback(voiceNote)}
      style={styles.player}
    >
      <Icon icon={isPlaying ? Square : Play} size={sizes.smallIcon} fill="textPrimary" />
      <View style={styles.progress}>
        <ProgressBar fraction={positionMs / durationMs} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {formatDuration(durationMs - positionMs)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
