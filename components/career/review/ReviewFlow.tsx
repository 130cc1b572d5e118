import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { HStack } from '@/components/HStack';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import type { CareerPlan } from '@/domain/career/schemas';
import { REVIEW_STEPS, useReviewFlow } from '@/hooks/career/useReviewFlow';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getText } from '@/i18n/getText';

import { MilestonesStep } from './MilestonesStep';
import { ScheduleStep } from './ScheduleStep';
import { SkillsStep } from './SkillsStep';
import { SummaryStep } from './SummaryStep';

export function ReviewFlow({ plan }: { plan: CareerPlan }): ReactElement {
  const { step, control, discardDialogProps, showPreviousStep, submitStep } = useReviewFlow();
  const stepNumber = REVIEW_STEPS.indexOf(step) + 1;
  const title = getText(`career.review.steps.${step}`);
  useAnnouncement(title);
  useAndroidBack(step !== 'summary', showPreviousStep);

  return (
    <Screen
      // Resets the scroll position for each step.
      key={step}
      title={title}
      subtitle={getText('career.review.stepCount', {
        stepNumber,
        stepCount: REVIEW_STEPS.length,
      })}
      leading="close"
      header={<ProgressBar ratio={stepNumber / REVIEW_STEPS.length} accessibilityLabel={null} />}
      footer={
        <HStack gap="sm" align="stretch">
          {step !== 'summary' && (
            <Button
              variant="neutral"
              flex
              label={getText('common.back')}
              onPress={showPreviousStep}
            />
          )}
          <Button
            flex
            label={getText(step === 'schedule' ? 'career.review.finish' : 'common.continue')}
            onPress={submitStep}
          />
        </HStack>
      }
    >
      {step === 'summary' && <SummaryStep periodStart={plan.lastReviewAt} />}
      {step === 'skills' && <SkillsStep control={control} />}
      {step === 'milestones' && <MilestonesStep control={control} />}
      {step === 'schedule' && <ScheduleStep control={control} />}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
