import { type ReactElement, useState } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectCarryOverTasks } from '@/store/planner/plannerSelectors';

import { CarryOverSheet } from './CarryOverSheet';

export function CarryOverOffer(): ReactElement | null {
  const today = useToday();
  const tasks = useAppSelector((state) => selectCarryOverTasks(state, today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (tasks.length === 0) return null;

  return (
    <>
      <PromptCard
        icon="arrow-redo-outline"
        title={translate('planner.carryOver.open')}
        message={translate('planner.carryOver.offer', { count: tasks.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CarryOverSheet tasks={tasks} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
