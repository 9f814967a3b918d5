import { createSwitches } from '@dev/control-panel/createSwitches';

import type { PermissionStatus } from '@/lib/services/system';

import { presentAlert } from './browserSystem';

const PROMPT_TITLES = {
  camera: '“Cornersun” Would Like to Access the Camera',
  microphone: '“Cornersun” Would Like to Access the Microphone',
  photoLibrary: '“Cornersun” Would Like to Add to Your Photos',
};

type PermissionName = keyof typeof PROMPT_TITLES;

export const permissionSwitches = createSwitches<Record<PermissionName, PermissionStatus>>(
  'permissions',
  { camera: 'undetermined', microphone: 'undetermined', photoLibrary: 'undetermined' },
);

/** Prompts only while the permission is undetermined, as the phone does. */
export async function requestPreviewPermission(name: PermissionName): Promise<PermissionStatus> {
  if (permissionSwitches.getState()[name] === 'undetermined') {
    const buttons = [{ label: 'Don’t Allow' }, { label: 'Allow' }];
    const answer = await presentAlert(PROMPT_TITLES[name], '', buttons);
    permissionSwitches.setState({ [name]: answer === 'Allow' ? 'granted' : 'denied' });
  }
  return permissionSwitches.getState()[name];
}
