import { range } from 'es-toolkit';
import sharp from 'sharp';

import { createNodeImageJobs } from '@dev/stand-ins/opencv/nodeImageJobs';
import { createMemoryFileStore } from '@dev/testing/memoryFileStore';
import { analyzeFrame, type FrameAnalysis } from '@/features/scanner';
import { FRAME_MAX_DIMENSION } from '@/lib/services/camera';

import { createFrame } from './createFrame';
import { A4_SIZE, drawStroke, WHITE_PAPER, WOOD_TABLE } from './layers';
import { renderScene, type Scene, type SceneOptions } from './renderScene';

export const FLOWER_PATH =
  'M0 30V-35m-8 -8a8 8 0 1 0 16 0a8 8 0 1 0 0 -16a8 8 0 1 0 -16 0a8 8 0 1 0 0 16M0 5q20 -20 18 0z';
export const PERSON_PATH = 'M-18 30L0 0L18 30M0 0V-45a15 15 0 1 0 -0.1 0M-25 -35L0 -28L25 -37';

export const WORKSHEET =
  WHITE_PAPER +
  drawStroke('M-70 -125H70', '#111', 6) +
  drawStroke('M-85 -105H85V40H-85ZM-85 60H85M-85 80H85M-85 100H85M-85 120H85', '#222', 1);

export const LINED_PAPER =
  WHITE_PAPER +
  range(-120, 140, 8)
    .map((y) => drawStroke(`M-105 ${y}H105`, '#9ab4dc', 0.4))
    .join('');

export const GRAPH_PAPER =
  LINED_PAPER +
  range(-100, 105, 8)
    .map((x) => drawStroke(`M${x} -148V148`, '#9ab4dc', 0.4))
    .join('');

/** Draws a hand whose arm crosses the bottom side of A4 paper. */
export function drawHand(skinColor: string): string {
  const fingers = drawStroke('M8 70V0M25 70V-8M42 70V-4M58 70V8', skinColor, 14);
  const palm = `<ellipse cx="34" cy="80" rx="38" ry="45" fill="${skinColor}"/>`;
  return fingers + palm + drawStroke('M36 100L50 400', skinColor, 50);
}

interface ViewOptions extends Omit<SceneOptions, 'layers' | 'paperSize'> {
  /** Multiplies the brightness. */
  exposure?: number;
  /** The standard deviation of the defocus, in pixels of the 1280 px photo. */
  blurSigma?: number;
}

/** Renders a photo of the A4 `paper` layer on a table. */
export async function renderPaperScene(
  paper: string,
  { exposure = 1, blurSigma, ...cameraOptions }: ViewOptions = {},
): Promise<Scene> {
  const layers = [WOOD_TABLE, paper];
  const scene = await renderScene({ layers, paperSize: A4_SIZE, ...cameraOptions });
  const image = sharp(scene.jpeg).linear(exposure);
  return { ...scene, jpeg: await (blurSigma ? image.blur(blurSigma) : image).toBuffer() };
}

/** Analyzes the live frame that shows the same view as `renderPaperScene`. */
export async function analyzePaperFrame(
  paper: string,
  options?: ViewOptions,
): Promise<FrameAnalysis | null> {
  const { jpeg } = await renderPaperScene(paper, options);
  const imageJobs = createNodeImageJobs(createMemoryFileStore());
  return analyzeFrame({ imageJobs }, await createFrame(jpeg, FRAME_MAX_DIMENSION));
}

/** Analyzes the frames of one cycle of camera shake. */
export function analyzeShakenFrames(paper: string): Promise<(FrameAnalysis | null)[]> {
  const phases = range(6).map((index) => (index * Math.PI) / 3);
  return Promise.all(
    phases.map((phase) =>
      analyzePaperFrame(paper, {
        target: { x: 1.5 * Math.cos(phase), y: 1.5 * Math.sin(phase) },
        rotationDegrees: 4 + 0.3 * Math.sin(2 * phase),
      }),
    ),
  );
}
