import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { HoursPaceRow } from '@/components/hours/HoursPaceRow';
import { PromotionCaseRow } from '@/components/promotion/PromotionCaseRow';
import { ConcernSummaryCard } from '@/components/tools/ConcernSummaryCard';
import { MarketValueRow } from '@/components/tools/MarketValueRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRecords } from '@/store/records/recordSelectors';

export function ToolsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const winCount = useAppSelector((state) => selectRecords(state, 'wins').length);
  const reviewCount = useAppSelector((state) => selectRecords(state, 'planReviews').length);

  return (
    <Screen title={getText('tools.title')}>
      <ConcernSummaryCard />
      <RowGroup title={getText('tools.numbersSection')}>
        <MarketValueRow />
        <HoursPaceRow />
        <Row
          icon="pulse-outline"
          title={getText('tools.burnoutHistory.title')}
          subtitle={getText('tools.burnoutHistory.description')}
          onPress={() => navigation.navigate('BurnoutHistory')}
        />
      </RowGroup>
      <RowGroup title={getText('tools.recordSection')}>
        <Row
          icon="trophy-outline"
          title={getText('tools.wins.title')}
          subtitle={getText(winCount > 0 ? 'tools.wins.count' : 'tools.wins.none', {
            count: winCount,
          })}
          onPress={() => navigation.navigate('Wins')}
        />
        <PromotionCaseRow />
        <Row
          icon="time-outline"
          title={getText('tools.reviews.title')}
          subtitle={getText(reviewCount > 0 ? 'tools.reviews.count' : 'tools.reviews.none', {
            count: reviewCount,
          })}
          onPress={() => navigation.navigate('PastReviews')}
        />
        <Row
          icon="albums-outline"
          title={getText('tools.notes.title')}
          subtitle={getText('tools.notes.description')}
          onPress={() => navigation.navigate('Notes')}
        />
      </RowGroup>
    </Screen>
  );
}
