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
import { translate } from '@/i18n/translate';
import { selectRecords } from '@/store/records/recordSelectors';

export function ToolsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const winCount = useAppSelector((state) => selectRecords(state, 'wins').length);
  const reviewCount = useAppSelector((state) => selectRecords(state, 'planReviews').length);

  return (
    <Screen title={translate('tools.title')}>
      <ConcernSummaryCard />
      <RowGroup title={translate('tools.numbersSection')}>
        <MarketValueRow />
        <HoursPaceRow />
        <Row
          icon="pulse-outline"
          title={translate('tools.burnoutHistory.title')}
          subtitle={translate('tools.burnoutHistory.description')}
          onPress={() => navigation.navigate('BurnoutHistory')}
        />
      </RowGroup>
      <RowGroup title={translate('tools.recordSection')}>
        <Row
          icon="trophy-outline"
          title={translate('tools.wins.title')}
          subtitle={translate(winCount > 0 ? 'tools.wins.count' : 'tools.wins.none', {
            count: winCount,
          })}
          onPress={() => navigation.navigate('Wins')}
        />
        <PromotionCaseRow />
        <Row
          icon="time-outline"
          title={translate('tools.reviews.title')}
          subtitle={translate(reviewCount > 0 ? 'tools.reviews.count' : 'tools.reviews.none', {
            count: reviewCount,
          })}
          onPress={() => navigation.navigate('PastReviews')}
        />
        <Row
          icon="albums-outline"
          title={translate('tools.notes.title')}
          subtitle={translate('tools.notes.description')}
          onPress={() => navigation.navigate('Notes')}
        />
      </RowGroup>
    </Screen>
  );
}
