import type { ReactElement } from 'react';

import { Field } from '@/components/Field';
import { useToday } from '@/context/ClockContext';
import { DAYS_PER_WEEK, getWeekStart, listDays } from '@/domain/time/days';
import { MINUTES_PER_HOUR } from '@/domain/time/timeOfDay';
import { useDayLoads } from '@/hooks/planner/useDayLoads';
import { formatDuration, formatNumber } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { DayCell } from './DayCell';
import { DayCellGroup } from './DayCellGroup';

interface DayPickerProps {
  selectedDay: string | null;
  onSelectDay: (day: string) => void;
}

/** Offers the coming seven days with their free time, or the week of a `selectedDay` outside them. */
export function DayPicker({ selectedDay, onSelectDay }: DayPickerProps): ReactElement {
  const today = useToday();
  const isOutsideComingDays =
    selectedDay !== null && !listDays(today, DAYS_PER_WEEK).includes(selectedDay);
  const loads = useDayLoads(isOutsideComingDays ? getWeekStart(selectedDay) : today, DAYS_PER_WEEK);

  return (
    <Field hint={getText('planner.dayPicker.hint')}>
      <DayCellGroup accessibilityLabel={getText('planner.dayPicker.label')}>
        {loads.map(({ day, level, plannedMinutes, capacityMinutes, freeMinutes }) => (
          <DayCell
            key={day}
            day={day}
            level={level}
            utilizationRatio={plannedMinutes / capacityMinutes}
            loadDescription={getText('planner.free', { duration: formatDuration(freeMinutes) })}
            caption={getText('format.hours', {
              hours: formatNumber(freeMinutes / MINUTES_PER_HOUR),
            })}
            isToday={day === today}
            isSelected={day === selectedDay}
            onSelect={onSelectDay}
          />
        ))}
      </DayCellGroup>
    </Field>
  );
}
