import { ControlGroup, ToggleControl } from '@dev/control-panel/controls';
import type { ReactElement } from 'react';

import { LARGE_LIBRARY_PHOTO_COUNT, photoPickerSwitches } from './browserPhotoPicker';

export function PhotoPickerControls(): ReactElement {
  return (
    <ControlGroup title="Photo picker">
      <ToggleControl
        label={`Library has ${LARGE_LIBRARY_PHOTO_COUNT} photos`}
        switches={photoPickerSwitches}
        field="hasLargeLibrary"
      />
      <ToggleControl
        label="Photos fail to download"
        switches={photoPickerSwitches}
        field="failsToLoad"
      />
    </ControlGroup>
  );
}
