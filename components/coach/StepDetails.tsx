import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconText } from '@/components/IconText';
import { useToday } from '@/context/ClockContext';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDuration, formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectRecord } from '@/store/records/recordSelectors';

export function StepDetails({ step }: { step: ActiveStep }): ReactElement {
  const today = useToday();
  const milestone = useAppSelector((state) => selectRecord(state, 'milestones', step.milestoneId));
  const embeddingTask = useAppSelector((state) =>
    selectRecord(state, 'tasks', step.embeddedTaskId),
  );
  const hasSuggestedDay = step.state === 'proposed' && step.suggestedDay >= today;
  const timingLabels = [
    formatDuration(step.minutes),
    step.deepWork && getText('coach.step.deepWork'),
    hasSuggestedDay && formatRelativeDay(step.suggestedDay, today),
  ];

  return (
    <>
      {step.rationale !== '' && <AppText variant="secondary">{step.rationale}</AppText>}
      <IconText icon="time-outline" text={timingLabels.filter(Boolean).join(' · ')} />
      {milestone && (
        <IconText
          icon="flag-outline"
          text={getText('coach.step.milestone', { title: milestone.title })}
        />
      )}
      {embeddingTask && (
        <IconText
          icon="git-merge-outline"
          text={getText('coach.step.embedded', { title: embeddingTask.title })}
        />
      )}
    </>
  );
}
