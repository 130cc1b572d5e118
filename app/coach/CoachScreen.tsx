import type { ReactElement } from 'react';

import { Composer } from '@/components/coach/Composer';
import { Conversation } from '@/components/coach/Conversation';
import { LapsedCoach } from '@/components/coach/LapsedCoach';
import { MessageRequestStatus } from '@/components/coach/MessageRequestStatus';
import { MilestoneChangeOffer } from '@/components/coach/MilestoneChangeOffer';
import { StepPrompt } from '@/components/coach/StepPrompt';
import { StepRequestStatus } from '@/components/coach/StepRequestStatus';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useActivePause } from '@/hooks/pause/useActivePause';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectAiConsent } from '@/store/ai/aiSelectors';

export function CoachScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isSubscribed = useIsSubscribed();
  const consent = useAppSelector(selectAiConsent);
  const isPaused = useActivePause() !== null;

  if (!isSubscribed) return <LapsedCoach />;
  return (
    <Screen
      title={getText('coach.title')}
      subtitle={getText(`coach.mode.${consent}`)}
      actions={
        <IconButton
          icon="pause"
          variant={isPaused ? 'accent' : 'filled'}
          accessibilityLabel={getText(isPaused ? 'pause.activeTitle' : 'pause.title')}
          onPress={() => navigation.navigate('Pause')}
        />
      }
      isScrollable={false}
      footer={<Composer />}
    >
      <Conversation dayHeader={<StepPrompt />}>
        <MessageRequestStatus />
        <StepRequestStatus />
        <MilestoneChangeOffer />
      </Conversation>
    </Screen>
  );
}
