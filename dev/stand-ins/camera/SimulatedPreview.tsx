import { permissionSwitches } from '@dev/stand-ins/system/permissions';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import type { CameraPreviewProps } from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';

import { cameraSwitches } from './cameraSwitches';
import { createSimulatedFeed, getImageSize, getPreviewRotation } from './createSimulatedFeed';
import { drawScene } from './drawScene';
import { ensureSheet } from './scene';

const PREVIEW_MAX_DIMENSION = 720;
const PREVIEW_FRAME_INTERVAL_MS = 40;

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

    function drawPreview(): void {
      Object.assign(canvas, getImageSize(PREVIEW_MAX_DIMENSION, getPreviewRotation()));
      drawCurrentScene(canvas.getContext('2d', { alpha: false, willReadFrequently: true })!);
    }

    drawPreview();
    void ensureSheet();
    handleReady(createSimulatedFeed(files, canvas, (context) => drawCurrentScene(context)));
    const timer = setInterval(drawPreview, PREVIEW_FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [files, isAvailable]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
