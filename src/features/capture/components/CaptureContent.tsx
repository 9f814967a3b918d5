import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { createExactDate, type DrawnDate, DrawnDateSheet } from '@/features/drawings';
import { useImportPhotos } from '@/features/photo-import';
import { useAccess } from '@/features/premium';
import { progressStore } from '@/shared/feedback/progress';
import { useToday } from '@/shared/hooks/useToday';

import { useCameraPermission } from '../hooks/useCameraPermission';
import { useCaptureSession } from '../hooks/useCaptureSession';
import type { CaptureMode } from '../types';
import { getAvailability } from '../utils/getAvailability';
import { CameraPanel } from './CameraPanel';
import { CaptureHeader } from './CaptureHeader';
import { DrawnDateButton } from './DrawnDateButton';
import { FailedShotState } from './FailedShotState';
import { TorchButton } from './TorchButton';
import { UnavailableState } from './UnavailableState';

interface CaptureContentProps {
  artistId: string;
}

/** Owns the session and its settings, which outlive the camera during a Paywall or a failure. */
export function CaptureContent({ artistId }: CaptureContentProps): ReactElement {
  const access = useAccess();
  const today = useToday();
  const isFocused = useIsFocused();
  const importPhotos = useImportPhotos();
  const isImporting = useStore(progressStore, ({ tasks }) => tasks.length > 0);
  const { permission, requestPermission } = useCameraPermission();
  const { session, failedShot, isFinishing, resumeSession, finishSession } =
    useCaptureSession(artistId);
  const [mode, setMode] = useState<CaptureMode>('auto');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [drawnDate, setDrawnDate] = useState<DrawnDate>();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const availability = getAvailability({ access, artistId, permission, hasCameraFailed });

  if (failedShot) {
    return (
      <>
        <CaptureHeader isFinishing={isFinishing} onDone={finishSession} />
        <FailedShotState
          key={failedShot.id}
          shot={failedShot}
          onRetry={resumeSession}
          onCaptureAgain={() => session.removeFailedShot(failedShot)}
        />
      </>
    );
  }

  if (availability !== 'available') {
    return (
      <>
        <CaptureHeader isFinishing={isFinishing} onDone={finishSession} />
        <UnavailableState
          availability={availability}
          onRequestPermission={requestPermission}
          onRequestPremium={resumeSession}
          onRetryCamera={() => setHasCameraFailed(false)}
          onImport={() => importPhotos({ drawnDate })}
        />
      </>
    );
  }

  return (
    <>
      <CaptureHeader
        leading={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        isFinishing={isFinishing}
        onDone={finishSession}
      >
        <DrawnDateButton
          artistId={artistId}
          date={drawnDate ?? createExactDate(today)}
          onPress={() => setIsDateSheetOpen(true)}
        />
      </CaptureHeader>
      {isFocused && (
        <CameraPanel
          session={session}
          artistId={artistId}
          settings={{ mode, isTorchOn, drawnDate }}
          isPaused={isDateSheetOpen || isImporting || isFinishing}
          onModeChange={setMode}
          onImport={() => importPhotos({ drawnDate })}
          onUnavailable={() => setHasCameraFailed(true)}
        />
      )}
      <DrawnDateSheet
        isOpen={isDateSheetOpen && isFocused}
        artistId={artistId}
        isPlural
        initialDate={drawnDate ?? createExactDate(today)}
        onSelect={setDrawnDate}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
}
