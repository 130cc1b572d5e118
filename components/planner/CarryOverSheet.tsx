import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Sheet } from '@/components/Sheet';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { sumTaskMinutes } from '@/domain/planner/dayLoad';
import type { Task } from '@/domain/planner/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatDay, formatDuration, formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { carryOverTasks } from '@/store/planner/taskThunks';

import { DayPicker } from './DayPicker';
import { OverloadWarning } from './OverloadWarning';

interface CarryOverSheetProps {
  tasks: Task[];
  onClose: () => void;
}

/** Open while mounted, so that each opening starts with every task selected. */
export function CarryOverSheet({ tasks, onClose }: CarryOverSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [targetDay, setTargetDay] = useState(today);
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});
  const selectedTasks = tasks.filter((task) => !isExcludedById[task.id]);

  function answerOffer(movedTasks: Task[]): void {
    dispatch(carryOverTasks(movedTasks, targetDay));
    onClose();
  }

  const moveLabel = getText(
    targetDay === today ? 'planner.carryOver.moveToToday' : 'planner.carryOver.moveToDay',
    {
      count: selectedTasks.length,
      day: formatDay(targetDay, 'weekday'),
    },
  );

  return (
    <Sheet
      isOpen
      title={getText('planner.carryOver.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={moveLabel}
            isDisabled={selectedTasks.length === 0}
            onPress={() => answerOffer(selectedTasks)}
          />
          <Button
            variant="ghost"
            label={getText('planner.carryOver.decline')}
            onPress={() => answerOffer([])}
          />
        </>
      }
    >
      <DayPicker selectedDay={targetDay} onSelectDay={setTargetDay} />
      {selectedTasks.length > 0 && (
        <OverloadWarning
          day={targetDay}
          addedMinutes={sumTaskMinutes(selectedTasks)}
          replacedTasks={selectedTasks}
          onSelectDay={setTargetDay}
        />
      )}
      <VStack gap="none">
        {tasks.map((task) => (
          <Checkbox
            key={task.id}
            label={task.title}
            description={`${formatRelativeDay(task.day, today)} · ${formatDuration(task.minutes)}`}
            isChecked={!isExcludedById[task.id]}
            onChange={(isChecked) =>
              setIsExcludedById({ ...isExcludedById, [task.id]: !isChecked })
            }
          />
        ))}
      </VStack>
    </Sheet>
  );
}
