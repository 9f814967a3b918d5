import {
  ActionControl,
  ControlGroup,
  type ControlsProps,
  OptionControl,
  ToggleControl,
} from '@dev/control-panel/controls';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { refreshEntitlement } from '@/features/premium';

import { previewStoreKit, setPreviewPremium } from './browserBilling';
import { STORE_OUTCOMES } from './FakeStoreKit';

export function BillingControls({ services }: ControlsProps): ReactElement {
  const switches = previewStoreKit.state;
  const isPremium = useStore(switches, () => previewStoreKit.hasActivePurchase());

  /** For a change without a store event, which a phone finds on its return to the foreground. */
  async function runAndRefresh(changeStore: () => void): Promise<void> {
    changeStore();
    await refreshEntitlement(services);
  }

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
      <ToggleControl label="Store omits purchases" switches={switches} field="omitsTransactions" />
      <ActionControl
        label="Approve the pending purchase"
        onRun={() => previewStoreKit.approvePendingPurchase()}
      />
      <ActionControl
        label="Start a grace period"
        onRun={() => runAndRefresh(() => previewStoreKit.startGracePeriod())}
      />
      <ActionControl
        label="Cancel the subscription"
        onRun={() => runAndRefresh(() => previewStoreKit.cancelSubscription())}
      />
      <ActionControl label="Refund all purchases" onRun={() => previewStoreKit.refundPurchases()} />
      <ActionControl
        label="Add a purchase to restore"
        onRun={() => previewStoreKit.addRestorablePurchase('yearly')}
      />
    </ControlGroup>
  );
}
