import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { DayPicker } from '@/components/planner/DayPicker';
import { OverloadWarning } from '@/components/planner/OverloadWarning';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/context/ClockContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatDay, formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { scheduleStep } from '@/store/coach/stepThunks';

interface ScheduleStepSheetProps {
  step: ActiveStep;
  isOpen: boolean;
  onClose: () => void;
}

export function ScheduleStepSheet({ step, isOpen, onClose }: ScheduleStepSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const [chosenDay, setChosenDay] = useState(step.suggestedDay);

  // The suggested day of an older proposal can have passed.
  const day = chosenDay < today ? today : chosenDay;
  const dayName = day === today ? getText('coach.schedule.today') : formatDay(day, 'weekday');

  function confirmDay(): void {
    dispatch(scheduleStep(step.id, day));
    haptics.playSuccess();
    onClose();
    showToast({ message: getText('coach.schedule.added', { day: dayName }) });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={getText('coach.schedule.title', { duration: formatDuration(step.minutes) })}
      description={step.text}
      onClose={onClose}
      footer={
        <Button label={getText('coach.schedule.confirm', { day: dayName })} onPress={confirmDay} />
      }
    >
      <DayPicker selectedDay={day} onSelectDay={setChosenDay} />
      <OverloadWarning day={day} addedMinutes={step.minutes} onSelectDay={setChosenDay} />
    </Sheet>
  );
}
