import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { DrawnDate } from '@/features/drawings';
import { AccessNotice } from '@/features/premium';
import type { CameraFeed } from '@/lib/services/camera';
import { useServices } from '@/lib/services/context';
import { ToolbarButton } from '@/shared/components/Toolbar';
import { useIsScreenActive } from '@/shared/hooks/appState';
import { useWakeLock } from '@/shared/hooks/useWakeLock';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useCameraState } from '../hooks/useCamera';
import { useHintAction } from '../hooks/useHintAction';
import { useStabilization } from '../hooks/useStabilization';
import type { CaptureSession } from '../services/createCaptureSession';
import type { CaptureMode } from '../types';
import { getCaptureStatus, getHoldProgress, needsShot, shouldTakeShot } from '../utils/autoCapture';
import { getReferenceShot, isKeptShot, isPendingShot } from '../utils/shots';
import type { Stabilization } from '../utils/stabilization';
import { ModeSelector } from './ModeSelector';
import { ShotCounter } from './ShotCounter';
import { ShutterButton } from './ShutterButton';
import { ShutterFlash } from './ShutterFlash';
import { StatusHint } from './StatusHint';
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
  onReview: () => void;
  onImport: () => void;
  onUnavailable: () => void;
}

export function CameraPanel({
  session,
  artistId,
  settings: { mode, isTorchOn, drawnDate },
  isPaused,
  onModeChange,
  onReview,
  onImport,
  onUnavailable,
}: CameraPanelProps): ReactElement {
  const { Preview } = useServices().camera;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isScreenActive = useIsScreenActive();
  const sessionState = useStore(session.store);
  const { shots } = sessionState;
  const [feed, setFeed] = useState<CameraFeed | null>(null);
  const cameraState = useCameraState(feed);
  const isRunning = cameraState === 'running';
  const activeFeed = isRunning && isScreenActive && !isPaused ? feed : null;

  function takeShot({ paper }: Stabilization): void {
    if (activeFeed) void session.takeShot({ feed: activeFeed, paper, artistId, drawnDate });
  }

  const stabilization = useStabilization(session, activeFeed, (update) => {
    if (mode === 'auto' && shouldTakeShot(update)) takeShot(update);
  });
  const status = getCaptureStatus(stabilization, mode, getReferenceShot(sessionState));
  const isShotNeeded = needsShot(stabilization);
  const hintAction = useHintAction(session, isShotNeeded);
  useWakeLock(isScreenActive);

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <Viewfinder
        corners={status === 'noFrames' ? undefined : stabilization.paper?.corners}
        isShotNeeded={isShotNeeded}
        interruption={isRunning ? undefined : cameraState}
        notice={<AccessNotice artistId={artistId} />}
        hint={<StatusHint status={status} action={hintAction} />}
      >
        <Preview isTorchOn={isTorchOn} onReady={setFeed} onUnavailable={onUnavailable} />
        <ShutterFlash isExposing={shots.at(-1)?.status === 'exposing'} />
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
            keptShots={shots.filter(isKeptShot)}
            isSaving={shots.some(isPendingShot)}
            onPress={onReview}
          />
          <ShutterButton
            progress={mode === 'auto' ? getHoldProgress(stabilization) : 0}
            disabled={!feed || !isRunning}
            onPress={() => takeShot(stabilization)}
          />
          <ToolbarButton icon={Images} label={commonStrings.import} onPress={onImport} />
        </View>
      </View>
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
