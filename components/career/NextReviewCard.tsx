import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import type { CareerPlan } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { moveNextReview } from '@/store/career/reviewThunks';

import { ReviewDateField } from './ReviewDateField';

export function NextReviewCard({ plan }: { plan: CareerPlan }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (
    <VStack>
      <SectionHeader
        title={getText('career.review.title')}
        actionLabel={getText('career.pastReviews.title')}
        onAction={() => navigation.navigate('PastReviews')}
      />
      <Card>
        <ReviewDateField
          lastReviewAt={plan.lastReviewAt}
          value={plan.nextReviewAt}
          onChange={(nextReviewAt) => dispatch(moveNextReview(nextReviewAt))}
        />
        <Button
          variant="secondary"
          label={getText('career.review.start')}
          onPress={() => navigation.navigate('PlanReview')}
        />
      </Card>
    </VStack>
  );
}
