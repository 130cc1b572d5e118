import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';

/** Offers the quarterly review on Home while it is due, except during a pause. */
export function ReviewPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const plan = useAppSelector(selectCurrentPlan);
  const isPaused = useActivePause() !== null;
  if (plan === null || plan.nextReviewAt > today || isPaused) return null;

  return (
    <PromptCard
      icon="flag-outline"
      title={getText('career.review.promptTitle')}
      message={getText('career.review.promptMessage')}
      onPress={() => navigation.navigate('PlanReview')}
    />
  );
}
