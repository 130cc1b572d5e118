import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectPlanNetworkItems } from '@/store/career/careerSelectors';

import { NetworkItemRow } from './NetworkItemRow';

const VISIBLE_ITEM_COUNT = 2;

export function NetworkSummary(): ReactElement {
  const navigation = useAppNavigation();
  const networkItems = useAppSelector(selectPlanNetworkItems);

  return (
    <RowGroup
      title={translate('career.network.title')}
      actionLabel={translate('career.seeAll')}
      actionAccessibilityLabel={translate('career.network.seeAll')}
      onAction={() => navigation.navigate('NetworkStrategy')}
    >
      {networkItems.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
        <NetworkItemRow key={item.id} item={item} />
      ))}
      <Row
        icon="people-outline"
        title={translate('career.links.sponsors')}
        subtitle={translate('career.links.sponsorsSubtitle')}
        onPress={() => navigation.navigate('Sponsors')}
      />
    </RowGroup>
  );
}
