import { useMutation } from '@tanstack/react-query';
import { minBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { openPage } from '@/features/drawings';
import { assertCanAddDrawing, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { navigateBack } from '@/shared/utils/navigation';

import { type CaptureSession, createCaptureSession } from '../services/createCaptureSession';
import type { FailedShot, Shot } from '../types';

interface CaptureSessionControls {
  session: CaptureSession;
  failedShot: FailedShot | undefined;
  isFinishing: boolean;
  /** Opens the Paywall if no drawing can be added. If one can, saves the failed shots again. */
  resumeSession: () => Promise<void>;
  /** Waits for pending saves, then opens the first new page unless one of them has failed. */
  finishSession: () => void;
}

export function useCaptureSession(artistId: string): CaptureSessionControls {
  const services = useServices();
  const checkAccess = useAccessGuard();
  const [session] = useState(() => createCaptureSession(services, artistId));
  const shots = useStore(session.store, (state) => state.shots);
  const savedCount = shots.filter(({ status }) => status === 'saved').length;
  const failedShot = shots.find((shot) => shot.status === 'failed');
  const finishMutation = useMutation({ mutationFn: session.waitForShots });
  const isFinishing = !finishMutation.isIdle;

  async function resumeSession(): Promise<void> {
    const canAddDrawing = await checkAccess((access) => assertCanAddDrawing(access, artistId));
    if (canAddDrawing) await session.retryFailedShots();
  }

  function finishSession(): void {
    finishMutation.mutate(undefined, {
      onSuccess(settledShots) {
        const hasUnseenFailure =
          !failedShot && settledShots.some(({ status }) => status === 'failed');
        if (hasUnseenFailure) finishMutation.reset();
        else openFirstPage(settledShots);
      },
    });
  }

  // Runs when the screen opens and after each commit, either of which can be at the free limit.
  const handleSavedCountChange = useEffectEvent(() => {
    if (!isFinishing) void resumeSession();
  });
  useEffect(() => handleSavedCountChange(), [savedCount]);

  useEffect(() => () => void session.closeSession(), [session]);

  return { session, failedShot, isFinishing, resumeSession, finishSession };
}

function openFirstPage(shots: Shot[]): void {
  const savedShots = shots.filter((shot) => shot.status === 'saved');
  const firstShot = minBy(savedShots, ({ drawing }) => drawing.position);
  if (firstShot) openPage(firstShot.drawing.id);
  else navigateBack();
}
