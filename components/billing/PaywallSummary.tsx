import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconText } from '@/components/IconText';
import { VStack } from '@/components/VStack';
import { getLevelLabel } from '@/content/career/ladders';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectHasEverSubscribed } from '@/store/billing/billingSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export function PaywallSummary(): ReactElement {
  const hasEverSubscribed = useAppSelector(selectHasEverSubscribed);
  const { targetLevel, country } = useAppSelector(selectProfile);

  if (hasEverSubscribed) {
    return (
      <VStack gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {getText('billing.lapsedHeadline')}
        </AppText>
        <AppText color="textSecondary">{getText('billing.lapsedMessage')}</AppText>
      </VStack>
    );
  }
  return (
    <VStack>
      <AppText role="heading" variant="title">
        {getText('billing.headline', { level: getLevelLabel(targetLevel, country) })}
      </AppText>
      <VStack gap="xs">
        <IconText icon="chatbubble-ellipses-outline" text={getText('billing.benefits.coach')} />
        <IconText icon="trending-up-outline" text={getText('billing.benefits.plan')} />
        <IconText icon="pulse-outline" text={getText('billing.benefits.burnout')} />
      </VStack>
    </VStack>
  );
}
