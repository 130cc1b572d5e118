import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getDefaultTargetLevelId } from '@/content/career/ladders';
import type { CareerPlan } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectPastPlans } from '@/store/career/careerSelectors';
import { selectProfile } from '@/store/profile/profileSelectors';

export function PlanLinks({ plan }: { plan: CareerPlan }): ReactElement {
  const navigation = useAppNavigation();
  const { currentLevel } = useAppSelector(selectProfile);
  const pastPlanCount = useAppSelector(selectPastPlans).length;
  const hasHigherLevel = getDefaultTargetLevelId(currentLevel) !== null;

  return (
    <RowGroup title={getText('career.links.title')}>
      <Row
        icon="document-text-outline"
        title={getText('career.links.promotionCase')}
        subtitle={getText('career.links.promotionCaseSubtitle')}
        onPress={() => navigation.navigate('PromotionCase')}
      />
      <Row
        icon="calendar-outline"
        title={getText('career.promotionDate.label')}
        value={
          plan.promotionDate ? formatDay(plan.promotionDate, 'withYear') : getText('common.notSet')
        }
        onPress={() => navigation.navigate('Milestones')}
      />
      {hasHigherLevel && (
        <Row
          icon="ribbon-outline"
          title={getText('career.target.promotionTitle')}
          onPress={() => navigation.navigate('PlanTarget', { isPromotion: true })}
        />
      )}
      {hasHigherLevel && (
        <Row
          icon="flag-outline"
          title={getText('career.target.title')}
          onPress={() => navigation.navigate('PlanTarget', { isPromotion: false })}
        />
      )}
      {pastPlanCount > 0 && (
        <Row
          icon="archive-outline"
          title={getText('career.history.title')}
          value={String(pastPlanCount)}
          onPress={() => navigation.navigate('PlanHistory')}
        />
      )}
    </RowGroup>
  );
}
