import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatLevelPair } from '@/components/career/formatLevelPair';
import { PromotionDateField } from '@/components/career/PromotionDateField';
import { ReadOnlyPlan } from '@/components/career/ReadOnlyPlan';
import { Screen } from '@/components/Screen';
import { getPlanStages } from '@/content/career/planTemplates';
import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { generatePlan } from '@/domain/career/generatePlan';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanMilestones, selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { acceptPlanDraft } from '@/store/career/planThunks';
import { selectProfile } from '@/store/profile/profileSelectors';

export function PlanDraftScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const levels = useRouteParams<'PlanDraft'>();
  const today = useToday();
  const { country } = useAppSelector(selectProfile);
  const previousMilestones = useAppSelector(selectPlanMilestones);
  const previousSkillGaps = useAppSelector(selectPlanSkillGaps);
  const [promotionDate, setPromotionDate] = useState<string | null>(null);

  const stages = getPlanStages(levels.currentLevel, levels.targetLevel);
  const draft = generatePlan({
    stages,
    today,
    promotionDate,
    previousMilestones,
    previousSkillGaps,
  });

  function acceptDraft(): void {
    dispatch(acceptPlanDraft({ ...levels, promotionDate }));
    showToast({ message: getText('career.draft.accepted') });
    navigation.popTo('Tabs', { screen: 'Career' });
  }

  return (
    <Screen
      title={getText('career.draft.title')}
      subtitle={formatLevelPair(levels, country)}
      leading="back"
      footer={<Button label={getText('career.draft.accept')} onPress={acceptDraft} />}
    >
      <AppText variant="secondary">
        {getText(stages.length > 0 ? 'career.draft.intro' : 'career.target.topLevel')}
      </AppText>
      {stages.length > 0 && (
        <PromotionDateField value={promotionDate} onChange={setPromotionDate} />
      )}
      <ReadOnlyPlan {...draft} />
    </Screen>
  );
}
