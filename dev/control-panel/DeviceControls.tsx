import { diskSwitches } from '@dev/stand-ins/files/browserFileStore';
import { permissionSwitches } from '@dev/stand-ins/system/permissions';
import type { ReactElement } from 'react';

import { ControlGroup, OptionControl, ToggleControl } from './controls';

const PERMISSION_CONTROLS = [
  { label: 'Camera permission', field: 'camera' },
  { label: 'Microphone permission', field: 'microphone' },
  { label: 'Photos permission', field: 'photoLibrary' },
] as const;

export function DeviceControls(): ReactElement {
  return (
    <ControlGroup title="Device">
      <ToggleControl label="Disk is full" switches={diskSwitches} field="isFull" />
      <ToggleControl
        label="Database fails to open"
        switches={diskSwitches}
        field="isDatabaseUnreadable"
      />
      {PERMISSION_CONTROLS.map(({ label, field }) => (
        <OptionControl
          key={field}
          label={label}
          switches={permissionSwitches}
          field={field}
          options={['undetermined', 'granted', 'denied']}
        />
      ))}
    </ControlGroup>
  );
}
