import {
  ActionControl,
  ControlGroup,
  OptionControl,
  ToggleControl,
} from '@dev/control-panel/controls';
import type { ReactElement } from 'react';

import { cameraSwitches, FAULTS, SCENES, STATES } from './cameraSwitches';
import { coverPaper, passHand, swapPaper } from './scene';

export function CameraControls(): ReactElement {
  return (
    <ControlGroup title="Camera">
      <ToggleControl
        label="Swap paper after each shot"
        switches={cameraSwitches}
        field="swapsPaper"
      />
      <OptionControl
        label="Camera scene"
        switches={cameraSwitches}
        field="scene"
        options={SCENES}
      />
      <OptionControl
        label="Camera fault"
        switches={cameraSwitches}
        field="fault"
        options={FAULTS}
      />
      <OptionControl
        label="Camera state"
        switches={cameraSwitches}
        field="state"
        options={STATES}
      />
      <ActionControl label="Next paper" onRun={swapPaper} />
      <ActionControl label="Lay the next paper exactly on top" onRun={coverPaper} />
      <ActionControl label="Pass a hand over the paper" onRun={passHand} />
    </ControlGroup>
  );
}
