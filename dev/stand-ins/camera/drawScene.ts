import { applyLampLight } from '@dev/samples/lampLight';

import { fitSize } from '@/shared/utils/imageSize';

import { cameraSwitches } from './cameraSwitches';
import { getAnimationProgress, scene } from './scene';
import { getTableImage } from './sceneImages';

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** A fraction of the view's longer side. */
const DEFOCUS_RADIUS = 0.004;
const SHAKE_AMPLITUDE = 0.004;
const PAPER_ANGLE_RADIANS = 0.045;
/** The paper image's share of the view, including the image's transparent margin. */
const PAPER_COVERAGE = 0.84;
/** Line segments as [startX, startY, endX, endY, width]: the arm, the palm and five fingers. */
const HAND_SEGMENTS = [
  [0.02, 0.2, 0.25, 1.2, 0.24],
  [0, 0.04, 0.01, 0.12, 0.31],
  [-0.1, 0.14, -0.27, -0.02, 0.085],
  [-0.11, -0.02, -0.16, -0.3, 0.072],
  [-0.04, -0.04, -0.06, -0.35, 0.074],
  [0.04, -0.04, 0.04, -0.32, 0.07],
  [0.11, 0, 0.14, -0.23, 0.062],
];

/** Draws what the camera sees at `timeMs`, upright, at the size of the canvas of `context`. */
export function drawScene(context: Context, timeMs: number, isTorchOn: boolean): void {
  const { width, height } = context.canvas;
  // The origin is the view's center, and one unit is its shorter side.
  const unit = Math.min(width, height);
  context.save();
  context.setTransform(unit, 0, 0, unit, width / 2, height / 2);
  applyShake(context, timeMs);
  context.drawImage(getTableImage(), -0.7, -0.7, 1.4, 1.4);

  if (scene.paper && cameraSwitches.getState().scene !== 'no paper') {
    const scale = PAPER_COVERAGE / unit;
    const size = fitSize(scene.paper, { width: width * scale, height: height * scale });
    const left = getPaperOffset(timeMs) - size.width / 2;
    context.rotate(PAPER_ANGLE_RADIANS);
    context.imageSmoothingQuality = 'medium';
    context.drawImage(scene.paper, left, -size.height * 0.54, size.width, size.height);
  }

  const handProgress = getAnimationProgress('handPass', timeMs);
  if (handProgress !== null) drawHand(context, 1 - 2.1 * handProgress);
  if (cameraSwitches.getState().scene === 'resting hand') drawHand(context, 0.1);
  context.restore();
  applyLampLight(context);
  if (cameraSwitches.getState().scene === 'out of focus') applyDefocus(context);

  if (isTorchOn) {
    context.fillStyle = '#fff6e024';
    context.fillRect(0, 0, width, height);
  }
}

export function applyDefocus(context: Context): void {
  const { width, height } = context.canvas;
  context.filter = `blur(${DEFOCUS_RADIUS * Math.max(width, height)}px)`;
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';
}

function applyShake(context: Context, timeMs: number): void {
  const getOffset = (periodMs: number): number =>
    SHAKE_AMPLITUDE * (Math.sin(timeMs / periodMs) + 0.3 * Math.sin((3.7 * timeMs) / periodMs));
  context.translate(getOffset(430), getOffset(570));
  context.rotate(getOffset(790));
}

/** Returns the paper's horizontal distance from the center. */
function getPaperOffset(timeMs: number): number {
  const exitProgress = getAnimationProgress('paperExit', timeMs) ?? 0;
  const entryProgress = getAnimationProgress('paperEntry', timeMs) ?? 1;
  const isMoving = cameraSwitches.getState().scene === 'moving paper';
  // A triangle wave, because a sine wave is nearly still at its peaks.
  const motion = isMoving ? 0.06 * Math.asin(Math.sin(timeMs / 400)) : 0;
  return 1.2 * ((1 - entryProgress) ** 3 - exitProgress ** 2) + motion;
}

function drawHand(context: Context, x: number): void {
  context.strokeStyle = '#dba583';
  context.lineCap = 'round';
  for (const [startX, startY, endX, endY, width] of HAND_SEGMENTS) {
    context.lineWidth = width;
    context.beginPath();
    context.moveTo(x + startX, startY);
    context.lineTo(x + endX, endY);
    context.stroke();
  }
}
