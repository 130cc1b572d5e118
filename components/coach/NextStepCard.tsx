import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RequestStepButton } from '@/components/coach/RequestStepButton';
import { HStack } from '@/components/HStack';
import { useToday } from '@/context/ClockContext';
import type { Milestone } from '@/domain/career/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectDoneStepDayWithoutWin, selectSteps } from '@/store/coach/coachSelectors';

export function NextStepCard({ milestone }: { milestone: Milestone }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const hasSteps = useAppSelector((state) => selectSteps(state).length > 0);
  const doneDay = useAppSelector((state) => selectDoneStepDayWithoutWin(state, today));
  const label = getText(hasSteps ? 'coach.next.getNextStep' : 'coach.next.getFirstStep');

  if (doneDay === null) {
    return (
      <Card
        variant="featured"
        leadIn={getText('coach.next.milestoneLeadIn')}
        title={milestone.title}
      >
        <RequestStepButton label={label} />
      </Card>
    );
  }
  return (
    <Card variant="featured" gap="xs" leadIn={getText('coach.next.doneLeadIn')}>
      <AppText variant="bodyStrong">{getText('coach.next.doneMessage')}</AppText>
      <HStack>
        <RequestStepButton flex label={label} />
        <Button
          flex
          variant="secondary"
          size="compact"
          label={getText('tools.wins.add')}
          onPress={() => navigation.navigate('WinEditor', { source: 'coach', date: doneDay })}
        />
      </HStack>
    </Card>
  );
}
