import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { DrawnDate } from '@/features/drawings';
import { AccessNotice } from '@/features/premium';
import type { CameraFeed } from '@/lib/services/camera';
import { useServices } from '@/lib/services/context';
import { ToolbarButton } from '@/shared/components/Toolbar';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import { useWakeLock } from '@/shared/hooks/useWakeLock';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useStabilization } from '../hooks/useStabilization';
import { type CaptureSession, isPendingShot } from '../services/createCaptureSession';
import type { CaptureMode, SavedShot } from '../types';
import { getCaptureStatus, getHoldProgress, shouldTakeShot } from '../utils/autoCapture';
import type { Stabilization } from '../utils/stabilization';
import { LastShotSheet } from './LastShotSheet';
import { ModeSelector } from './ModeSelector';
import { ShotCounter } from './ShotCounter';
import { ShutterButton } from './ShutterButton';
import { ShutterFlash } from './ShutterFlash';
import { Viewfinder } from './Viewfinder';

/** Below this window height, the buttons get less padding so that the preview is larger. */
const MIN_REGULAR_HEIGHT = 700;

interface CameraPanelProps {
  session: CaptureSession;
  artistId: string;
  settings: { mode: CaptureMode; isTorchOn: boolean; drawnDate: DrawnDate | undefined };
  /** Stops detection and shots while something covers the camera. */
  isPaused: boolean;
  onModeChange: (mode: CaptureMode) => void;
  onImport: () => void;
  onUnavailable: () => void;
}

export function CameraPanel({
  session,
  artistId,
  settings: { mode, isTorchOn, drawnDate },
  isPaused,
  onModeChange,
  onImport,
  onUnavailable,
}: CameraPanelProps): ReactElement {
  const { Preview } = useServices().camera;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isScreenActive = useIsScreenActive();
  const shots = useStore(session.store, (state) => state.shots);
  const lastShot = shots.at(-1);
  const [feed, setFeed] = useState<CameraFeed | null>(null);
  const [reviewedShot, setReviewedShot] = useState<SavedShot | null>(null);
  const activeFeed = isScreenActive && !isPaused && !reviewedShot ? feed : null;

  function takeShot({ sheet }: Stabilization): void {
    if (!activeFeed) return;
    void session.takeShot({ feed: activeFeed, fingerprint: sheet?.fingerprint ?? null, drawnDate });
  }

  const stabilization = useStabilization(activeFeed, (update) => {
    if (shouldTakeShot({ stabilization: update, mode, lastShot })) takeShot(update);
  });
  const status = getCaptureStatus({ stabilization, mode, lastShot });
  useWakeLock(isScreenActive);

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <Viewfinder
        status={status}
        corners={status === 'noFrames' ? undefined : stabilization.sheet?.corners}
        notice={<AccessNotice artistId={artistId} />}
      >
        <Preview isTorchOn={isTorchOn} onReady={setFeed} onUnavailable={onUnavailable} />
        <ShutterFlash isExposing={lastShot?.status === 'exposing'} />
      </Viewfinder>
      <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
        <ModeSelector mode={mode} onChange={onModeChange} />
        <View
          style={[
            isLandscape ? styles.buttonColumn : styles.buttonRow,
            height < MIN_REGULAR_HEIGHT && styles.compactButtons,
          ]}
        >
          <ShotCounter
            savedShots={shots.filter((shot) => shot.status === 'saved')}
            isSaving={shots.some(isPendingShot)}
            onPress={setReviewedShot}
          />
          <ShutterButton
            progress={getHoldProgress({ stabilization, mode, lastShot })}
            disabled={!feed}
            onPress={() => takeShot(stabilization)}
          />
          <ToolbarButton icon={Images} label={commonStrings.import} onPress={onImport} />
        </View>
      </View>
      {reviewedShot && (
        <LastShotSheet
          drawing={reviewedShot.drawing}
          onDiscard={() => session.discardShot(reviewedShot)}
          onClosed={() => setReviewedShot(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingTop: spacing.xs },
  landscapePanel: { flexDirection: 'row', paddingLeft: spacing.lg },
  controls: { alignItems: 'center' },
  landscapeControls: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  buttonRow: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 26,
  },
  buttonColumn: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xl },
  compactButtons: { paddingVertical: spacing.sm },
});
