import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { VStack } from '@/components/VStack';
import type { PlanReview } from '@/domain/career/schemas';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { SkillMovementList } from './SkillMovementList';

export function PastReviewCard({ review }: { review: PlanReview }): ReactElement {
  const periodFacts = [
    getText('career.review.period', { date: formatDay(review.periodStart, 'short') }),
    getText('career.pastReviews.steps', { count: review.doneStepCount }),
    getText('career.pastReviews.wins', { count: review.winCount }),
  ];
  const milestoneChanges = [
    ...review.completedMilestoneTitles.map((title) =>
      getText('career.pastReviews.completed', { title }),
    ),
    ...review.addedMilestoneTitles.map((title) => getText('career.pastReviews.added', { title })),
  ];

  return (
    <Card>
      <VStack gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {formatDay(review.date, 'withYear')}
        </AppText>
        <AppText variant="caption">{periodFacts.join(' · ')}</AppText>
        <RecordSyncMarker collection="planReviews" id={review.id} />
      </VStack>
      <SkillMovementList ratings={review.skillRatings} />
      {milestoneChanges.length > 0 && (
        <AppText variant="secondary">{milestoneChanges.join('\n')}</AppText>
      )}
      {review.note !== '' && (
        <>
          <Divider />
          <AppText>{review.note}</AppText>
        </>
      )}
    </Card>
  );
}
