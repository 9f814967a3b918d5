import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Avatar, useArtists } from '@/features/artists';
import { createExactDate, type DrawnDate, DrawnDateSheet } from '@/features/drawings';
import { useImportPhotos } from '@/features/photo-import';
import { useAccess } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { useIsTaskRunning } from '@/shared/feedback/progress';
import { useToday } from '@/shared/hooks/appState';
import { captureStrings } from '@/shared/strings/capture';

import { useCameraPermission } from '../hooks/useCamera';
import { useCaptureSession } from '../hooks/useCaptureSession';
import type { CaptureMode, SavedShot } from '../types';
import { getAccessBlocker, getAvailability } from '../utils/getAvailability';
import { isKeptShot, isPendingShot } from '../utils/shots';
import { ArtistSheet } from './ArtistSheet';
import { CameraPanel } from './CameraPanel';
import { CaptureHeader } from './CaptureHeader';
import { DrawnDateButton } from './DrawnDateButton';
import { FailedShotState } from './FailedShotState';
import { HeaderChip } from './HeaderChip';
import { ShotsSheet } from './ShotsSheet';
import { TorchButton } from './TorchButton';
import { UnavailableState } from './UnavailableState';

interface CaptureContentProps {
  artist: Artist;
}

/** Owns the session and its settings, which outlive the camera during a Paywall or a failure. */
export function CaptureContent({ artist }: CaptureContentProps): ReactElement {
  const artistId = artist.id;
  const artists = useArtists() ?? [];
  const access = useAccess();
  const today = useToday();
  const isFocused = useIsFocused();
  const importPhotos = useImportPhotos();
  const isImporting = useIsTaskRunning();
  const { permission, requestPermission } = useCameraPermission();
  const {
    session,
    failedShot,
    pendingRecovery,
    isFinishing,
    recoverShot,
    resumeSession,
    finishSession,
  } = useCaptureSession(artistId);
  const shots = useStore(session.store, (state) => state.shots);
  const keptShots = shots.filter(isKeptShot);
  const [mode, setMode] = useState<CaptureMode>('auto');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [drawnDate, setDrawnDate] = useState<DrawnDate>();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [isArtistSheetOpen, setIsArtistSheetOpen] = useState(false);
  const [reviewedShot, setReviewedShot] = useState<SavedShot>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const availability = getAvailability({
    access,
    artistId,
    permission,
    hasCameraFailed,
    isSaving: shots.some(isPendingShot),
  });
  const isAvailable = availability === 'available';
  const isSheetOpen = isDateSheetOpen || isArtistSheetOpen || reviewedShot !== undefined;
  const defectiveShot = keptShots.findLast(({ defect }) => defect !== null);
  const openShotsSheet = (): void => setReviewedShot(defectiveShot ?? keptShots.at(-1));

  function handleArtistChange(): void {
    session.setRetakeShot(null);
    // An age is relative to one artist's birthday.
    if (drawnDate?.drawnPrecision === 'age') setDrawnDate(undefined);
  }

  if (failedShot) {
    return (
      <>
        <CaptureHeader isFinishing={isFinishing} onDone={finishSession} />
        <FailedShotState
          key={failedShot.id}
          shot={failedShot}
          accessBlocker={access ? getAccessBlocker(access, artistId) : null}
          pendingRecovery={pendingRecovery}
          onRecover={(action) => recoverShot(failedShot, action)}
        />
      </>
    );
  }

  return (
    <>
      <CaptureHeader
        leading={isAvailable && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        isFinishing={isFinishing}
        onDone={finishSession}
      >
        <HeaderChip
          label={artist.name}
          accessibilityLabel={captureStrings.formatArtistLabel(artist.name)}
          avatar={<Avatar artist={artist} size={28} />}
          onPress={artists.length > 1 ? () => setIsArtistSheetOpen(true) : undefined}
        />
        {isAvailable && (
          <DrawnDateButton
            birthday={artist.birthday}
            date={drawnDate ?? createExactDate(today)}
            onPress={() => setIsDateSheetOpen(true)}
          />
        )}
      </CaptureHeader>
      {!isAvailable && (
        <UnavailableState
          availability={availability}
          hasDefectiveShot={defectiveShot !== undefined}
          onRequestPermission={requestPermission}
          onRequestPremium={resumeSession}
          onRetryCamera={() => setHasCameraFailed(false)}
          onImport={() => importPhotos({ drawnDate })}
          onReview={keptShots.length > 0 ? openShotsSheet : undefined}
        />
      )}
      {isAvailable && isFocused && (
        <CameraPanel
          session={session}
          artistId={artistId}
          settings={{ mode, isTorchOn, drawnDate }}
          isPaused={isSheetOpen || isImporting || isFinishing}
          onModeChange={setMode}
          onReview={openShotsSheet}
          onImport={() => importPhotos({ drawnDate })}
          onUnavailable={() => setHasCameraFailed(true)}
        />
      )}
      {reviewedShot && (
        <ShotsSheet
          shots={shots}
          initialShot={reviewedShot}
          onRetake={isAvailable ? session.setRetakeShot : undefined}
          onClosed={() => setReviewedShot(undefined)}
        />
      )}
      <ArtistSheet
        isOpen={isArtistSheetOpen && isFocused}
        artists={artists}
        activeArtistId={artistId}
        onChanged={handleArtistChange}
        onClose={() => setIsArtistSheetOpen(false)}
      />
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
