import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import type { IconName } from '@/components/Icon';
import { useToday } from '@/context/ClockContext';
import { type ContextCardKind, getContextCardKind } from '@/domain/planner/contextCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { getText } from '@/i18n/getText';
import { selectRecentSleepHours } from '@/store/planner/plannerSelectors';

const ICONS: Record<ContextCardKind, IconName> = {
  daylight: 'sunny-outline',
  shortRest: 'battery-charging-outline',
  earlyNight: 'bed-outline',
  windDown: 'moon-outline',
};

export function ContextCard(): ReactElement | null {
  const today = useToday();
  const sleepHours = useAppSelector((state) => selectRecentSleepHours(state, today));
  const kind = getContextCardKind(useLocalTime(), sleepHours);
  if (kind === null) return null;

  return (
    <PromptCard
      icon={ICONS[kind]}
      title={getText(`planner.contextCard.${kind}.title`)}
      message={getText(`planner.contextCard.${kind}.message`)}
    />
  );
}
