import type { ReactElement } from 'react';

import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { discardMessage, moveMessageToDraft } from '@/store/coach/chatThunks';
import { selectMessageRequest } from '@/store/coach/coachSelectors';

export function MessageRequestStatus(): ReactElement | null {
  const dispatch = useAppDispatch();
  const messageId = useAppSelector((state) => selectMessageRequest(state)?.recordId);

  if (messageId === undefined) return null;
  return (
    <AiRequestStatus
      kind="sendCoachMessage"
      recordId={messageId}
      onEdit={() => dispatch(moveMessageToDraft(messageId))}
      onDiscard={() => dispatch(discardMessage(messageId))}
    />
  );
}
