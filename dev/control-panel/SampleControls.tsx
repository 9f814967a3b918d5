import { loadSampleSketchbook } from '@dev/samples/loadSampleSketchbook';
import { setPreviewPremium } from '@dev/stand-ins/billing/browserBilling';
import type { ReactElement } from 'react';

import { ActionControl, ControlGroup, type ControlsProps } from './controls';

export function SampleControls({ services }: ControlsProps): ReactElement {
  async function loadLargeSketchbook(): Promise<void> {
    await setPreviewPremium(services, true);
    await loadSampleSketchbook(services, { drawings: 5000 });
  }

  return (
    <ControlGroup title="Sample data">
      <ActionControl
        label="Load a sample sketchbook"
        onRun={() => loadSampleSketchbook(services, { drawings: 12 })}
      />
      <ActionControl label="Load 5,000 drawings, with Premium" onRun={loadLargeSketchbook} />
      <ActionControl
        label="Reset to a fresh install"
        onRun={() => location.replace('/reset.html')}
      />
    </ControlGroup>
  );
}
