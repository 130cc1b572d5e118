import type { ReactElement } from 'react';

import { AiRequestStatus } from '@/components/ai/AiRequestStatus';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectStepRequest } from '@/store/coach/coachSelectors';

export function StepRequestStatus(): ReactElement | null {
  const navigation = useAppNavigation();
  const requestRecordId = useAppSelector((state) => selectStepRequest(state)?.recordId);

  if (requestRecordId === undefined) return null;
  return (
    <AiRequestStatus
      kind="coachStep"
      recordId={requestRecordId}
      onEdit={() => navigation.navigate('StepEditor', { requestRecordId })}
    />
  );
}
