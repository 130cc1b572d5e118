import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanNetworkItems } from '@/store/career/careerSelectors';

import { NetworkItemRow } from './NetworkItemRow';

const VISIBLE_ITEM_COUNT = 2;

export function NetworkSummary(): ReactElement {
  const navigation = useAppNavigation();
  const networkItems = useAppSelector(selectPlanNetworkItems);

  return (
    <RowGroup
      title={getText('career.network.title')}
      actionLabel={getText('career.seeAll')}
      actionAccessibilityLabel={getText('career.network.seeAll')}
      onAction={() => navigation.navigate('NetworkStrategy')}
    >
      {networkItems.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
        <NetworkItemRow key={item.id} item={item} />
      ))}
      <Row
        icon="people-outline"
        title={getText('career.links.sponsors')}
        subtitle={getText('career.links.sponsorsSubtitle')}
        onPress={() => navigation.navigate('Sponsors')}
      />
    </RowGroup>
  );
}
