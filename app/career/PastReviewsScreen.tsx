import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/Card';
import { NoPlanState } from '@/components/career/NoPlanState';
import { PastReviewCard } from '@/components/career/review/PastReviewCard';
import { SkillMovementList } from '@/components/career/review/SkillMovementList';
import { EmptyState } from '@/components/EmptyState';
import { listContentStyle, Screen } from '@/components/Screen';
import { combineSkillRatings } from '@/domain/career/skillMovement';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan, selectPlanReviews } from '@/store/career/careerSelectors';
import { selectRecords } from '@/store/records/recordSelectors';

export function PastReviewsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectCurrentPlan);
  const allReviews = useAppSelector((state) => selectRecords(state, 'planReviews'));
  const currentPlanReviews = useAppSelector(selectPlanReviews);

  return (
    <Screen title={getText('career.pastReviews.title')} leading="back" isScrollable={false}>
      <FlatList
        data={[...allReviews].reverse()}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <PastReviewCard review={item} />}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          currentPlanReviews.length > 1 ? (
            <Card variant="featured" leadIn={getText('career.pastReviews.overall')}>
              <SkillMovementList ratings={combineSkillRatings(currentPlanReviews)} />
            </Card>
          ) : null
        }
        ListEmptyComponent={
          plan ? (
            <EmptyState
              icon="trending-up-outline"
              title={getText('career.pastReviews.emptyTitle')}
              message={getText('career.pastReviews.emptyMessage')}
              actionLabel={getText('career.review.start')}
              onAction={() => navigation.navigate('PlanReview')}
            />
          ) : (
            <NoPlanState />
          )
        }
      />
    </Screen>
  );
}
