import { createSwitches } from '@dev/control-panel/createSwitches';

export const SCENES = ['still sheet', 'moving sheet', 'no paper'] as const;
export const FAULTS = [
  'none',
  'frozen frames',
  'no frames',
  'photo fails',
  'photo fills the disk',
  'unavailable',
] as const;

interface CameraSwitches {
  swapsSheets: boolean;
  scene: (typeof SCENES)[number];
  fault: (typeof FAULTS)[number];
}

export const cameraSwitches = createSwitches<CameraSwitches>('camera', {
  swapsSheets: true,
  scene: 'still sheet',
  fault: 'none',
});
