import { permissionSwitches, requestPreviewPermission } from '@dev/stand-ins/system/permissions';

import type { Camera } from '@/lib/services/camera';
import type { FileStore } from '@/lib/services/fileStore';

import { getPreviewRotation } from './createSimulatedFeed';
import { SimulatedPreview } from './SimulatedPreview';

/** A camera above a table of sample drawings. It supplies pixels only, never corners. */
export function createBrowserCamera(files: FileStore): Camera {
  return {
    Preview: (props) => <SimulatedPreview files={files} {...props} />,
    getPermission: async () => permissionSwitches.getState().camera,
    requestPermission: () => requestPreviewPermission('camera'),
    getPreviewRotation: async () => getPreviewRotation(),
    hasTorch: () => true,
  };
}
