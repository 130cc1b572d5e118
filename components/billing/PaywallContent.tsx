import type { ReactElement } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useSubscriptionCheck } from '@/hooks/billing/useSubscriptionCheck';
import { getText } from '@/i18n/getText';

import { OfferPicker } from './OfferPicker';
import { PaywallSummary } from './PaywallSummary';

/** The body of the Paywall, for a scrolling `Screen`. It shows no offer until the status is known. */
export function PaywallContent(): ReactElement {
  const { status, retryCheck } = useSubscriptionCheck();

  if (status === 'checking') {
    return <LoadingState message={getText('billing.checking')} />;
  }
  return (
    <>
      {status === 'known' ? (
        <>
          <PaywallSummary />
          <OfferPicker />
        </>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={getText('billing.checkFailed.title')}
          message={getText('billing.checkFailed.message')}
          actionLabel={getText('common.retry')}
          onAction={retryCheck}
        />
      )}
      <AccountActions />
    </>
  );
}
