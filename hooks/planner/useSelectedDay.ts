import { useState } from 'react';

import { useToday } from '@/context/ClockContext';

/** The day that Home shows. It returns to today when a new day starts. */
export function useSelectedDay(): [string, (day: string) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({ day: today, selectedOn: today });

  const selectedDay = selection.selectedOn === today ? selection.day : today;
  return [selectedDay, (day) => setSelection({ day, selectedOn: today })];
}
