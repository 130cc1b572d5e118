import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToday } from '@/context/ClockContext';
import { getMonth } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectConcernItems } from '@/store/tools/concernSelectors';

export function ConcernSummaryCard(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const items = useAppSelector((state) => selectConcernItems(state, getMonth(today)));
  const concernCount = items.filter(({ list }) => list === 'concerns').length;
  const isStarted = items.length > 0;

  return (
    <Card
      variant="featured"
      leadIn={formatDay(today, 'monthYear')}
      title={getText('tools.concerns.title')}
    >
      <AppText variant="secondary">
        {isStarted
          ? getText('tools.concerns.summary', {
              concernCount,
              influenceCount: items.length - concernCount,
            })
          : getText('tools.concerns.intro')}
      </AppText>
      <Button
        label={getText(isStarted ? 'tools.concerns.open' : 'tools.concerns.start')}
        onPress={() => navigation.navigate('ConcernSheet')}
      />
    </Card>
  );
}
