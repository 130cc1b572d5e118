import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CrisisSupportCard } from '@/components/burnout/CrisisSupportCard';
import { ActiveStepCard } from '@/components/coach/ActiveStepCard';
import { MessageBubble } from '@/components/coach/MessageBubble';
import { PastStepCard } from '@/components/coach/PastStepCard';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import type { ConversationItem } from '@/domain/coach/conversation';
import { formatRelativeDay } from '@/i18n/format';

export function ConversationRow({ item }: { item: ConversationItem }): ReactElement {
  const today = useToday();

  return (
    <VStack>
      {item.isFirstOfDay && (
        <AppText variant="captionStrong" color="textMuted" align="center">
          {formatRelativeDay(item.day, today)}
        </AppText>
      )}
      {item.type === 'message' && <MessageBubble message={item.record} />}
      {item.type === 'pastStep' && <PastStepCard step={item.record} />}
      {item.type === 'activeStep' && <ActiveStepCard step={item.record} />}
      {item.hasSupportLink && <CrisisSupportCard />}
    </VStack>
  );
}
