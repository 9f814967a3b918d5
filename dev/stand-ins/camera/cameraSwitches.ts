import { createSwitches } from '@dev/control-panel/createSwitches';

import type { CameraState } from '@/lib/services/camera';

export const STATES: CameraState[] = ['running', 'multitasking', 'inUse', 'overheated', 'stopped'];
export const SCENES = [
  'still paper',
  'moving paper',
  'resting hand',
  'out of focus',
  'no paper',
] as const;
export const FAULTS = [
  'none',
  'frozen frames',
  'no frames',
  'photo is blurred',
  'photo fails',
  'photo fills the disk',
  'unavailable',
] as const;

interface CameraSwitches {
  state: CameraState;
  swapsPaper: boolean;
  scene: (typeof SCENES)[number];
  fault: (typeof FAULTS)[number];
}

export const cameraSwitches = createSwitches<CameraSwitches>('camera', {
  state: 'running',
  swapsPaper: true,
  scene: 'still paper',
  fault: 'none',
});
