import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconText } from '@/components/IconText';
import { VStack } from '@/components/VStack';
import { getLevelLabel } from '@/content/career/ladders';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectHasEverSubscribed } from '@/store/billing/billingSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export function PaywallSummary(): ReactElement {
  const hasEverSubscribed = useAppSelector(selectHasEverSubscribed);
  const { targetLevel, country } = useAppSelector(selectProfile);

  if (hasEverSubscribed) {
    return (
      <VStack gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {translate('billing.lapsedHeadline')}
        </AppText>
        <AppText color="textSecondary">{translate('billing.lapsedMessage')}</AppText>
      </VStack>
    );
  }
  return (
    <VStack>
      <AppText role="heading" variant="title">
        {translate('billing.headline', { level: getLevelLabel(targetLevel, country) })}
      </AppText>
      <VStack gap="xs">
        <IconText icon="chatbubble-ellipses-outline" text={translate('billing.benefits.coach')} />
        <IconText icon="trending-up-outline" text={translate('billing.benefits.plan')} />
        <IconText icon="pulse-outline" text={translate('billing.benefits.burnout')} />
      </VStack>
    </VStack>
  );
}
