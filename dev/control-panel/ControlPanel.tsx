import './controlPanel.css';

import { AudioControls } from '@dev/stand-ins/audio/AudioControls';
import { BillingControls } from '@dev/stand-ins/billing/BillingControls';
import { CameraControls } from '@dev/stand-ins/camera/CameraControls';
import { DatabaseControls } from '@dev/stand-ins/database/DatabaseControls';
import { PhotoPickerControls } from '@dev/stand-ins/photo-picker/PhotoPickerControls';
import { SyncStoreControls } from '@dev/stand-ins/sync-store/SyncStoreControls';
import { presentDialog } from '@dev/stand-ins/system/presentDialog';
import { WidgetStorageControls } from '@dev/stand-ins/widget-storage/WidgetStorageControls';
import type { ComponentType, ReactElement } from 'react';

import type { ControlsProps } from './controls';
import { DeviceControls } from './DeviceControls';
import { SampleControls } from './SampleControls';

const CONTROL_GROUPS: ComponentType<ControlsProps>[] = [
  SampleControls,
  BillingControls,
  DeviceControls,
  DatabaseControls,
  CameraControls,
  PhotoPickerControls,
  AudioControls,
  SyncStoreControls,
  WidgetStorageControls,
];

export function ControlPanel({ services }: Pick<ControlsProps, 'services'>): ReactElement {
  function openPanel(): Promise<void> {
    return presentDialog<void>('sheet', 'Control panel', (close) => (
      <>
        <header>
          <h2>Control panel</h2>
          <button onClick={() => close()}>Done</button>
        </header>
        {CONTROL_GROUPS.map((Controls, index) => (
          <Controls key={index} services={services} closePanel={() => close()} />
        ))}
      </>
    ));
  }

  return (
    <button className="control-panel-tab" aria-label="Open control panel" onClick={openPanel} />
  );
}
