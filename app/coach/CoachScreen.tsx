import type { ReactElement } from 'react';

import { Composer } from '@/components/coach/Composer';
import { Conversation } from '@/components/coach/Conversation';
import { LapsedCoach } from '@/components/coach/LapsedCoach';
import { MessageRequestStatus } from '@/components/coach/MessageRequestStatus';
import { StepPrompt } from '@/components/coach/StepPrompt';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useIsSubscribed } from '@/hooks/billing/useIsSubscribed';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectAiConsent } from '@/store/ai/aiSelectors';

export function CoachScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isSubscribed = useIsSubscribed();
  const consent = useAppSelector(selectAiConsent);

  if (!isSubscribed) return <LapsedCoach />;
  return (
    <Screen
      title={translate('coach.title')}
      subtitle={translate(`coach.mode.${consent}`)}
      actions={
        <IconButton
          icon="pause"
          variant="filled"
          accessibilityLabel={translate('pause.title')}
          onPress={() => navigation.navigate('Pause')}
        />
      }
      isScrollable={false}
      footer={<Composer />}
    >
      <Conversation>
        <MessageRequestStatus />
        <StepPrompt />
      </Conversation>
    </Screen>
  );
}
