import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { VStack } from '@/components/VStack';
import type { SubscriptionTerm } from '@/domain/billing/schemas';
import { useBillingActions } from '@/hooks/billing/useBillingActions';
import { useOffers } from '@/hooks/billing/useOffers';
import { getText } from '@/i18n/getText';

import { OfferCard } from './OfferCard';

/** The terms on offer, with the buttons that buy or restore one. */
export function OfferPicker(): ReactElement {
  const { status, offers, reloadOffers } = useOffers();
  const { pendingAction, errorMessage, purchaseTerm, restorePurchases } = useBillingActions();
  const [selectedTerm, setSelectedTerm] = useState<SubscriptionTerm>('yearly');

  const pricedOffers = offers.filter((offer) => offer.price !== null);
  const selectedOffer =
    pricedOffers.find((offer) => offer.term === selectedTerm) ?? pricedOffers[0];
  const monthlyAmount = offers.find((offer) => offer.term === 'monthly')?.price?.amount ?? 0;

  return (
    <VStack>
      {status === 'loading' && <LoadingState message={getText('billing.loadingOffers')} />}
      {status === 'failed' && (
        <Banner
          message={getText('billing.offersFailed')}
          actionLabel={getText('common.retry')}
          onAction={reloadOffers}
        />
      )}
      {status === 'loaded' && pricedOffers.length === 0 && (
        <Banner
          title={getText('billing.unavailable.title')}
          message={getText('billing.unavailable.message')}
        />
      )}
      <VStack role="radiogroup" aria-label={getText('billing.termsLabel')} gap="xs">
        {offers.map((offer) => (
          <OfferCard
            key={offer.term}
            offer={offer}
            monthlyAmount={monthlyAmount}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedTerm(offer.term)}
          />
        ))}
      </VStack>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      {selectedOffer?.price && (
        <>
          <Button
            label={getText('billing.subscribe')}
            isBusy={pendingAction === 'purchase'}
            isDisabled={pendingAction === 'restore'}
            onPress={() => purchaseTerm(selectedOffer.term)}
          />
          <AppText variant="caption" align="center">
            {getText('billing.renewal', {
              price: selectedOffer.price.formattedAmount,
              period: getText(`billing.periods.${selectedOffer.term}`),
            })}
          </AppText>
        </>
      )}
      <Button
        label={getText('billing.restore')}
        variant={selectedOffer ? 'neutral' : 'secondary'}
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'purchase'}
        onPress={restorePurchases}
      />
    </VStack>
  );
}
