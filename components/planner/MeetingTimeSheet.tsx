import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { meetingTimeFormSchema } from '@/domain/planner/formSchemas';
import { MINUTES_PER_DAY } from '@/domain/time/timeOfDay';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay, formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectCalendarDay } from '@/store/planner/calendarSlice';
import { setManualMeetingMinutes } from '@/store/planner/calendarThunks';
import { selectManualMeetingMinutes } from '@/store/planner/plannerSelectors';

import { DurationField } from './DurationField';

const PRESET_MINUTES = [60, 120, 180, 240, 300, 360];

interface MeetingTimeSheetProps {
  day: string;
  onClose: () => void;
}

/** Open while mounted, so that each opening starts from the saved figure of `day`. */
export function MeetingTimeSheet({ day, onClose }: MeetingTimeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const manualMinutes = useAppSelector((state) => selectManualMeetingMinutes(state, day));
  const calendarDay = useAppSelector((state) => selectCalendarDay(state, day));
  const { control, handleSubmit } = useZodForm(meetingTimeFormSchema, {
    minutes: manualMinutes === null ? '' : formatDuration(manualMinutes),
  });
  const { isDirty } = useFormState({ control });

  function saveMinutes(minutes: number | null): void {
    dispatch(setManualMeetingMinutes(day, minutes));
    onClose();
  }

  const clearLabel = calendarDay
    ? getText('planner.meetingTime.useCalendar', {
        duration: formatDuration(calendarDay.busyMinutes),
      })
    : getText('planner.meetingTime.clear');

  return (
    <Sheet
      isOpen
      title={getText('planner.meetingTime.title')}
      description={getText('planner.meetingTime.description', { day: formatDay(day, 'long') })}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            label={getText('common.save')}
            onPress={handleSubmit(({ minutes }) => saveMinutes(minutes))}
          />
          {manualMinutes !== null && (
            <Button variant="ghost" label={clearLabel} onPress={() => saveMinutes(null)} />
          )}
        </>
      }
    >
      <Controller
        control={control}
        name="minutes"
        render={({ field, fieldState }) => (
          <DurationField
            {...field}
            label={getText('planner.meetingTime.label')}
            presetMinutes={PRESET_MINUTES}
            minMinutes={0}
            maxMinutes={MINUTES_PER_DAY}
            isInvalid={fieldState.invalid}
          />
        )}
      />
    </Sheet>
  );
}
