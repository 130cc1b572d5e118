import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import type { FakeBillingService, SubscriptionState } from '@/dev/fakes/fakeBillingService';
import { colors } from '@/theme/colors';

import { ClockControls } from './ClockControls';
import type { DevControls } from './devControls';

const SUBSCRIPTION_OPTIONS: { value: SubscriptionState; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'expired', label: 'Expired' },
  { value: 'none', label: 'Never subscribed' },
];

export interface DevPanelProps {
  controls: DevControls;
  billing: FakeBillingService;
}

export function DevPanel({ controls, billing }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isNetworkCut, setIsNetworkCut] = useState(false);
  const [isPurchaseFailing, setIsPurchaseFailing] = useState(false);
  const [subscriptionState, setSubscriptionState] = useState<SubscriptionState | null>(null);

  function cutNetwork(isCut: boolean): void {
    controls.setNetworkCut(isCut);
    setIsNetworkCut(isCut);
  }

  function failPurchases(isFailing: boolean): void {
    billing.setPurchaseFailure(isFailing ? 'failed' : null);
    setIsPurchaseFailing(isFailing);
  }

  function changeSubscription(state: SubscriptionState): void {
    setSubscriptionState(state);
    billing
      .setSubscriptionState(state)
      .then(controls.simulateForeground, () => setSubscriptionState(null));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      <Sheet isOpen={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        <ClockControls controls={controls} />
        <ChipGroup
          label="Subscription"
          hint="Needs a signed-in account and the network."
          options={SUBSCRIPTION_OPTIONS}
          selected={subscriptionState}
          onSelect={changeSubscription}
        />
        <RowGroup>
          <SwitchRow title="Cut the network" isOn={isNetworkCut} onChange={cutNetwork} />
          <SwitchRow title="Fail purchases" isOn={isPurchaseFailing} onChange={failPurchases} />
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 10,
    height: 64,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.info,
  },
});
