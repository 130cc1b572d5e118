import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { IconButton } from '@/components/IconButton';
import { TextLink } from '@/components/TextLink';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { countAmberDays, type DayLoad, isWeekOverloaded } from '@/domain/planner/dayLoad';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';
import { formatDay, formatDuration, formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { DayCell } from './DayCell';
import { DayCellGroup } from './DayCellGroup';
import { SwipePager } from './SwipePager';

interface WeekStripProps {
  weekLoads: DayLoad[];
  selectedDay: string;
  onSelectDay: (day: string) => void;
  onAddTask: () => void;
}

export function WeekStrip({
  weekLoads,
  selectedDay,
  onSelectDay,
  onAddTask,
}: WeekStripProps): ReactElement {
  const today = useToday();

  function changeWeek(weekOffset: number): void {
    onSelectDay(addDays(selectedDay, weekOffset * DAYS_PER_WEEK));
  }

  return (
    <VStack gap="xs">
      <HStack gap="none">
        <VStack gap="none" flex>
          <AppText role="heading" variant="cardTitle">
            {formatRelativeDay(selectedDay, today)}
          </AppText>
          {isWeekOverloaded(weekLoads) ? (
            <AppText variant="captionStrong" color="warning">
              {getText('planner.week.heavyDays', { dayCount: countAmberDays(weekLoads) })}
            </AppText>
          ) : (
            <AppText variant="caption">{formatDay(selectedDay, 'monthYear')}</AppText>
          )}
        </VStack>
        {selectedDay !== today && (
          <TextLink
            label={getText('format.today')}
            accessibilityLabel={getText('planner.week.goToToday')}
            onPress={() => onSelectDay(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          accessibilityLabel={getText('planner.week.previous')}
          onPress={() => changeWeek(-1)}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={getText('planner.week.next')}
          onPress={() => changeWeek(1)}
        />
        <IconButton
          icon="add"
          variant="filled"
          color="accent"
          accessibilityLabel={getText('planner.agenda.addTask')}
          onPress={onAddTask}
        />
      </HStack>
      <SwipePager onPage={changeWeek}>
        <DayCellGroup accessibilityLabel={getText('planner.week.label')}>
          {weekLoads.map(({ day, level, plannedMinutes, capacityMinutes }, weekdayIndex) => (
            <DayCell
              // A change of week then updates the seven cells instead of remounting them.
              key={weekdayIndex}
              day={day}
              level={level}
              utilizationRatio={plannedMinutes / capacityMinutes}
              loadDescription={getText('planner.planned', {
                duration: formatDuration(plannedMinutes),
              })}
              isToday={day === today}
              isSelected={day === selectedDay}
              onSelect={onSelectDay}
            />
          ))}
        </DayCellGroup>
      </SwipePager>
    </VStack>
  );
}
