import { type ReactElement, useState } from 'react';

import { PaywallContent } from '@/components/billing/PaywallContent';
import { Conversation } from '@/components/coach/Conversation';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectConversation } from '@/store/coach/coachSelectors';

/** The Coach tab without a subscription: the paywall, and read-only access to the conversation. */
export function LapsedCoach(): ReactElement {
  const today = useToday();
  const hasHistory = useAppSelector((state) => selectConversation(state, today).length > 0);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const historyLabel = getText('coach.locked.showHistory');

  if (isHistoryOpen) {
    return (
      <Screen
        title={historyLabel}
        leading="back"
        onLeadingPress={() => setIsHistoryOpen(false)}
        isScrollable={false}
      >
        <Conversation />
      </Screen>
    );
  }
  return (
    <Screen
      title={getText('coach.title')}
      actions={
        hasHistory && (
          <IconButton
            icon="chatbubbles-outline"
            variant="filled"
            accessibilityLabel={historyLabel}
            onPress={() => setIsHistoryOpen(true)}
          />
        )
      }
    >
      <PaywallContent />
    </Screen>
  );
}
