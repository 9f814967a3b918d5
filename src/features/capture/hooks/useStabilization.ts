import { useEffect, useEffectEvent, useState } from 'react';

import type { CameraFeed } from '@/lib/services/camera';
import { useServices } from '@/lib/services/context';

import type { CaptureSession } from '../services/createCaptureSession';
import { watchFrames } from '../services/watchFrames';
import { getReferenceShot } from '../utils/shots';
import { INITIAL_STABILIZATION, type Stabilization } from '../utils/stabilization';

/** Tracks the paper in `feed`. A null `feed` pauses tracking, which then starts from zero. */
export function useStabilization(
  session: CaptureSession,
  feed: CameraFeed | null,
  onUpdate: (stabilization: Stabilization) => void,
): Stabilization {
  const services = useServices();
  const [stabilization, setStabilization] = useState(INITIAL_STABILIZATION);

  const handleUpdate = useEffectEvent((nextStabilization: Stabilization) => {
    setStabilization(nextStabilization);
    onUpdate(nextStabilization);
  });

  useEffect(() => {
    if (!feed) return;
    const controller = new AbortController();
    void watchFrames(services, feed, controller.signal, {
      getReference: () => getReferenceShot(session.store.getState()),
      onUpdate: (update) => handleUpdate(update),
    });
    return () => {
      controller.abort();
      setStabilization(INITIAL_STABILIZATION);
    };
  }, [services, session, feed]);

  return stabilization;
}
