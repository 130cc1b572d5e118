import { type ReactElement, useState } from 'react';

import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectCarryOverTasks } from '@/store/planner/plannerSelectors';

import { AgendaNotice } from './AgendaNotice';
import { CarryOverSheet } from './CarryOverSheet';

export function CarryOverOffer(): ReactElement | null {
  const today = useToday();
  const tasks = useAppSelector((state) => selectCarryOverTasks(state, today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (tasks.length === 0) return null;

  return (
    <>
      <AgendaNotice
        icon="arrow-redo-outline"
        message={translate('planner.carryOver.offer', { count: tasks.length })}
        actionLabel={translate('planner.carryOver.open')}
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CarryOverSheet tasks={tasks} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
