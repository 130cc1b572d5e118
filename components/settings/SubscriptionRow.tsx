import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTimeZone } from '@/context/ClockContext';
import { getLogicalDate } from '@/domain/time/zonedTime';
import { useOpenUrl } from '@/hooks/account/useOpenUrl';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { STORE_SUBSCRIPTIONS_URL } from '@/services/account/storeSubscriptionsUrl';
import { selectSubscription } from '@/store/billing/billingSelectors';

export function SubscriptionRow(): ReactElement {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const timeZone = useTimeZone();
  const subscription = useAppSelector(selectSubscription);
  const isSubscribed = useIsSubscribed();

  if (subscription === null || !isSubscribed) {
    return (
      <Row
        icon="card-outline"
        iconColor="warning"
        title={getText('billing.title')}
        subtitle={getText('settings.service.ended')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <Row
      icon="card-outline"
      title={getText('billing.title')}
      subtitle={getText('settings.service.active', {
        term: getText(`billing.terms.${subscription.term}`),
        day: formatDay(getLogicalDate(new Date(subscription.expiresAt), timeZone), 'withYear'),
      })}
      hasChevron={false}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
    />
  );
}
