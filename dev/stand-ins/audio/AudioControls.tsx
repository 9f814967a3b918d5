import { ControlGroup, ToggleControl } from '@dev/control-panel/controls';
import type { ReactElement } from 'react';

import { audioSwitches } from './browserAudio';

export function AudioControls(): ReactElement {
  return (
    <ControlGroup title="Audio">
      <ToggleControl
        label="Phone call in progress"
        switches={audioSwitches}
        field="isInterrupted"
      />
    </ControlGroup>
  );
}
