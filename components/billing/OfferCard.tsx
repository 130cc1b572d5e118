import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ChoiceCard } from '@/components/ChoiceCard';
import { VStack } from '@/components/VStack';
import { calculateSavingPercent } from '@/domain/billing/subscription';
import { getText } from '@/i18n/getText';
import type { Offer } from '@/services/billing/billingService';
import { fontScaleLimits } from '@/theme/typography';

interface OfferCardProps {
  offer: Offer;
  /** The amount of the monthly term, against which the saving is calculated. */
  monthlyAmount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferCard({
  offer,
  monthlyAmount,
  isSelected,
  onPress,
}: OfferCardProps): ReactElement {
  const { term, price } = offer;
  const title = getText(`billing.terms.${term}`);
  const period = getText(`billing.periods.${term}`);
  const billingInterval = getText('billing.billedEvery', { period });

  if (price === null) {
    return (
      <ChoiceCard
        title={title}
        description={billingInterval}
        isSelected={false}
        isDisabled
        onPress={onPress}
      />
    );
  }
  const savingPercent = calculateSavingPercent(term, price.amount, monthlyAmount);
  const monthlyEquivalent = getText('billing.monthlyEquivalent', {
    price: price.formattedMonthlyAmount,
  });

  return (
    <ChoiceCard
      title={title}
      description={term === 'monthly' ? billingInterval : monthlyEquivalent}
      accessibilityLabel={getText('billing.offerLabel', {
        term: title,
        price: price.formattedAmount,
        period,
      })}
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <VStack gap="none" align="flex-end">
          <AppText variant="cardTitle" maxFontSizeMultiplier={fontScaleLimits.small}>
            {price.formattedAmount}
          </AppText>
          {savingPercent > 0 && (
            <AppText
              variant="captionStrong"
              color="accent"
              maxFontSizeMultiplier={fontScaleLimits.small}
            >
              {getText('billing.saving', { percent: savingPercent })}
            </AppText>
          )}
        </VStack>
      }
    />
  );
}
