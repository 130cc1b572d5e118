import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RequestStepButton } from '@/components/coach/RequestStepButton';
import { HStack } from '@/components/HStack';
import { useToday } from '@/context/ClockContext';
import type { Pause } from '@/domain/pause/schemas';
import { addDays } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { completePauseReturn } from '@/store/pause/pauseThunks';
import { selectRecordsInRange } from '@/store/records/recordSelectors';

interface PauseReturnCardProps {
  pause: Pause;
  canRequestStep: boolean;
}

export function PauseReturnCard({ pause, canRequestStep }: PauseReturnCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const winCount = useAppSelector(
    (state) => selectRecordsInRange(state, 'wins', pause.startDay, today).length,
  );
  const message = getText(winCount > 0 ? 'pause.return.winCount' : 'pause.return.message', {
    count: winCount,
    day: formatDay(pause.startDay, 'short'),
  });

  function completeReturn(): void {
    dispatch(completePauseReturn(pause.id));
  }

  return (
    <Card
      variant="featured"
      gap="xs"
      leadIn={getText('pause.return.leadIn')}
      title={getText(`pause.return.${pause.reason}`)}
    >
      <AppText variant="secondary">{message}</AppText>
      <HStack>
        <Button
          flex
          variant="secondary"
          size="compact"
          label={getText('tools.wins.add')}
          onPress={() => navigation.navigate('WinEditor', { date: addDays(pause.resumeDay, -1) })}
        />
        <Button
          flex
          variant="ghost"
          size="compact"
          label={getText('common.dismiss')}
          onPress={completeReturn}
        />
      </HStack>
      {canRequestStep && (
        <RequestStepButton label={getText('pause.return.getStep')} onRequested={completeReturn} />
      )}
    </Card>
  );
}
