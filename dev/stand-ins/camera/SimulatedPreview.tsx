import { permissionSwitches } from '@dev/stand-ins/system/permissions';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { CameraPreviewProps } from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';

import { cameraSwitches } from './cameraSwitches';
import { createSimulatedFeed, getImageSize, getPreviewRotation } from './createSimulatedFeed';
import { drawScene } from './drawScene';
import { ensurePaper } from './scene';

const PREVIEW_MAX_DIMENSION = 720;
const MIN_FRAME_INTERVAL_MS = 33;
/** The app shares this thread, so a slow computer gets fewer frames instead of a blocked app. */
const IDLE_TO_DRAW_TIME_RATIO = 5;

interface SimulatedPreviewProps extends CameraPreviewProps {
  files: FileStore;
}

export function SimulatedPreview({
  files,
  isTorchOn,
  onReady,
  onUnavailable,
}: SimulatedPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isGranted = useStore(permissionSwitches, ({ camera }) => camera === 'granted');
  const isAvailable = useStore(cameraSwitches, ({ fault }) => isGranted && fault !== 'unavailable');
  const handleReady = useEffectEvent(onReady);
  const handleUnavailable = useEffectEvent(onUnavailable);
  const drawCurrentScene = useEffectEvent((context: Parameters<typeof drawScene>[0]) =>
    drawScene(context, performance.now(), isTorchOn),
  );

  useEffect(() => {
    if (!isAvailable) return handleUnavailable();
    const canvas = canvasRef.current!;
    let timer: number;
    let timestampMs: number;

    function drawPreview(): void {
      timestampMs = performance.now();
      Object.assign(canvas, getImageSize(PREVIEW_MAX_DIMENSION, getPreviewRotation()));
      const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
      drawCurrentScene(context);
      // Reading a pixel completes the deferred drawing.
      context.getImageData(0, 0, 1, 1);
      const idleTimeMs = (performance.now() - timestampMs) * IDLE_TO_DRAW_TIME_RATIO;
      timer = window.setTimeout(drawPreview, Math.max(MIN_FRAME_INTERVAL_MS, idleTimeMs));
    }

    drawPreview();
    void ensurePaper();
    handleReady(
      createSimulatedFeed(
        files,
        canvas,
        () => timestampMs,
        (context) => drawCurrentScene(context),
      ),
    );
    return () => clearTimeout(timer);
  }, [files, isAvailable]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
