import { type ReactElement, useState } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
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
        title={getText('planner.carryOver.open')}
        message={getText('planner.carryOver.offer', { count: tasks.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CarryOverSheet tasks={tasks} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
