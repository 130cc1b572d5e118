import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/context/ClockContext';
import { hasSameLevels } from '@/domain/career/levelPair';
import type { CareerPlan } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

import { formatLevelPair } from './formatLevelPair';

export function PlanNotices({ plan }: { plan: CareerPlan }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const profile = useAppSelector(selectProfile);
  const { currentLevel, targetLevel, country } = profile;

  return (
    <>
      {!hasSameLevels(plan, profile) && (
        <Banner
          title={getText('career.levelsChanged.title')}
          message={getText('career.levelsChanged.message', {
            profileLevels: formatLevelPair(profile, country),
            planLevels: formatLevelPair(plan, country),
          })}
          actionLabel={getText('career.levelsChanged.build')}
          onAction={() => navigation.navigate('PlanDraft', { currentLevel, targetLevel })}
        />
      )}
      {plan.nextReviewAt <= today && (
        <Banner
          tone="accent"
          icon="calendar-outline"
          title={getText('career.review.dueTitle')}
          message={getText('career.review.dueMessage')}
          actionLabel={getText('career.review.dueAction')}
          onAction={() => navigation.navigate('PlanReview')}
        />
      )}
    </>
  );
}
