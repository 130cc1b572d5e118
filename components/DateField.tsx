import type { ReactElement } from 'react';

import { PickerField } from '@/components/PickerField';
import { useToday } from '@/context/ClockContext';
import { formatDay } from '@/i18n/format';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or null while no day is chosen. */
  value: string | null;
  onChange: (day: string) => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
  minDay?: string;
  maxDay?: string;
  hint?: string;
  error?: string | null;
}

function clampDay(day: string, minDay = day, maxDay = day): string {
  if (day < minDay) {
    return minDay;
  }
  return day > maxDay ? maxDay : day;
}

export function DateField({ value, ...fieldProps }: DateFieldProps): ReactElement {
  const today = useToday();

  return (
    <PickerField
      {...fieldProps}
      mode="date"
      value={clampDay(value ?? today, fieldProps.minDay, fieldProps.maxDay)}
      text={value === null ? null : formatDay(value, 'withYear')}
    />
  );
}
