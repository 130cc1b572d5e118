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
import { translate } from '@/i18n/translate';
import type { HoursProgress } from '@/store/hours/hoursSelectors';

const COLLAPSED_WEEK_COUNT = 6;

function getRelativeWeekName(weekStart: string, today: string): string | null {
  const dayOffset = countDaysBetween(weekStart, getWeekStart(today));
  if (dayOffset === 0) return translate('hours.thisWeek');
  return dayOffset === DAYS_PER_WEEK ? translate('hours.lastWeek') : null;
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
  const openingNote = translate('hours.openingTotal', {
    hours: formatNumber(target.openingHours),
    day: formatDay(addDays(target.openingDay, -1), 'withYear'),
  });

  return (
    <>
      <RowGroup
        title={translate('hours.weeksSection')}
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
                  : translate('hours.amount', { hours: formatNumber(week.hours) })
              }
              trailing={
                week.hours === null && (
                  <AppText variant="label" color="accent">
                    {translate('common.add')}
                  </AppText>
                )
              }
              onPress={() => setSelectedWeek(week)}
            />
          );
        })}
        {hasHiddenWeeks && (
          <TextLink
            label={translate('hours.showAllWeeks', { count: weeks.length })}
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
