import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TextLink } from '@/components/TextLink';
import { WeekHoursEditor } from '@/components/hours/WeekHoursEditor';
import { formatWeek } from '@/components/hours/formatWeek';
import { useToday } from '@/context/ClockContext';
import type { BillingWeek } from '@/domain/hours/billingYear';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@/domain/time/days';
import { formatDay, formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { HoursProgress } from '@/store/hours/hoursSelectors';

const COLLAPSED_WEEK_COUNT = 6;

function getRelativeWeekName(weekStart: string, today: string): string | null {
  const dayOffset = countDaysBetween(weekStart, getWeekStart(today));
  if (dayOffset === 0) return getText('hours.thisWeek');
  return dayOffset === DAYS_PER_WEEK ? getText('hours.lastWeek') : null;
}

export function WeekHoursList({
  target,
  weeks,
}: Pick<HoursProgress, 'target' | 'weeks'>): ReactElement {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedWeek, setSelectedWeek] = useState<BillingWeek | null>(null);
  const visibleWeeks = weeks.slice(isExpanded ? 0 : -COLLAPSED_WEEK_COUNT).reverse();
  const hasHiddenWeeks = visibleWeeks.length < weeks.length;
  const openingNote = getText('hours.openingTotal', {
    hours: formatNumber(target.openingHours),
    day: formatDay(addDays(target.openingDay, -1), 'withYear'),
  });

  return (
    <>
      <RowGroup
        title={getText('hours.weeksSection')}
        footnote={target.openingHours > 0 && !hasHiddenWeeks ? openingNote : undefined}
      >
        {visibleWeeks.map((week) => {
          const weekName = getRelativeWeekName(week.weekStart, today);
          return (
            <Row
              key={week.weekStart}
              title={weekName ?? formatWeek(week.weekStart)}
              subtitle={weekName ? formatWeek(week.weekStart) : undefined}
              value={
                week.hours === null
                  ? undefined
                  : getText('hours.amount', { hours: formatNumber(week.hours) })
              }
              trailing={
                week.hours === null && (
                  <AppText variant="label" color="accent">
                    {getText('common.add')}
                  </AppText>
                )
              }
              onPress={() => setSelectedWeek(week)}
            />
          );
        })}
        {hasHiddenWeeks && (
          <TextLink
            label={getText('hours.showAllWeeks', { count: weeks.length })}
            isCentered
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {selectedWeek && (
        <WeekHoursEditor week={selectedWeek} onClose={() => setSelectedWeek(null)} />
      )}
    </>
  );
}
