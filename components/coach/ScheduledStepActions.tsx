import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { ActiveStep } from '@/domain/coach/stepLifecycle';
import { useStepTask } from '@/hooks/coach/useStepTask';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

export function ScheduledStepActions({ step }: { step: ActiveStep }): ReactElement {
  const navigation = useAppNavigation();
  const task = useStepTask(step);

  return (
    <>
      {task && (
        <Button
          variant="secondary"
          size="compact"
          label={getText('coach.step.openTask')}
          onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        />
      )}
      <AppText variant="caption" align="center">
        {getText(task?.done ? 'coach.step.tickedHint' : 'coach.step.followUpHint')}
      </AppText>
    </>
  );
}
