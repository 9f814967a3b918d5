import { useMutation } from '@tanstack/react-query';
import { minBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { openPage } from '@/features/drawings';
import { assertCanAddDrawing, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';
import { navigateBack } from '@/shared/utils/navigation';

import { type CaptureSession, createCaptureSession } from '../services/createCaptureSession';
import type { FailedShot, Shot } from '../types';
import { isKeptShot } from '../utils/shots';

/** Longer than a double tap, whose second tap would otherwise reach the camera's controls. */
const MIN_RECOVERY_DURATION_MS = 600;

export type RecoveryAction = 'saveAgain' | 'captureAgain';

interface CaptureSessionControls {
  session: CaptureSession;
  /** The failure to show. It stays set until its recovery has ended. */
  failedShot: FailedShot | undefined;
  pendingRecovery: RecoveryAction | undefined;
  isFinishing: boolean;
  recoverShot: (shot: FailedShot, action: RecoveryAction) => void;
  /** Opens the Paywall if no drawing can be added. If one can, saves the failed shots again. */
  resumeSession: () => Promise<void>;
  /** Waits for pending saves, then opens the first new page unless one of them has failed. */
  finishSession: () => void;
}

export function useCaptureSession(artistId: string): CaptureSessionControls {
  const services = useServices();
  const checkAccess = useAccessGuard();
  const [session] = useState(() => createCaptureSession(services));
  const shots = useStore(session.store, (state) => state.shots);
  const savedCount = shots.filter(({ status }) => status === 'saved').length;
  const finishMutation = useMutation({ mutationFn: session.waitForShots });
  const isFinishing = !finishMutation.isIdle;

  async function resumeSession(): Promise<void> {
    const canAddDrawing = await checkAccess((access) => assertCanAddDrawing(access, artistId));
    if (canAddDrawing) await session.retryFailedShots();
  }

  const recoveryMutation = useMutation({
    mutationFn: ({ shot, action }: { shot: FailedShot; action: RecoveryAction }) =>
      Promise.all([
        action === 'saveAgain' ? resumeSession() : session.removeFailedShot(shot),
        delay(MIN_RECOVERY_DURATION_MS),
      ]),
  });
  const recovery = recoveryMutation.isPending ? recoveryMutation.variables : undefined;
  const failedShot = recovery?.shot ?? shots.find((shot) => shot.status === 'failed');

  function finishSession(): void {
    finishMutation.mutate(undefined, {
      onSuccess(settledShots) {
        const hasUnseenFailure =
          !failedShot && settledShots.some(({ status }) => status === 'failed');
        if (hasUnseenFailure) finishMutation.reset();
        else openFirstPage(settledShots, artistId);
      },
    });
  }

  // Runs when the screen opens and after each commit, either of which can be at the free limit.
  const handleSavedCountChange = useEffectEvent(() => {
    if (!isFinishing) void resumeSession();
  });
  useEffect(() => handleSavedCountChange(), [savedCount]);

  useEffect(() => {
    const refreshDrawings = (): void => void session.refreshDrawings().catch(presentError);
    refreshDrawings();
    return services.database.subscribeToChanges((changes) => {
      if (changes.some(({ table }) => table === 'drawings')) refreshDrawings();
    });
  }, [services, session]);

  useEffect(() => () => void session.closeSession(), [session]);

  return {
    session,
    failedShot,
    pendingRecovery: recovery?.action,
    isFinishing,
    recoverShot: (shot, action) => recoveryMutation.mutate({ shot, action }),
    resumeSession,
    finishSession,
  };
}

function openFirstPage(shots: Shot[], artistId: string): void {
  const artistShots = shots
    .filter(isKeptShot)
    .filter(({ drawing }) => drawing.artistId === artistId);
  const firstShot = minBy(artistShots, ({ drawing }) => drawing.position);
  if (firstShot) openPage(firstShot.drawing.id);
  else navigateBack();
}
