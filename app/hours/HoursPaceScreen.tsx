import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { PaceCard } from '@/components/hours/PaceCard';
import { PaceOutlook } from '@/components/hours/PaceOutlook';
import { WeekHoursList } from '@/components/hours/WeekHoursList';
import { useToday } from '@/context/ClockContext';
import { getYearEnd } from '@/domain/hours/billingYear';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectHoursProgress } from '@/store/hours/hoursSelectors';

export function HoursPaceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const progress = useAppSelector((state) => selectHoursProgress(state, today));

  function openEditor(): void {
    navigation.navigate('HoursTargetEditor');
  }

  if (!progress) {
    return (
      <Screen title={getText('hours.title')} leading="back">
        <EmptyState
          icon="speedometer-outline"
          title={getText('hours.emptyTitle')}
          message={getText('hours.emptyMessage')}
          actionLabel={getText('hours.setTarget')}
          onAction={openEditor}
        />
      </Screen>
    );
  }

  const { target, weeks, pace } = progress;
  const yearEnd = getYearEnd(target.yearStart);
  const lastDay = formatDay(yearEnd, 'withYear');
  const hasYearEnded = today > yearEnd;

  return (
    <Screen
      title={getText('hours.title')}
      subtitle={getText('hours.range', {
        firstDay: formatDay(target.yearStart, 'withYear'),
        lastDay,
      })}
      leading="back"
      actions={
        <IconButton
          icon="create-outline"
          variant="filled"
          accessibilityLabel={getText('hours.editTarget')}
          onPress={openEditor}
        />
      }
    >
      <PaceCard target={target} pace={pace} />
      {hasYearEnded ? (
        <Banner
          tone="info"
          message={getText('hours.yearEnded', { day: lastDay })}
          actionLabel={getText('hours.startNextYear')}
          onAction={openEditor}
        />
      ) : (
        <PaceOutlook target={target} pace={pace} />
      )}
      {pace.missingWeekCount > 0 && (
        <Banner
          message={getText('hours.missingWeeks', { count: pace.missingWeekCount })}
          actionLabel={hasYearEnded ? undefined : getText('hours.updateTotal')}
          onAction={openEditor}
        />
      )}
      <WeekHoursList target={target} weeks={weeks} />
    </Screen>
  );
}
