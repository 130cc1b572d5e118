import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { getLevelLabel } from '@/content/career/ladders';
import { findSalaryBand } from '@/content/salaryMarkets';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatSalaryRange } from '@/i18n/formatSalary';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

export function MarketValueRow(): ReactElement {
  const navigation = useAppNavigation();
  const { currentLevel, country } = useAppSelector(selectProfile);
  const level = getLevelLabel(currentLevel, country);
  const band = findSalaryBand(currentLevel, country);

  return (
    <Row
      icon="stats-chart-outline"
      title={getText('tools.market.title')}
      subtitle={
        band ? getText('tools.market.summary', { level, range: formatSalaryRange(band) }) : level
      }
      onPress={() => navigation.navigate('MarketValue')}
    />
  );
}
