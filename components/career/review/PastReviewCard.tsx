import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { VStack } from '@/components/VStack';
import type { PlanReview } from '@/domain/career/schemas';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

import { SkillMovementList } from './SkillMovementList';

export function PastReviewCard({ review }: { review: PlanReview }): ReactElement {
  const periodFacts = [
    translate('career.review.period', { date: formatDay(review.periodStart, 'short') }),
    translate('career.pastReviews.steps', { count: review.doneStepCount }),
    translate('career.pastReviews.wins', { count: review.winCount }),
  ];
  const milestoneChanges = [
    ...review.completedMilestoneTitles.map((title) =>
      translate('career.pastReviews.completed', { title }),
    ),
    ...review.addedMilestoneTitles.map((title) => translate('career.pastReviews.added', { title })),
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
