import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { getLevelLabel } from '@/content/career/ladders';
import { findSalaryBand } from '@/content/salaryMarkets';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatSalaryRange } from '@/i18n/formatSalary';
import { translate } from '@/i18n/translate';
import { selectProfile } from '@/store/profile/profileSelectors';

export function MarketValueRow(): ReactElement {
  const navigation = useAppNavigation();
  const { currentLevel, country } = useAppSelector(selectProfile);
  const level = getLevelLabel(currentLevel, country);
  const band = findSalaryBand(currentLevel, country);

  return (
    <Row
      icon="stats-chart-outline"
      title={translate('tools.market.title')}
      subtitle={
        band ? translate('tools.market.summary', { level, range: formatSalaryRange(band) }) : level
      }
      onPress={() => navigation.navigate('MarketValue')}
    />
  );
}
