import { useState } from 'react';

import { useToday } from '@/context/ClockContext';
import { type AgendaItem, applyFocusFilter } from '@/domain/planner/agenda';
import { isWithinFocusHours } from '@/domain/planner/focusHours';
import { getMinutesSinceDayStart } from '@/domain/time/timeOfDay';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { selectAgenda } from '@/store/planner/plannerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export interface FocusFilter {
  isEnabled: boolean;
  /** The number of tasks that the filter hides while it is enabled. */
  taskCount: number;
  toggleFilter: () => void;
}

interface Agenda {
  items: AgendaItem[];
  /** Minutes since the start of the day, or null when `day` is not today. */
  currentMinute: number | null;
  /** Null outside today's focus hours, and when there is nothing to hide. */
  focusFilter: FocusFilter | null;
}

export function useAgenda(day: string): Agenda {
  const today = useToday();
  const localTime = useLocalTime();
  const profile = useAppSelector(selectProfile);
  const allItems = useAppSelector((state) => selectAgenda(state, day));
  // Holding the day makes "Show all" expire with it.
  const [unfilteredDay, setUnfilteredDay] = useState<string | null>(null);

  const isFocusTime = day === today && isWithinFocusHours(localTime, profile);
  const filteredItems = isFocusTime ? applyFocusFilter(allItems) : allItems;
  const taskCount = allItems.length - filteredItems.length;
  const isEnabled = unfilteredDay !== today;
  const toggleFilter = (): void => setUnfilteredDay(isEnabled ? today : null);

  return {
    items: isEnabled ? filteredItems : allItems,
    currentMinute: day === today ? getMinutesSinceDayStart(localTime) : null,
    focusFilter: taskCount > 0 ? { isEnabled, taskCount, toggleFilter } : null,
  };
}
