import {
  ActionControl,
  ControlGroup,
  OptionControl,
  ToggleControl,
} from '@dev/control-panel/controls';
import { networkSwitches } from '@dev/stand-ins/connectivity/browserConnectivity';
import { evictExternalFiles } from '@dev/stand-ins/directory-picker/browserDirectoryPicker';
import type { ReactElement } from 'react';

import { cloudSwitches, createZoneClient } from './browserSyncStore';
import { ACCOUNTS, type CloudZone, SERVICE_CONDITIONS } from './types';

export function SyncStoreControls(): ReactElement {
  return (
    <ControlGroup title="iCloud">
      <ToggleControl label="Airplane mode" switches={networkSwitches} field="isAirplaneMode" />
      <OptionControl
        label="iCloud account"
        switches={cloudSwitches}
        field="account"
        options={ACCOUNTS}
      />
      <OptionControl
        label="iCloud condition"
        switches={cloudSwitches}
        field="condition"
        options={SERVICE_CONDITIONS}
      />
      <ActionControl label="Expire change tokens" onRun={() => getCurrentZone().expireTokens()} />
      <ActionControl label="Delete the iCloud zone" onRun={() => getCurrentZone().deleteZone()} />
      <ActionControl label="Remove downloads in Files" onRun={evictExternalFiles} />
    </ControlGroup>
  );
}

function getCurrentZone(): CloudZone {
  return createZoneClient(cloudSwitches.getState().account);
}
