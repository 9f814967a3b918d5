import {
  ActionControl,
  ControlGroup,
  type ControlsProps,
  OptionControl,
  ToggleControl,
} from '@dev/control-panel/controls';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { previewStoreKit, setPreviewPremium } from './browserBilling';
import { STORE_OUTCOMES } from './FakeStoreKit';

export function BillingControls({ services }: ControlsProps): ReactElement {
  const switches = previewStoreKit.state;
  const isPremium = useStore(switches, () => previewStoreKit.listEntitledTransactions().length > 0);

  return (
    <ControlGroup title="App Store">
      <label className="control">
        Premium
        <input
          type="checkbox"
          checked={isPremium}
          onChange={() => setPreviewPremium(services, !isPremium)}
        />
      </label>
      <OptionControl
        label="Store outcome"
        switches={switches}
        field="outcome"
        options={STORE_OUTCOMES}
      />
      <ToggleControl label="Pause store requests" switches={switches} field="isPaused" />
      <ActionControl
        label="Approve the pending purchase"
        onRun={() => previewStoreKit.approvePendingPurchase()}
      />
      <ActionControl
        label="Start a grace period"
        onRun={() => previewStoreKit.startGracePeriod()}
      />
      <ActionControl label="Refund all purchases" onRun={() => previewStoreKit.refundPurchases()} />
      <ActionControl
        label="Add a purchase to restore"
        onRun={() => previewStoreKit.addRestorablePurchase('yearly')}
      />
    </ControlGroup>
  );
}
