import {
  ActionControl,
  ControlGroup,
  OptionControl,
  ToggleControl,
} from '@dev/control-panel/controls';
import type { ReactElement } from 'react';

import { cameraSwitches, FAULTS, SCENES, STATES } from './cameraSwitches';
import { coverSheet, passHand, swapSheet } from './scene';

export function CameraControls(): ReactElement {
  return (
    <ControlGroup title="Camera">
      <ToggleControl
        label="Swap sheets after each shot"
        switches={cameraSwitches}
        field="swapsSheets"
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
      <ActionControl label="Next sheet" onRun={swapSheet} />
      <ActionControl label="Lay the next sheet exactly on top" onRun={coverSheet} />
      <ActionControl label="Pass a hand over the sheet" onRun={passHand} />
    </ControlGroup>
  );
}
