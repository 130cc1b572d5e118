import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { DateField } from '@/components/DateField';
import { useToday } from '@/context/ClockContext';
import { isValidResumeDay, MAX_PAUSE_DAY_COUNT } from '@/domain/pause/pauseRules';
import { addDays, DAYS_PER_WEEK } from '@/domain/time/days';
import { getText } from '@/i18n/getText';

const PRESET_WEEK_COUNTS = [1, 2, 4];

interface ResumeDayFieldsProps {
  resumeDay: string;
  onChange: (resumeDay: string) => void;
}

export function ResumeDayFields({ resumeDay, onChange }: ResumeDayFieldsProps): ReactElement {
  const today = useToday();
  const presetOptions = PRESET_WEEK_COUNTS.map((count) => ({
    value: addDays(today, count * DAYS_PER_WEEK),
    label: getText('pause.weeks', { count }),
  }));

  return (
    <>
      <ChipGroup
        label={getText('pause.durationLabel')}
        options={presetOptions}
        selected={resumeDay}
        onSelect={onChange}
      />
      <DateField
        label={getText('pause.resumeDayLabel')}
        value={resumeDay}
        minDay={addDays(today, 1)}
        maxDay={addDays(today, MAX_PAUSE_DAY_COUNT)}
        error={isValidResumeDay(resumeDay, today) ? null : getText('pause.resumeDayError')}
        onChange={onChange}
      />
    </>
  );
}
